// The input and output types of the phone and radio scripts.
import type { DepthUnit } from '@/src/dives/depthUnit';
import type { Incident } from '@/src/incident/incident';
import type { PositionFix } from '@/src/location/positionFix';
import type { Timestamp } from '@/src/time/timestamp';

type TimeField = 'onset' | 'surfacing';

export type TypedField =
  | 'age'
  | 'allergies'
  | 'caller'
  | 'diveProblems'
  | 'diveProfile'
  | 'gas'
  | 'locationText'
  | 'medicalHistory'
  | 'peopleOnBoard'
  | 'vessel';

export type ScriptField = 'symptoms' | TimeField | TypedField;

/** One sentence, read as `before`, `value`, `after`. */
export interface ScriptLine {
  before: string;
  /** `null` while the user has yet to supply it; absent in a sentence of fixed text. */
  value?: string | null;
  /** Defaults to a full stop after a value. */
  after?: string;
  /** What a tap on the sentence edits. */
  field?: ScriptField;
}

export interface ScriptInput {
  incident: Incident;
  fix: PositionFix | null;
  depthUnit: DepthUnit;
  now: Timestamp;
}

export const MISSING_VALUE_PROMPTS: Record<ScriptField, string> = {
  age: 'Add age',
  allergies: 'Add allergies',
  caller: 'Add your number',
  diveProblems: 'Add problems',
  diveProfile: 'Add depth and time',
  gas: 'Add gas',
  locationText: 'Add where you are',
  medicalHistory: 'Add history',
  onset: 'Add time',
  peopleOnBoard: 'Add how many',
  surfacing: 'Add time',
  symptoms: 'Add symptoms',
  vessel: 'Add boat name',
};

/** The text that follows the value. Typed text may bring its own final punctuation. */
export function formatLineEnding({ value, after }: ScriptLine): string {
  return after ?? (value && !/[.!?]$/.test(value) ? '.' : '');
}

/** The sentence as one string, with the prompt in place of a missing value. */
export function formatScriptLine(line: ScriptLine): string {
  const { before, value, field } = line;
  const valueText = value === null && field ? `(${MISSING_VALUE_PROMPTS[field]})` : value;
  return [before, valueText].filter(Boolean).join(' ') + formatLineEnding(line);
}
