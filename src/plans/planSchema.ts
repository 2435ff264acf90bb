// The validation rules of a plan, declared once for the editor, the web page and scanned codes.
import * as z from 'zod';

import { findRegion } from '@/src/emergencyNumbers/regions';

import type { PlanFields } from './actionPlan';
import { findNumberExclusion, NUMBER_FIELD_NAMES } from './bundledNumbers';
import { isTooLongForSheet } from './isTooLongForSheet';
import { normalizePlanDraft } from './normalizePlanDraft';
import {
  MAX_PARAGRAPH_LINE_COUNT,
  MAX_TEXT_LENGTHS,
  PLAN_FIELD_NAMES,
  type PlanDraft,
} from './planForm';

// Controls, unpaired surrogates, line separators, and direction overrides that reorder digits.
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/u;
const UNPRINTABLE_MESSAGE = 'This has a hidden character. Type it again instead of pasting.';
const ILLEGIBLE_MESSAGE = 'Shorten this, or it will print too small to read.';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => text.length <= maxLength, {
    error: `Shorten this to ${maxLength} characters so that it fits the sheet.`,
  });
}

function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(isPrintable, UNPRINTABLE_MESSAGE);
}

function createParagraphSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .refine((text) => text.split('\n').every(isPrintable), UNPRINTABLE_MESSAGE)
    .refine(
      (text) => text.split('\n').length <= MAX_PARAGRAPH_LINE_COUNT,
      `Use ${MAX_PARAGRAPH_LINE_COUNT} lines or fewer so that it fits the sheet.`,
    );
}

function isPrintable(line: string): boolean {
  return !UNPRINTABLE_CHARACTER.test(line);
}

const phoneNumberSchema = z
  .string()
  .min(1, 'Enter a number.')
  .regex(/^\+?\d*$/, 'Enter one number: digits only, with or without a + at the start.')
  // 15 digits is the E.164 maximum, and the shortest emergency numbers have 2.
  .regex(/^\+?\d{0,15}$/, 'That is too long for one phone number.')
  .regex(/^(\d{2}|\+\d{5})/, 'That is too short. Emergency numbers such as 112 take no +.');

function omitBlankOptionalFields(draft: PlanDraft): PlanFields {
  const { radioChannel, callSign, mmsi, aedLocation, ...requiredFields } = draft;
  return {
    ...requiredFields,
    ...(radioChannel && { radioChannel }),
    ...(callSign && { callSign }),
    ...(mmsi && { mmsi }),
    ...(aedLocation && { aedLocation }),
  };
}

const storedFormSchema = z.object({
  name: createLineSchema(MAX_TEXT_LENGTHS.name).regex(/\S/, 'Give the plan a name.'),
  siteOrVessel: createLineSchema(MAX_TEXT_LENGTHS.siteOrVessel).regex(
    /\S/,
    'Enter the name of the boat or site.',
  ),
  regionCode: z.string().refine(findRegion, 'Choose a region.'),
  localNumber: phoneNumberSchema,
  hotlineNumber: phoneNumberSchema,
  oxygenLocation: createLineSchema(MAX_TEXT_LENGTHS.oxygenLocation),
  kitLocation: createLineSchema(MAX_TEXT_LENGTHS.kitLocation),
  aedLocation: createLineSchema(MAX_TEXT_LENGTHS.aedLocation),
  nearestChamber: createParagraphSchema(MAX_TEXT_LENGTHS.nearestChamber),
  evacRoute: createParagraphSchema(MAX_TEXT_LENGTHS.evacRoute),
  callSign: z.string().regex(/^[A-Z0-9]{0,10}$/, 'Use up to 10 letters (A to Z) and digits.'),
  mmsi: z.string().regex(/^(\d{9})?$/, 'An MMSI has exactly 9 digits.'),
  radioChannel: createLineSchema(MAX_TEXT_LENGTHS.radioChannel),
});

// A scanned sheet that breaks these rules still opens, so that its review can correct it.
function addFormIssues(draft: PlanDraft, context: z.RefinementCtx): void {
  for (const fieldName of NUMBER_FIELD_NAMES) {
    const message = findNumberExclusion(draft[fieldName])?.message;
    if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
  }
  for (const fieldName of PLAN_FIELD_NAMES) {
    if (isTooLongForSheet(fieldName, draft[fieldName])) {
      context.addIssue({ code: 'custom', path: [fieldName], message: ILLEGIBLE_MESSAGE });
    }
  }
}

/** Accepts stored forms only and repairs nothing, as untrusted input requires. */
export const planFieldsSchema = storedFormSchema.transform(omitBlankOptionalFields);

/** Accepts a form as typed. */
export const planDraftSchema = z
  .record(z.enum(PLAN_FIELD_NAMES), z.string())
  .transform(normalizePlanDraft)
  .pipe(storedFormSchema.superRefine(addFormIssues))
  .transform(omitBlankOptionalFields);
