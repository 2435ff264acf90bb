// A form field whose text must be a number in a range.
import * as z from 'zod';

import { parseDecimal } from './parseDecimal';

export function createNumberField(
  minimum: number,
  maximum: number,
  message: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}
