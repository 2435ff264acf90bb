// Accepts only the licences that allow a paper to be redistributed in a pack.

/** NonCommercial, NoDerivatives and ShareAlike, as a code or in prose, or a denial. */
const RESTRICTION =
  /\bby\W(nc|nd|sa)\b|non\W?commercial|no\W?deriv|share\W?alike|\bnot\W(in the )?public/i;
const ATTRIBUTION = /licenses\/by\b|\bcc[- ]by\b|creative commons attribution/i;
const ATTRIBUTION_VERSION = /(?:\bby|attribution)[-/ ](\d\.\d)/i;
const ZERO = /\bcc0\b|publicdomain\/zero/i;
const PUBLIC_DOMAIN = /public[- ]?domain/i;

/**
 * Returns the display name of the licence in `statement` (an identifier, an address or prose).
 * Throws unless it is CC BY, CC0 or public domain.
 */
export function requireOpenLicence(statement: string): string {
  if (!RESTRICTION.test(statement)) {
    // CC BY is tested first because some CC BY articles add a CC0 waiver for their data alone.
    if (ATTRIBUTION.test(statement)) {
      const version = ATTRIBUTION_VERSION.exec(statement)?.[1];
      return version ? `CC BY ${version}` : 'CC BY';
    }
    if (ZERO.test(statement)) return 'CC0';
    if (PUBLIC_DOMAIN.test(statement)) return 'Public domain';
  }
  throw new Error(`licence="${statement.slice(0, 120)}" is not CC BY, CC0 or public domain`);
}
