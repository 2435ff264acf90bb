// A paper as the readers produce it and the pack assembler takes it.
import type { PackSentence, PaperReference } from '@/src/research/packFormat';

export type SourceSentence = Omit<PackSentence, 'terms'>;

export interface SourceSection {
  /** Outermost first. */
  headings: string[];
  passages: SourceSentence[][];
}

export interface SourcePaper {
  reference: PaperReference;
  topics: string[];
  sections: SourceSection[];
}
