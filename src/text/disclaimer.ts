// The statement of what the app is not, shown on Home, in About and on the report.
export const DISCLAIMER =
  'Not a medical device. It does not replace calling emergency services, or hands-on first-aid and oxygen training.';
