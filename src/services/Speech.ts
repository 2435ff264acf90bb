export type Speech = object;
