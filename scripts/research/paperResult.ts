// Whether a paper entered the pack and, if not, why.
import { ServiceUnavailableError } from './europePmcClient';
import type { SourcePaper } from './sourcePaper';

export type PaperResult =
  { kind: 'accepted'; paper: SourcePaper } | { kind: 'skipped'; paperId: string; reason: string };

export function listAcceptedPapers(results: PaperResult[]): SourcePaper[] {
  return results.flatMap((result) => (result.kind === 'accepted' ? [result.paper] : []));
}

/** A paper that `readPaper` rejects is reported as skipped, and does not stop the build. */
export async function capturePaperResult(
  paperId: string,
  readPaper: () => Promise<SourcePaper>,
): Promise<PaperResult> {
  try {
    const paper = await readPaper();
    if (paper.sections.length === 0) throw new Error('the text has no sentences');
    return { kind: 'accepted', paper };
  } catch (error) {
    if (error instanceof ServiceUnavailableError) throw error;
    return { kind: 'skipped', paperId, reason: (error as Error).message };
  }
}
