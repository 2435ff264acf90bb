// Converts the digits of Arabic, Persian and full-width keyboards to ASCII.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

export function normalizeDigits(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both Arabic-Indic digit ranges start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(ARABIC_DECIMAL_SEPARATOR, '.')
  );
}
