// The phone's dialler.
export interface Dialer {
  /** Resolves when the dialler has opened, which does not mean that a call was placed. */
  dialNumber(phoneNumber: string): Promise<void>;
}
