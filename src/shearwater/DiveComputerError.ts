// The error for every expected failure in finding or reading a dive computer.
export type DiveComputerErrorCode =
  | 'permission_denied'
  | 'bluetooth_off'
  | 'bluetooth_unavailable'
  /** Before Android 12, a scan needs the location permission and location services. */
  | 'location_denied'
  | 'location_off'
  | 'bluetooth_failed'
  | 'unsupported_device'
  | 'timeout'
  | 'disconnected'
  /** A bad frame or an unexpected payload, usually after a lost notification. */
  | 'invalid_response'
  /** The computer answered the request with an error code. */
  | 'refused'
  | 'cancelled';

export class DiveComputerError extends Error {
  override readonly name = 'DiveComputerError';
  readonly code: DiveComputerErrorCode;

  constructor(code: DiveComputerErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: DiveComputerErrorCode[]): boolean {
  return error instanceof DiveComputerError && codes.includes(error.code);
}

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new DiveComputerError('cancelled', 'The abort signal is set');
}

/** Any other error comes from the phone's Bluetooth stack. */
export function getErrorCode(error: unknown): DiveComputerErrorCode {
  return error instanceof DiveComputerError ? error.code : 'bluetooth_failed';
}
