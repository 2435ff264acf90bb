// The publications from which the bundled numbers were taken, for the About screen.
import { loadNumberData } from './numberData';

export function listNumberSources(): { id: string; citation: string; url: string | null }[] {
  return loadNumberData().sources;
}

/** An ISO date. */
export function getNumbersCompilationDate(): string {
  return loadNumberData().compiledOn;
}
