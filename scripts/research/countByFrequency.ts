// Counts how often each value occurs.

/** Most frequent first; ties keep the order of first occurrence. */
export function countByFrequency(values: string[]): [string, number][] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
}
