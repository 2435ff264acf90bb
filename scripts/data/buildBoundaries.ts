// Reduces country-coder's polygons to a region code each, and applies boundary-overrides.json.
import { borders, featuresContaining } from '@rapideditor/country-coder';
import { computeDestinationPoint } from 'geolib';
import type whichPolygon from 'which-polygon';

import type { BoundaryArea } from '@/src/location/boundaries';

import overrides from './boundary-overrides.json';

type SourceFeature = (typeof borders.features)[number];

interface AreaPolygon {
  area: Omit<BoundaryArea, 'precedence'>;
  /** The outer ring, then any holes, as [lon, lat] pairs. */
  rings: number[][][];
}

const ORGANISATION_CODES = ['EU', 'UN'];
const CIRCLE_VERTEX_COUNT = 36;
const regionCodeAliases: Record<string, string | null> = overrides.regionCodeAliases;

function findRegionCode(feature: SourceFeature): string | null {
  // The list starts with the feature itself and widens from there.
  const isoCode = featuresContaining(feature.properties.wikidata)
    .map(({ properties }) => properties.iso1A2)
    .find((code) => code && !ORGANISATION_CODES.includes(code));
  if (!isoCode) return null;
  return isoCode in regionCodeAliases ? regionCodeAliases[isoCode] : isoCode;
}

function extractPolygons(feature: SourceFeature): AreaPolygon[] {
  const { geometry, properties } = feature;
  if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];

  const override = overrides.featureOverrides.find(({ nameEn }) => nameEn === properties.nameEn);
  const regionCode = override?.regionCode ?? findRegionCode(feature);
  if (!regionCode) return [];

  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.map((rings) => ({ area: { regionCode, hotlineId: override?.hotlineId }, rings }));
}

function createCirclePolygon(circle: (typeof overrides.circleOverrides)[number]): AreaPolygon {
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const bearingDeg = (360 * index) / CIRCLE_VERTEX_COUNT;
    const vertex = computeDestinationPoint(circle, circle.radiusKm * 1000, bearingDeg);
    return [vertex.longitude, vertex.latitude].map((angleDeg) => Number(angleDeg.toFixed(5)));
  });
  return {
    area: { regionCode: circle.regionCode, isCorrection: true },
    rings: [[...vertices, vertices[0]]],
  };
}

function calculateBoundingBoxArea({ rings: [outerRing] }: AreaPolygon): number {
  const [width, height] = [0, 1].map((axisIndex) => {
    const values = outerRing.map((vertex) => vertex[axisIndex]);
    return Math.max(...values) - Math.min(...values);
  });
  return width * height;
}

export function buildBoundaries(): whichPolygon.GeoJson<BoundaryArea> {
  const circles = overrides.circleOverrides.map(createCirclePolygon);
  const polygons = borders.features
    .flatMap(extractPolygons)
    .sort((left, right) => calculateBoundingBoxArea(left) - calculateBoundingBoxArea(right));

  return {
    type: 'FeatureCollection',
    features: [...circles, ...polygons].map(({ area, rings }, precedence) => ({
      type: 'Feature',
      properties: { ...area, precedence },
      geometry: { type: 'Polygon', coordinates: rings },
    })),
  };
}
