// Names and groups the months of the log. A month is written `2026-06`.
import { formatDiveDate } from './diveFormat';

const MONTH_LENGTH = 7;

/** `June 2026`; `pattern` is a date-fns date pattern. */
export function formatMonth(month: string, pattern = 'MMMM yyyy'): string {
  return formatDiveDate(`${month}-01`, pattern);
}

/** Sections for a `SectionList`, in the order of `items`. */
export function groupByMonth<Item>(
  items: Item[],
  getDate: (item: Item) => string,
): { title: string; data: Item[] }[] {
  const itemsByMonth = new Map<string, Item[]>();
  for (const item of items) {
    const month = getDate(item).slice(0, MONTH_LENGTH);
    itemsByMonth.set(month, [...(itemsByMonth.get(month) ?? []), item]);
  }
  return [...itemsByMonth].map(([month, data]) => ({ title: formatMonth(month), data }));
}
