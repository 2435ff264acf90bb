// Reduces the number of points in a time series without losing its extremes.
import type { CeilingPoint } from '@/src/decompression/simulateProfile';

import type { DiveSample } from './dive';

/** Finer than any chart. It bounds the time taken to store, read and draw a very long log. */
export const SERIES_BUCKET_COUNT = 1000;

/** The result has the same `summarizeCeiling` as `points`, so a brief violation stays visible. */
export function downsampleProfile(points: CeilingPoint[], bucketCount: number): CeilingPoint[] {
  return downsamplePoints(points, bucketCount, [
    ({ depthM }) => depthM,
    ({ ceilingM }) => ceilingM,
    ({ depthM, ceilingM }) => depthM - ceilingM,
    ({ isBeyondModelLimit }) => (isBeyondModelLimit ? 1 : 0),
  ]);
}

export function downsampleDepths(samples: DiveSample[], bucketCount: number): DiveSample[] {
  return downsamplePoints(samples, bucketCount, [({ depthM }) => depthM]);
}

/**
 * Keeps the end points and, in each of `bucketCount` equal periods, the points at which each of
 * `measures` is lowest and highest.
 */
function downsamplePoints<Point extends { tS: number }>(
  points: Point[],
  bucketCount: number,
  measures: ((point: Point) => number)[],
): Point[] {
  if (points.length <= 2 * bucketCount) return points;
  const bucketS = points[points.length - 1].tS / bucketCount;
  const keptIndexes = new Set([0, points.length - 1]);

  for (let startIndex = 0, endIndex = 1; startIndex < points.length; startIndex = endIndex++) {
    const bucketEndS = (Math.floor(points[startIndex].tS / bucketS) + 1) * bucketS;
    while (endIndex < points.length && points[endIndex].tS < bucketEndS) endIndex++;
    const bucket = points.slice(startIndex, endIndex);
    for (const measure of measures) {
      for (const index of findExtremeIndexes(bucket.map(measure)))
        keptIndexes.add(startIndex + index);
    }
  }
  return [...keptIndexes].sort((left, right) => left - right).map((index) => points[index]);
}

function findExtremeIndexes(values: number[]): number[] {
  let minIndex = 0;
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] < values[minIndex]) minIndex = index;
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return [minIndex, maxIndex];
}
