// Parses a number as people type it and as dive logs write it.
const DECIMAL_PATTERN = /^\s*[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?\s*$/i;

/** Accepts a decimal point or comma and an exponent. Returns null for empty or other text. */
export function parseDecimal(text: string): number | null {
  if (!DECIMAL_PATTERN.test(text)) return null;
  const value = Number(text.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}
