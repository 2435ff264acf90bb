// The reasons for which a pack cannot be downloaded or opened.

/** About 40,000 sentences. Opening a larger pack would block the call bar for too long. */
export const MAX_PACK_BYTES = 16_000_000;

export type PackFailureReason =
  | 'network'
  | 'timeout'
  | 'interrupted'
  | 'invalid_pack'
  | 'unsupported_format'
  | 'too_large'
  | 'storage_full'
  | 'unreadable';

export class PackError extends Error {
  override readonly name = 'PackError';
  readonly reason: PackFailureReason;

  constructor(reason: PackFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
