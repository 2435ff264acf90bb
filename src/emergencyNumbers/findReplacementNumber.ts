// Recognises retired or conflicting hotline numbers, which still circulate and must not be dialled.
import { loadNumberData } from './numberData';
import { getHotline } from './regions';

// The last digits are the same whether a number starts with +39, 0039 or a national prefix.
const COMPARED_DIGIT_COUNT = 9;

/** The operator's current number if `phoneNumber` is an excluded one, else `null`. */
export function findReplacementNumber(phoneNumber: string): string | null {
  const exclusion = loadNumberData().excludedHotlineNumbers.find(({ number }) =>
    phoneNumber.endsWith(number.slice(-COMPARED_DIGIT_COUNT)),
  );
  return exclusion ? getHotline(exclusion.replacementHotlineId).number : null;
}
