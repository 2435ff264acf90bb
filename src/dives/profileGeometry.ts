// Lays out a profile chart. The on-screen chart and the PDF both draw from this.
import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { CeilingPoint } from '@/src/decompression/simulateProfile';

import {
  convertFromMetres,
  convertToMetres,
  DEPTH_UNIT_SYMBOLS,
  type DepthUnit,
} from './depthUnit';
import { downsampleProfile } from './downsampling';
import type { GasSwitch } from './profilePoints';

const MARGIN = { top: 10, right: 10, bottom: 24, left: 44 };
const BUCKET_WIDTH = 2;
const MIN_AXIS_DEPTH_M = 3;
const DEPTH_TICK_SPACING = 40;
const MIN_TIME_TICK_SPACING = 56;
const TIME_LABEL_HALF_WIDTH = 20;
const MARKER_SIZE = 18;
const CEILING_LABEL_SIZE = { width: 48, height: 17 };

interface Tick {
  position: number;
  label: string;
}

export interface ProfileGeometry {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  /** Seconds to x. */
  timeScale: ScaleLinear<number, number>;
  /** Metres to y. */
  depthScale: ScaleLinear<number, number>;
  timeTicks: (Tick & { anchor: 'middle' | 'end' })[];
  depthTicks: Tick[];
  /** SVG path data; empty when there is nothing to draw. */
  paths: Record<
    | 'grid'
    | 'profileLine'
    | 'profileArea'
    | 'ceilingLine'
    | 'ceilingArea'
    | 'aboveCeiling'
    | 'beyondModelLimit',
    string
  >;
  /** Baseline centre of a label that fits inside the ceiling area. */
  ceilingLabel: { x: number; y: number } | null;
}

interface ProfileOptions {
  width: number;
  height: number;
  unit: DepthUnit;
  /** Extends the depth axis, so that charts shown together have one scale. */
  minAxisDepthM?: number;
}

export function createProfileGeometry(
  allPoints: CeilingPoint[],
  { width, height, unit, minAxisDepthM = 0 }: ProfileOptions,
): ProfileGeometry {
  const plot = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: height - MARGIN.bottom,
  };
  const points = downsampleProfile(allPoints, Math.ceil(width / BUCKET_WIDTH));

  const endS = Math.max(1, points[points.length - 1].tS);
  const timeScale = scaleLinear([0, endS], [plot.left, plot.right]).clamp(true);
  const deepestM = Math.max(
    MIN_AXIS_DEPTH_M,
    minAxisDepthM,
    ...points.flatMap(({ depthM, ceilingM }) => [depthM, ceilingM]),
  );
  const unitScale = scaleLinear(
    [0, convertFromMetres(deepestM, unit)],
    [plot.top, plot.bottom],
  ).nice(8);
  const depthScale = unitScale.copy().domain([0, convertToMetres(unitScale.domain()[1], unit)]);

  const depthTicks = unitScale
    .ticks(Math.max(3, (plot.bottom - plot.top) / DEPTH_TICK_SPACING))
    .map((depth) => ({
      position: unitScale(depth),
      label: `${depth} ${DEPTH_UNIT_SYMBOLS[unit]}`,
    }));

  return {
    width,
    height,
    plot,
    timeScale,
    depthScale,
    timeTicks: createTimeTicks(timeScale, width),
    depthTicks,
    paths: {
      grid: depthTicks.map(({ position }) => `M${plot.left},${position}H${plot.right}`).join(''),
      ...createPaths(points, { timeScale, depthScale }),
    },
    ceilingLabel: positionCeilingLabel(points, { timeScale, depthScale }),
  };
}

type Scales = Pick<ProfileGeometry, 'timeScale' | 'depthScale'>;

/** A marker sits on the profile, or under the previous marker when the two are too close in time. */
export function positionGasMarkers(
  gasSwitches: GasSwitch[],
  { plot, timeScale, depthScale }: ProfileGeometry,
): { number: number; x: number; y: number }[] {
  let previous = { x: -Infinity, y: 0 };
  return gasSwitches.map(({ tS, depthM }, index) => {
    const x = timeScale(tS);
    const isCrowded = x - previous.x < MARKER_SIZE && previous.y + MARKER_SIZE <= plot.bottom;
    previous = { x, y: isCrowded ? previous.y + MARKER_SIZE : depthScale(depthM) };
    return { number: index + 1, ...previous };
  });
}

function createPaths(
  points: CeilingPoint[],
  { timeScale, depthScale }: Scales,
): Omit<ProfileGeometry['paths'], 'grid'> {
  const getX = ({ tS }: CeilingPoint): number => timeScale(tS);
  const getDepthY = ({ depthM }: CeilingPoint): number => depthScale(depthM);
  const getCeilingY = ({ ceilingM }: CeilingPoint): number => depthScale(ceilingM);
  const traceDepth = (isDrawn: (point: CeilingPoint) => boolean): string =>
    line(getX, getDepthY).defined(isDrawn)(points) ?? '';
  // Including both neighbours closes the ceiling at the surface.
  const isNearCeiling = (_: CeilingPoint, index: number): boolean =>
    points.slice(Math.max(0, index - 1), index + 2).some(({ ceilingM }) => ceilingM > 0);

  return {
    profileLine: traceDepth(() => true),
    profileArea: area(getX, depthScale(0), getDepthY)(points) ?? '',
    ceilingLine: line(getX, getCeilingY).defined(isNearCeiling)(points) ?? '',
    ceilingArea: area(getX, depthScale(0), getCeilingY).defined(isNearCeiling)(points) ?? '',
    aboveCeiling: traceDepth(({ depthM, ceilingM }) => depthM < ceilingM),
    beyondModelLimit: traceDepth(({ isBeyondModelLimit }) => isBeyondModelLimit),
  };
}

function createTimeTicks(
  timeScale: Scales['timeScale'],
  width: number,
): ProfileGeometry['timeTicks'] {
  const endS = timeScale.domain()[1];
  const [secondsPerUnit, symbol] = endS < 240 ? [1, 's'] : [60, 'min'];
  const unitScale = timeScale.copy().domain([0, endS / secondsPerUnit]);
  const times = unitScale.ticks(5);
  const stride = Math.ceil(MIN_TIME_TICK_SPACING / (unitScale(times[1]) - unitScale(0)));
  return times
    .filter((_, index) => index % stride === 0)
    .map((time) => {
      const label = `${time} ${symbol}`;
      const position = unitScale(time);
      return position + TIME_LABEL_HALF_WIDTH > width
        ? { label, position: width, anchor: 'end' }
        : { label, position, anchor: 'middle' };
    });
}

function positionCeilingLabel(
  points: CeilingPoint[],
  { timeScale, depthScale }: Scales,
): ProfileGeometry['ceilingLabel'] {
  const minCeilingM = depthScale.invert(depthScale(0) + CEILING_LABEL_SIZE.height);
  const start = points.find(({ ceilingM }) => ceilingM >= minCeilingM);
  if (!start) return null;
  const end = points.find(
    ({ tS, depthM, ceilingM }) => tS > start.tS && Math.min(depthM, ceilingM) < minCeilingM,
  );
  if (!end || timeScale(end.tS) - timeScale(start.tS) < CEILING_LABEL_SIZE.width) return null;
  return {
    x: timeScale((start.tS + end.tS) / 2),
    y: depthScale(0) + CEILING_LABEL_SIZE.height - 4,
  };
}
