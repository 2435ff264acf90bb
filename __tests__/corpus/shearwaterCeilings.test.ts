// Reproduces the comparison in docs/dive-import.md between our ceiling and the logged stop depth.
import { readCorpusFile, readCorpusText } from '@/__tests__/support/diveImport/expectedDives';
import { parseFirstDive } from '@/__tests__/support/diveImport/parsing';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { readShearwaterLogs } from '@/src/diveImport/shearwaterLog/readShearwaterLogs';
import { readDepthUnit } from '@/src/diveImport/shearwaterLog/shearwaterLog';
import { convertToMetres } from '@/src/dives/depthUnit';
import { readUint } from '@/src/shearwater/bytes';

const STOP_SPACING_M = 3;

function readLoggedStops(fileName) {
  if (fileName.endsWith('.xml')) {
    const xml = readCorpusText('files', fileName);
    const readValues = (name) =>
      [...xml.matchAll(new RegExp(`<${name}>([^<]+)`, 'g'))].map((match) => Number(match[1]));
    return {
      gfLow: readValues('gfMin')[0],
      gfHigh: readValues('gfMax')[0],
      stopsM: readValues('firstStopDepth'),
    };
  }
  const [log] = readShearwaterLogs(readCorpusFile('files', fileName));
  const stopsM = log.samples.map((sample) =>
    convertToMetres(readUint(sample, 2, 2), readDepthUnit(log)),
  );
  return { gfLow: log.header[4], gfHigh: log.header[5], stopsM };
}

/** One point for each sample at which either side shows an obligation. */
function compareCeilings(fileName) {
  const { stopsM, ...gradientFactors } = readLoggedStops(fileName);
  const dive = parseFirstDive(readCorpusFile('files', fileName));
  const [{ ceilingSeries }] = analyzeDiveSequence([dive], gradientFactors);
  const ceilingsByTime = new Map(ceilingSeries.map(({ tS, ceilingM }) => [tS, ceilingM]));
  return dive.samples
    .map(({ tS, depthM }, index) => ({
      tS,
      depthM,
      stopM: stopsM[index],
      ceilingM: ceilingsByTime.get(tS) ?? 0,
    }))
    .filter(({ stopM, ceilingM }) => stopM > 0 || ceilingM > 0);
}

function summarizeComparison(points) {
  const pointsAtStops = points.filter(
    ({ depthM, stopM }) => stopM > 0 && depthM <= stopM + STOP_SPACING_M,
  );
  const differencesM = pointsAtStops.map(({ ceilingM, stopM }) => ceilingM - stopM);
  const findClearTimeS = (key) => points.findLast((point) => point[key] > 0).tS;
  return [
    Math.max(...points.map(({ stopM }) => stopM)),
    Math.max(...points.map(({ ceilingM }) => ceilingM)),
    differencesM.reduce((sum, difference) => sum + difference) / differencesM.length,
    Math.min(...differencesM),
    Math.max(...differencesM),
    (findClearTimeS('ceilingM') - findClearTimeS('stopM')) / 60,
  ].map((value) => Number(value.toFixed(1)));
}

// Deepest stop; deepest ceiling; mean, least and greatest difference at stops; clearing delay in minutes.
it.each([
  ['shearwater-perdix2-trimix-extended-samples.swlogdata', [18, 16.9, -1.7, -3.1, 0.1, 0]],
  ['shearwater-perdix3-deco.swlogdata', [15, 16, -2.1, -3.2, -0.2, -1.5]],
  ['shearwater-cloud-trimix-2s.xml', [9, 13, -6, -6, -5.9, -1.6]],
  ['shearwater-petrel1-legacy-imperial.swlogdata', [9.1, 10.1, -2.7, -3, -2, -0.5]],
  ['shearwater-petrel3-ccr.swlogdata', [24, 24.9, -3, -6, -0.1, 0]],
  ['shearwater-petrel2-ccr-4h.swlogdata', [57, 58, -2.7, -6, -0.1, -1.3]],
  ['shearwater-predator-legacy-trimix.swlogdata', [21, 20.2, -1.8, -3.1, -0.1, -2.2]],
])('differs from the stops in %s as documented', (fileName, expectedFigures) => {
  expect(summarizeComparison(compareCeilings(fileName))).toEqual(expectedFigures);
});

it.each(['shearwater-tern-nitrox.swlogdata', 'shearwater-teric-imperial-2s.swlogdata'])(
  'agrees that %s needs no stop',
  (fileName) => {
    expect(compareCeilings(fileName)).toEqual([]);
  },
);
