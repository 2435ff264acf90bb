// The small outline of a profile that lists show without loading its samples.
import type { Dive } from './dive';
import { downsampleDepths } from './downsampling';
import { trimToSurfacing } from './surfacing';

/** The path fills a square of this size, which the view stretches. */
export const THUMBNAIL_SIZE = 100;

const BUCKET_COUNT = 16;

export function createThumbnailPath({ samples, maxDepthM }: Dive): string {
  const points = downsampleDepths(trimToSurfacing(samples), BUCKET_COUNT);
  const endS = Math.max(1, points[points.length - 1].tS);
  const deepestM = Math.max(1, maxDepthM, ...points.map(({ depthM }) => depthM));
  const coordinates = points.map(({ tS, depthM }) =>
    [tS / endS, depthM / deepestM].map((fraction) => Math.round(fraction * THUMBNAIL_SIZE)),
  );
  return `M0,0L${coordinates.join('L')}`;
}
