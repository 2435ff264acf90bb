// Reads the start of a Shearwater XML dive, which follows the locale of the exporting computer.
import { parseYearFirstDate, parseYearLastDate } from '@/src/diveImport/dateParsing';
import type { RawDive } from '@/src/diveImport/rawDive';
import { getWallClockDate } from '@/src/dives/wallClock';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
// Sat Mar 5 10:15:00 2016
const DESKTOP_DATE_PATTERN = /^\w{3} (\w{3}) +(\d{1,2}) ([\d:]+) (\d{4})\b/;
// Tern[C9526B13]#86 2026-1-22 12-27-46.xml
const FILE_NAME_DATE_PATTERN = /(\d{4}-\d{1,2}-\d{1,2})[ _](\d{1,2}-\d{1,2}-\d{1,2})/;
const MERIDIEM_PATTERN = /[AP]\.?\s?M/i;

export function parseShearwaterStart(
  text: string,
  fileName: string,
): Pick<RawDive, 'startAt' | 'alternativeStartAt'> {
  const fileNameStart = parseFileNameDate(fileName);
  const dayFirst = parseYearLastDate(text, 'day_first');
  const monthFirst = parseYearLastDate(text, 'month_first');
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
    return {
      startAt:
        dayFirst ??
        monthFirst ??
        parseYearFirstDate(text) ??
        parseDesktopDate(text) ??
        fileNameStart,
    };
  }

  const confirmedStart = [dayFirst, monthFirst].find((candidate) =>
    fileNameStart?.startsWith(getWallClockDate(candidate)),
  );
  if (confirmedStart) return { startAt: confirmedStart };

  // AM and PM suggest a United States locale, but Australia uses them with the day first.
  return MERIDIEM_PATTERN.test(text)
    ? { startAt: monthFirst, alternativeStartAt: dayFirst }
    : { startAt: dayFirst, alternativeStartAt: monthFirst };
}

function parseFileNameDate(fileName: string): string | null {
  const match = FILE_NAME_DATE_PATTERN.exec(fileName);
  return match && parseYearFirstDate(`${match[1]} ${match[2]}`);
}

function parseDesktopDate(text: string): string | null {
  const match = DESKTOP_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, monthName, day, time, year] = match;
  const month = MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1;
  return parseYearFirstDate(`${year}-${month}-${day} ${time}`);
}
