// The error for a dive file that is rejected as a whole.
export type RejectionReason =
  | 'no_samples'
  | 'no_dates'
  | 'only_plans'
  | 'invalid_gas'
  | 'too_long'
  | 'too_deep'
  | 'truncated'
  | 'malformed'
  | 'unknown_format'
  | 'database'
  | 'archive'
  | 'empty'
  | 'too_large'
  | 'too_many_samples'
  | 'excessive_nesting'
  | 'entity_declaration';

export class DiveFileError extends Error {
  override readonly name = 'DiveFileError';
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
