export type Torch = object;
