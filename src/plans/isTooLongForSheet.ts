// Whether a field's text exceeds its length limit, or its box on the sheet at a legible size.
import { getMaxTextLength, type PlanFieldName } from './planForm';
import { isLegibleInBox } from './sheet/fitFontSize';
import { TEXT_BOXES } from './sheet/textBoxes';

export function isTooLongForSheet(fieldName: PlanFieldName, text: string): boolean {
  const maxLength = getMaxTextLength(fieldName);
  if (fieldName === 'regionCode' || maxLength === undefined) return false;
  return text.length > maxLength || !isLegibleInBox(text, TEXT_BOXES[fieldName]);
}
