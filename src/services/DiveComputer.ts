export type DiveComputer = object;
