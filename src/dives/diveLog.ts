// Stored dives and the days that group them.
import type { DiveResult } from '@/src/decompression/analyzeDiveSequence';
import type { GradientFactors } from '@/src/decompression/gradientFactors';

import type { Dive } from './dive';

/** A stored dive without its samples. */
export interface DiveSummary extends Omit<Dive, 'samples'> {
  id: string;
  dayId: string;
  /** Increases with every edit. */
  revision: number;
  /** Wall-clock time. */
  surfacedAt: string;
  thumbnailPath: string;
}

export type StoredDive = DiveSummary & Dive;

export interface DiveDaySettings extends GradientFactors {
  /** The day starts from saturation, whatever was dived before it. */
  startsFresh: boolean;
  note: string | null;
}

export interface DiveDay extends DiveDaySettings {
  id: string;
  /** Null in the phone owner's log. */
  incidentId: string | null;
  date: string;
  /** In time order. */
  dives: DiveSummary[];
}

export interface AnalyzedDive {
  dive: StoredDive;
  result: DiveResult;
}

export interface DayAnalysis {
  day: DiveDay;
  analyzedDives: AnalyzedDive[];
  /** The latest dive of an earlier day whose loading carries into this one. */
  precedingDive: DiveSummary | null;
}
