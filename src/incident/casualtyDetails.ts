// What the call script records about the casualty and the caller. An unknown value is absent.
export interface LastDive {
  maxDepthM?: number;
  durationS?: number;
  /** Milliseconds since the Unix epoch. */
  surfacedAtMs?: number;
  /** Such as "Air" or "Nitrox 32". */
  gasName?: string;
  /** The attached dive that these values were confirmed from. */
  attachedDive?: { id: string; revision: number };
}

export interface Vessel {
  name?: string;
  callSign?: string;
  mmsi?: string;
}

export interface CasualtyDetails {
  callerName?: string;
  callbackNumber?: string;
  /** Keys of `SYMPTOMS` in src/callScript/symptoms.ts. */
  symptomKeys?: string[];
  otherSymptoms?: string;
  /** Milliseconds since the Unix epoch. */
  onsetAtMs?: number;
  lastDive?: LastDive;
  diveProblems?: string;
  /** 0 means under one year. */
  ageYears?: number;
  medicalHistory?: string;
  allergies?: string;
  /** Replaces the plan's vessel in the radio call. */
  vessel?: Vessel;
  peopleOnBoardCount?: number;
}
