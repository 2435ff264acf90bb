// Shortens a long fact so that the summary fits page one. The timeline has every entry in full.
import type { Fact } from './facts';

const MAX_FACT_LENGTH = 640;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}

// Half an instruction can mean the opposite, so older lines go before any line is cut.
function selectLatestLines(lines: string[]): string[] {
  const latestLines: string[] = [];
  let totalLength = 0;
  for (const line of [...lines].reverse()) {
    totalLength += line.length;
    if (totalLength > MAX_FACT_LENGTH && latestLines.length > 0) break;
    latestLines.unshift(line);
  }
  return latestLines;
}

export function abridgeFact(fact: Fact): Fact & { isAbridged: boolean } {
  if (fact.lines.join('').length <= MAX_FACT_LENGTH) return { ...fact, isAbridged: false };
  const keptLines = fact.isEveryLineRequired ? fact.lines : selectLatestLines(fact.lines);
  const maxLineLength = Math.floor(
    MAX_FACT_LENGTH / (fact.isEveryLineRequired ? keptLines.length : 1),
  );
  return {
    ...fact,
    lines: keptLines.map((line) => truncateText(line, maxLineLength)),
    isAbridged: true,
  };
}
