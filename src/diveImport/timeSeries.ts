// Sorts, samples and interpolates values that are logged against time.
import type { Reading } from './rawDive';

// Computers log the starting gas and mode as a change at the first sample, which is rarely at 0 s.
const INITIAL_VALUE_WINDOW_S = 30;

export interface TimedValue<Value> {
  tS: number;
  value: Value;
}

/** Drops incomplete readings, sorts by time and keeps the last of equal times. */
export function sortReadings<Value>(readings: Reading<Value>[]): TimedValue<Value>[] {
  return readings
    .filter(isComplete)
    .sort((left, right) => left.tS - right.tS)
    .filter((reading, index, sorted) => reading.tS !== sorted[index + 1]?.tS);
}

function isComplete<Value>(reading: Reading<Value>): reading is TimedValue<Value> {
  const { tS, value } = reading;
  const hasValue = typeof value === 'number' ? Number.isFinite(value) : value !== null;
  return hasValue && tS !== null && tS >= 0;
}

function isInitialValue({ tS }: TimedValue<unknown>, index: number): boolean {
  return index === 0 && tS <= INITIAL_VALUE_WINDOW_S;
}

export function listChangeTimes(readings: Reading<unknown>[]): number[] {
  return sortReadings(readings)
    .filter((change, index) => !isInitialValue(change, index))
    .map(({ tS }) => tS);
}

/** The value in force at each sample: that of the latest change, or `defaultValue` before any. */
export function resolveSampleValues<Value>(
  samples: { tS: number }[],
  readings: Reading<Value>[],
  defaultValue: Value,
): Value[] {
  const changes = sortReadings(readings);
  const hasInitialValue = changes.length > 0 && isInitialValue(changes[0], 0);
  let currentValue = hasInitialValue ? changes[0].value : defaultValue;
  let changeIndex = 0;
  return samples.map(({ tS }) => {
    while (changeIndex < changes.length && changes[changeIndex].tS <= tS) {
      currentValue = changes[changeIndex].value;
      changeIndex += 1;
    }
    return currentValue;
  });
}

/** Adds a point for each of `timesS` that lies strictly between two points of the sorted `series`. */
export function interpolateAtTimes(
  series: TimedValue<number>[],
  timesS: number[],
): TimedValue<number>[] {
  const sortedTimesS = [...new Set(timesS)].sort((left, right) => left - right);
  const points: TimedValue<number>[] = [];
  let timeIndex = 0;
  series.forEach((next, index) => {
    for (; timeIndex < sortedTimesS.length && sortedTimesS[timeIndex] < next.tS; timeIndex += 1) {
      const tS = sortedTimesS[timeIndex];
      const previous = series[index - 1];
      if (index === 0 || tS === previous.tS) continue;
      const fraction = (tS - previous.tS) / (next.tS - previous.tS);
      points.push({ tS, value: previous.value + fraction * (next.value - previous.value) });
    }
    points.push(next);
  });
  return points;
}
