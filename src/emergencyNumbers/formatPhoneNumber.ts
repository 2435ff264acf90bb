// Groups the digits of a phone number so that it can be read aloud or copied to another phone.
const MAX_SHORT_CODE_LENGTH = 6;

// The groupings in which the hotlines publish their numbers.
const PUBLISHED_GROUPINGS = [
  /^(\+39)(06)(\d{4})(\d{4})$/,
  /^(\+44)(7\d{3})(\d{6})$/,
  /^(\+27)(\d{2})(\d{3})(\d{4})$/,
  /^(\+81)(3)(\d{4})(\d{4})$/,
  /^(0800)(\d)(\d{3})(\d{3})$/,
  /^([01]800)(\d{3})(\d{3})$/,
];

// E.164 country codes have one digit, two digits if listed here, and otherwise three.
const COUNTRY_CODE_PATTERN =
  /^\+([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

export function isShortCode(phoneNumber: string): boolean {
  return phoneNumber.length <= MAX_SHORT_CODE_LENGTH;
}

/** Adds spaces only. A short code, or text that is not a plain number, is returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  if (isShortCode(phoneNumber) || !/^\+?\d+$/.test(phoneNumber)) {
    return phoneNumber;
  }
  for (const grouping of PUBLISHED_GROUPINGS) {
    const match = grouping.exec(phoneNumber);
    if (match) return match.slice(1).join(' ');
  }
  const countryCode = COUNTRY_CODE_PATTERN.exec(phoneNumber)?.[0] ?? '';
  const groupedDigits = phoneNumber.slice(countryCode.length).replace(/\d{3}(?=\d{2})/g, '$& ');
  return `${countryCode} ${groupedDigits}`.trim();
}
