// The rules of the form that edits a day's gradient factors and note.
import * as z from 'zod';

import { createNumberField } from './createNumberField';

const MAX_NOTE_LENGTH = 2000;
const GRADIENT_FACTOR_MESSAGE = 'Enter a whole number from 10 to 100.';

const gradientFactorSchema = createNumberField(10, 100, GRADIENT_FACTOR_MESSAGE).pipe(
  z.int(GRADIENT_FACTOR_MESSAGE),
);

export const dayFormSchema = z
  .object({
    gfLow: gradientFactorSchema,
    gfHigh: gradientFactorSchema,
    note: z
      .string()
      .trim()
      .max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters.`)
      .transform((note) => note || null),
  })
  .refine(({ gfLow, gfHigh }) => gfLow <= gfHigh, {
    path: ['gfLow'],
    error: 'GF low cannot be above GF high.',
  });
