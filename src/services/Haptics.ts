// The vibration motor.
export interface Haptics {
  /** One short, strong pulse. Does nothing on a device with no motor. */
  emitPulse(): void;
}
