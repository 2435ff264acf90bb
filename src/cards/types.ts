// The shape of the bundled cards in assets/data/cards and of their sources.

/** A sentence on a card, traced to rows of the evidence register in docs/evidence. */
export interface Statement {
  text: string;
  /** The sources common to every row in `factKeys`. Empty means "Unsourced". */
  sourceIds: string[];
  factKeys: string[];
  /** Set on the register's own recommendation about those rows, which cites no source. */
  isRecommendation?: boolean;
}

export type CprAge = 'adult' | 'child' | 'baby';

export type CardLink =
  | { kind: 'card'; cardKey: string; label?: string }
  | { kind: 'step'; stepKey: string; label: string }
  | { kind: 'cpr'; age?: CprAge; withOpeningBreaths?: boolean; requiresBreaths?: boolean }
  | { kind: 'script'; channel: 'phone' | 'radio' }
  | { kind: 'neuro_exam' };

interface CardNote extends Statement {
  /** The overview omits only a `detail`. A `critical` note rewords a Critical row. */
  kind: 'detail' | 'critical' | 'warning';
  /** For a technique that the step's own picture does not show. */
  imageRef?: string;
  link?: CardLink;
}

export type Treatment = 'tourniquet' | 'adrenaline' | 'oxygen';

/** An item whose location an action plan can hold. */
export type Equipment = 'oxygen' | 'kit' | 'aed';

export interface Countdown {
  label: string;
  durationS: number;
  /** The step that the running countdown opens, if not the one that started it. */
  stepKey?: string;
}

/** The short form of a compression step, for the prompter. */
interface CprCue {
  age: CprAge;
  hands: string;
  depth: string;
  sourceIds: string[];
  factKeys: string[];
}

export interface CardStep extends Statement {
  key: string;
  imageRef: string;
  notes: CardNote[];
  links?: CardLink[];
  treatment?: Treatment;
  /** On a step that also has a treatment, recording the treatment starts the countdown. */
  countdown?: Countdown;
  equipment?: Equipment[];
  /** The prompter's default, in compressions per minute. */
  cprRate?: number;
  cprRateRange?: { minRate: number; maxRate: number };
  cprRatio?: { compressionCount: number; breathCount: number };
  cprOpeningBreathCount?: number;
  cprSwapIntervalS?: number;
  cprCue?: CprCue;
}

export interface Card {
  key: string;
  title: string;
  /** What a bystander would call the problem; shown under the title in lists. */
  subtitle: string;
  category: 'diving' | 'general';
  /** The thumbnail in lists. */
  imageRef: string;
  /** Lay words and other spellings. They are searched and never shown. */
  searchTerms: string[];
  signs: Statement[];
  steps: CardStep[];
}

export interface Source {
  id: string;
  citation: string;
  /** Null where no date was established. */
  year: number | null;
  url: string | null;
  publisher: string;
  shortPublisher: string;
  type: 'guideline' | 'authority' | 'clinical' | 'study' | 'regulation' | 'secondary';
}
