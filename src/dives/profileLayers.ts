// The SVG paths of a profile chart with their paint, in drawing order.
import type { Palette } from '@/src/ui/tokens';

import type { ProfileGeometry } from './profileGeometry';

type LayerName = keyof ProfileGeometry['paths'];

interface LayerPaint {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

export function listProfileLayers(
  { paths }: ProfileGeometry,
  { chart, emergency }: Palette,
): { name: LayerName; path: string; paint: LayerPaint }[] {
  const paints: [LayerName, LayerPaint][] = [
    ['profileArea', { fill: chart.profileArea }],
    ['ceilingArea', { fill: chart.ceilingArea }],
    ['grid', { stroke: chart.grid, strokeWidth: 0.5 }],
    ['ceilingLine', { stroke: chart.ceilingLine, strokeWidth: 1.5, strokeDasharray: '4 4' }],
    ['profileLine', { stroke: chart.profileLine, strokeWidth: 2.25 }],
    ['aboveCeiling', { stroke: chart.ceilingLine, strokeWidth: 6 }],
    ['beyondModelLimit', { stroke: emergency.text, strokeWidth: 9 }],
  ];
  return paints
    .filter(([name]) => paths[name] !== '')
    .map(([name, paint]) => ({ name, path: paths[name], paint: { fill: 'none', ...paint } }));
}
