// The casualty's dives as a fragment of the incident PDF. It never includes the DCS figure.
import Mustache from 'mustache';

import {
  describeCeiling,
  INCOMPLETE_LOADING_DESCRIPTION,
  NO_ANALYSIS_DESCRIPTIONS,
} from '@/src/decompression/describeResult';
import {
  DEFAULT_GRADIENT_FACTORS,
  formatGradientFactors,
} from '@/src/decompression/gradientFactors';
import { summarizeCeiling } from '@/src/decompression/summarizeCeiling';
import { lightPalette } from '@/src/ui/tokens';

import { type DepthUnit, formatDepth } from './depthUnit';
import { findMaxDepthM } from './dive';
import {
  formatDiveDate,
  formatDiveDuration,
  formatDiveSource,
  formatDiveTime,
  formatSurfaceInterval,
} from './diveFormat';
import type { AnalyzedDive } from './diveLog';
import { formatDiveGases } from './gasMix';
import { createProfileGeometry, positionGasMarkers } from './profileGeometry';
import { listProfileLayers } from './profileLayers';
import {
  describeAssumedProfile,
  formatGasSwitch,
  listGasSwitches,
  listProfilePoints,
} from './profilePoints';

const CHART_SIZE = { width: 680, height: 170 };

const TEMPLATE = `
<table>
  <thead>
    <tr><th>Dive</th><th>Start</th><th>Surfaced</th><th>Max depth</th><th>Time</th><th>Gas</th><th>Interval before</th><th>Profile</th></tr>
  </thead>
  <tbody>
    {{#dives}}
    <tr><td>{{number}}</td><td>{{start}}</td><td>{{surfaced}}</td><td>{{maxDepth}}</td><td>{{duration}}</td><td>{{gases}}</td><td>{{interval}}</td><td>{{source}}</td></tr>
    {{/dives}}
  </tbody>
</table>
<p><small><strong>These times are as logged or entered, and a dive computer’s clock can be wrong.</strong>
The surfacing time on page 1 is the one given at the scene.</small></p>
<p><small>The charts share one depth scale. The dashed line is the Bühlmann ZH-L16C decompression ceiling with
gradient factors ({{gradientFactors}}), from these dives only. A thick amber line is above that ceiling; a thicker
red line is beyond the model’s limit.{{#hasManualDive}} A hand-entered dive can also overstate the ceiling of the
dives after it.{{/hasManualDive}}</small></p>
{{#dives}}
<figure style="margin: 10pt 0 0; break-inside: avoid">
  <strong>Dive {{number}} · {{start}} · {{source}}</strong>
  <span style="float: right">{{maxDepth}} · {{duration}} · {{gases}}</span>
  {{#chart}}
  <svg viewBox="0 0 {{width}} {{height}}" width="100%" font-size="11" fill="{{palette.secondaryText}}" stroke-linecap="round" stroke-linejoin="round">
    {{#layers}}
    <path d="{{path}}" fill="{{paint.fill}}"{{#paint.stroke}} stroke="{{.}}" stroke-width="{{paint.strokeWidth}}"{{/paint.stroke}}{{#paint.strokeDasharray}} stroke-dasharray="{{.}}"{{/paint.strokeDasharray}}/>
    {{/layers}}
    {{#depthTicks}}<text x="{{plot.left}}" y="{{position}}" dx="-6" dy="4" text-anchor="end">{{label}}</text>{{/depthTicks}}
    {{#timeTicks}}<text x="{{position}}" y="{{plot.bottom}}" dy="17" text-anchor="{{anchor}}">{{label}}</text>{{/timeTicks}}
    {{#gasMarkers}}
    <circle cx="{{x}}" cy="{{y}}" r="8" fill="{{palette.hotline.fill}}"/>
    <text x="{{x}}" y="{{y}}" dy="4" text-anchor="middle" fill="{{palette.onFill}}">{{number}}</text>
    {{/gasMarkers}}
  </svg>
  {{/chart}}
  <figcaption><small>{{caption}}</small></figcaption>
</figure>
{{/dives}}`;

/** Returns an empty string when there are no dives. */
export function renderDivesHtml(analyzedDives: AnalyzedDive[], unit: DepthUnit): string {
  if (analyzedDives.length === 0) return '';
  const minAxisDepthM = findMaxDepthM(analyzedDives.map(({ dive }) => dive));
  const dives = analyzedDives.map(({ dive, result }, index) => ({
    number: index + 1,
    start: `${formatDiveDate(dive.startAt, 'd MMM yyyy')}, ${formatDiveTime(dive.startAt)}`,
    surfaced: formatDiveTime(dive.surfacedAt),
    maxDepth: formatDepth(dive.maxDepthM, unit),
    duration: formatDiveDuration(dive.durationS),
    gases: formatDiveGases(dive),
    interval: index === 0 ? '–' : formatSurfaceInterval(analyzedDives[index - 1].dive, dive),
    source: formatDiveSource(dive),
    chart: createChartView({ dive, result }, unit, minAxisDepthM),
    caption: createCaption({ dive, result }, unit),
  }));
  return Mustache.render(TEMPLATE, {
    dives,
    hasManualDive: analyzedDives.some(({ dive }) => dive.source === 'manual'),
    palette: lightPalette,
    gradientFactors: formatGradientFactors(DEFAULT_GRADIENT_FACTORS),
  });
}

function createChartView(
  { dive, result }: AnalyzedDive,
  unit: DepthUnit,
  minAxisDepthM: number,
): object {
  const points = listProfilePoints(dive, result.ceilingSeries);
  const geometry = createProfileGeometry(points, { ...CHART_SIZE, unit, minAxisDepthM });
  const gasMarkers = positionGasMarkers(listGasSwitches(dive), geometry);
  return { ...geometry, layers: listProfileLayers(geometry, lightPalette), gasMarkers };
}

function createCaption({ dive, result }: AnalyzedDive, unit: DepthUnit): string {
  const sentences = listGasSwitches(dive).map(
    (gasSwitch, index) => `(${index + 1}) ${formatGasSwitch(gasSwitch, unit)}.`,
  );
  const assumption = describeAssumedProfile(dive, unit);
  if (assumption) sentences.push(assumption);
  if (result.noAnalysisReason) {
    sentences.push('No ceiling is drawn.', NO_ANALYSIS_DESCRIPTIONS[result.noAnalysisReason]);
  } else {
    const summary = summarizeCeiling(result.ceilingSeries);
    const { title, message } = describeCeiling(summary, dive, DEFAULT_GRADIENT_FACTORS, unit);
    sentences.push(summary.status === 'below_ceiling' ? `${title}. ${message}` : message);
    if (result.isLoadingIncomplete) sentences.push(INCOMPLETE_LOADING_DESCRIPTION);
  }
  return sentences.join(' ');
}
