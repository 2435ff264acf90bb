export type Dialer = object;
