// Converts text as people type or paste it to its stored form. Invalid input stays invalid.
import { normalizeDigits } from '@/src/text/normalizeDigits';

import { PLAN_FIELD_NAMES, PLAN_FIELDS, type PlanDraft } from './planForm';

// Contacts and chat apps wrap copied phone numbers in these invisible characters.
const DIRECTION_EMBEDDINGS = /[\u202A-\u202D\u2066-\u2069]/g;
const SEPARATORS = /[\p{Zs}\p{Pd}.()\u200E\u200F]/gu;
// "+44 (0)7831": the 0 is dialled only without the country code. Italy (39) always keeps its 0.
const TRUNK_PREFIX = /^( *\(?(?:\+|00) *(?!39)[1-9]\d{0,2}\)?[ .-]*)\( *0 *\)/;

function convertToAscii(text: string): string {
  return normalizeDigits(text).replace(DIRECTION_EMBEDDINGS, '');
}

export function normalizePhoneNumber(text: string): string {
  return convertToAscii(text).replace(TRUNK_PREFIX, '$1').replace(SEPARATORS, '');
}

function normalizeIdentifier(text: string): string {
  return convertToAscii(text).replace(SEPARATORS, '').toUpperCase();
}

function normalizeParagraph(text: string): string {
  return text
    .replace(DIRECTION_EMBEDDINGS, '')
    .replace(/\t/g, ' ')
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}

function normalizeLine(text: string): string {
  return normalizeParagraph(text).replace(/\n/g, ' ');
}

const NORMALIZERS_BY_KIND = {
  line: normalizeLine,
  paragraph: normalizeParagraph,
  phone: normalizePhoneNumber,
  region: normalizeIdentifier,
  callSign: normalizeIdentifier,
  mmsi: normalizeIdentifier,
};

export function normalizePlanDraft(draft: PlanDraft): PlanDraft {
  const entries = PLAN_FIELD_NAMES.map((fieldName) => {
    const normalizeValue = NORMALIZERS_BY_KIND[PLAN_FIELDS[fieldName].kind];
    return [fieldName, normalizeValue(draft[fieldName])];
  });
  return Object.fromEntries(entries);
}
