export type Metronome = object;
