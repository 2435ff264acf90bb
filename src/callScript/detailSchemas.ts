// Parses the text inputs of the script's forms. A blank input gives `undefined`.
import { z } from 'zod';

import { parseDecimal } from '@/src/dives/parseDecimal';
import { normalizeDigits } from '@/src/text/normalizeDigits';

export const textSchema = z
  .string()
  .trim()
  .transform((text) => text || undefined);

const numericTextSchema = z.string().transform(normalizeDigits).pipe(textSchema);

export function createDigitsSchema(
  pattern: RegExp,
  message: string,
): z.ZodType<string | undefined, string> {
  return numericTextSchema.refine((text) => text === undefined || pattern.test(text), message);
}

export function createNumberSchema(
  kind: 'number' | 'whole number',
  min: number,
  max: number,
): z.ZodType<number | undefined, string> {
  const message = `Enter a ${kind} from ${min} to ${max}.`;
  const numberSchema = kind === 'number' ? z.number(message) : z.int(message);
  return numericTextSchema
    .transform((text) => (text === undefined ? undefined : (parseDecimal(text) ?? NaN)))
    .pipe(numberSchema.min(min, message).max(max, message).optional());
}
