import {
  createExpectedSummary,
  readCorpusFile,
  readCorpusText,
  summarizeDive,
} from '@/__tests__/support/diveImport/expectedDives';
import { getRejectionReason, parseItems } from '@/__tests__/support/diveImport/parsing';
import { readRawDives } from '@/src/diveImport/readRawDives';

const { files } = JSON.parse(readCorpusText('files', 'expected.json'));
const importedFiles = files.filter(({ outcome }) => outcome === 'import');
const rejectedFiles = files.filter(({ outcome }) => outcome !== 'import');

const EXPECTED_REJECTION_REASONS = {
  'refuse-diving-log-no-samples.xml': 'no_samples',
  'refuse-macdive-no-profile.xml': 'no_samples',
  'refuse-subsurface-depth-over-200m.xml': 'too_deep',
  'refuse-predator-memory-image-450m.swlogdata': 'too_deep',
  'refuse-unknown-root-ratio.xml': 'unknown_format',
  'refuse-shearwater-cloud-database.db': 'database',
  'optional-shearwater-gzip.swlogzp': 'archive',
  'optional-suunto-archive.sde': 'archive',
};

// These closed-circuit test dives log neither a ppO2 nor a setpoint.
const EXPECTED_STARTS_WITHOUT_PPO2 = {
  'subsurface-v3-mixed.ssrf': ['2014-04-01T07:00:00'],
  'subsurface-v3-freedive-duplicates.xml': ['2012-10-01T06:22:00', '2012-10-01T06:22:00'],
};

// The expected counts and sums are taken before samples with equal times are merged.
function readProfileChecksums(fileName) {
  return [...readRawDives(readCorpusFile('files', fileName), fileName)]
    .filter((step) => step.kind !== 'progress' && !step.isPlanned)
    .map(({ depthsM }) => depthsM.filter(({ tS, value }) => tS !== null && value !== null))
    .filter((readings) => readings.length >= 2)
    .map((readings) => ({
      sampleCount: readings.length,
      depthSumM: readings.reduce((sum, { value }) => sum + Math.max(0, value), 0),
    }));
}

function createExpectedChecksum({ sample_count, depth_sum_m }) {
  return { sampleCount: sample_count, depthSumM: expect.closeTo(depth_sum_m, 0) };
}

describe.each(importedFiles)('$file', ({ file, dives: expectedDives, skipped_dives }) => {
  let dives;
  let skippedDives;

  beforeAll(() => {
    const items = parseItems(readCorpusFile('files', file), file);
    dives = items.filter(({ kind }) => kind === 'dive').map(({ dive }) => dive);
    skippedDives = items.filter(({ kind }) => kind === 'skipped');
  });

  it('has the expected times, depths, modes and gases', () => {
    expect(dives.map(summarizeDive)).toEqual(expectedDives.map(createExpectedSummary));
  });

  it('reads every sample', () => {
    expect(readProfileChecksums(file)).toEqual(expectedDives.map(createExpectedChecksum));
  });

  it('skips the expected dives', () => {
    expect(skippedDives.map(({ startAt }) => startAt)).toEqual(
      skipped_dives.map(({ start_local }) => start_local),
    );
  });

  it('keeps the logged ppO2 for every sample breathed from a closed circuit', () => {
    const divesWithoutPpO2 = dives
      .filter(({ mode }) => mode === 'closed_circuit')
      .filter(({ samples }) => samples.some(({ isBailout, ppO2Bar }) => !isBailout && !ppO2Bar));
    expect(divesWithoutPpO2.map(({ startAt }) => startAt)).toEqual(
      EXPECTED_STARTS_WITHOUT_PPO2[file] ?? [],
    );
  });
});

it.each(rejectedFiles)('rejects $file with its cause', ({ file }) => {
  expect(getRejectionReason(readCorpusFile('files', file))).toBe(EXPECTED_REJECTION_REASONS[file]);
});

it('decodes every dive of the Predator memory image', () => {
  const { file, decoded_dives } = files.find(({ format }) => format === 'shearwater_memory_image');
  const checksums = readProfileChecksums(file).sort(
    (left, right) => left.depthSumM - right.depthSumM,
  );
  const expectedDives = [...decoded_dives].sort(
    (left, right) => left.depth_sum_m - right.depth_sum_m,
  );
  expect(checksums).toEqual(expectedDives.map(createExpectedChecksum));
});
