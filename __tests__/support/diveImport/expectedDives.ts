// Reads the dive-log corpus and compares parsed dives with its expected values.
import { readFileSync } from 'node:fs';

import { resolveCorpusPath } from '@/__tests__/support/corpus';

export function readCorpusFile(...segments) {
  return new Uint8Array(readFileSync(resolveCorpusPath('dive-logs', ...segments)));
}

export function readCorpusText(...segments) {
  return readFileSync(resolveCorpusPath('dive-logs', ...segments), 'utf8');
}

export function summarizeDive({ startAt, durationS, maxDepthM, mode, gas, samples }) {
  const switchSamples = samples.filter(
    (sample, index) => gas.length > 0 && sample.gasIdx !== samples[index - 1]?.gasIdx,
  );
  return {
    start_local: startAt,
    duration_s: durationS,
    last_sample_time_s: samples.at(-1).tS,
    max_depth_m: maxDepthM,
    mode,
    gases: gas,
    // The first gas is breathed from 0 s, even if the first sample is later.
    gas_switches: switchSamples.map(({ tS, gasIdx }, index) => ({
      time_s: index === 0 ? 0 : tS,
      gas_index: gasIdx,
    })),
  };
}

export function createExpectedSummary(expectedDive) {
  const { start_local, duration_s, last_sample_time_s, mode, gases, gas_switches } = expectedDive;
  const max_depth_m = expect.closeTo(expectedDive.max_depth_m, 2);
  return { start_local, duration_s, last_sample_time_s, max_depth_m, mode, gases, gas_switches };
}
