import { readFileSync } from 'node:fs';

import { getCprFigures } from '@/src/cards/cprFigures';
import { createRhythm } from '@/src/cpr/rhythm';
import { createTimeline, getBeatAt } from '@/src/cpr/timeline';
import { getPlaybackTarget } from '@/src/cpr/tracks';

const SILENT_SAMPLE = 128;

function readSoundFile(trackName) {
  const bytes = readFileSync(`assets/sounds/${trackName}.wav`);
  const samplesPerMs = bytes.readUInt32LE(24) / 1000;
  const samples = bytes.subarray(44, 44 + bytes.readUInt32LE(40));
  const onsetsMs = [];
  let lastSoundMs = -Infinity;
  samples.forEach((sample, sampleIndex) => {
    if (sample === SILENT_SAMPLE) return;
    const timeMs = sampleIndex / samplesPerMs;
    if (timeMs - lastSoundMs > 100) onsetsMs.push(timeMs);
    lastSoundMs = timeMs;
  });
  return { durationMs: samples.length / samplesPerMs, onsetsMs };
}

function listBeatStartsMs(timeline, durationMs) {
  const startsMs = [];
  for (let timeMs = 0; timeMs < durationMs - 1; timeMs = getBeatAt(timeline, timeMs + 1).endMs) {
    startsMs.push(timeMs);
  }
  return startsMs;
}

function createOpeningTimeline(age) {
  const { openingBreathCount } = getCprFigures(age);
  return createTimeline(createRhythm(age, 'with_breaths', 120), openingBreathCount, 0);
}

const loopCases = ['with_breaths', 'hands_only'].flatMap((mode) =>
  [100, 105, 110, 115, 120].map((rate) => [
    `${mode} at rate ${rate}`,
    createTimeline(createRhythm('adult', mode, rate), 0, 0),
  ]),
);
const openingCases = ['adult', 'child', 'baby'].map((age) => [
  `the opening breaths for age ${age}`,
  createOpeningTimeline(age),
]);

describe.each([...loopCases, ...openingCases])('the sound file of %s', (_label, timeline) => {
  const { track } = getPlaybackTarget(timeline, 0);

  it('lasts as long as its track, to half a sample', () => {
    const errorMs = readSoundFile(track.name).durationMs - track.durationMs;
    expect(Math.abs(errorMs)).toBeLessThanOrEqual(0.0625);
  });

  it('has one sound at the start of each beat', () => {
    // A precision of -1 accepts a difference under 5 ms.
    const expectedOnsetsMs = listBeatStartsMs(timeline, track.durationMs).map((startMs) =>
      expect.closeTo(startMs, -1),
    );
    expect(readSoundFile(track.name).onsetsMs).toEqual(expectedOnsetsMs);
  });
});

describe('getPlaybackTarget', () => {
  const timeline = createOpeningTimeline('adult');

  it('keeps the opening track for the first click', () => {
    expect(getPlaybackTarget(timeline, 12_550).track.name).toBe('opening-breaths');
  });

  it('measures the loop position from the first compression of the cycle', () => {
    expect(getPlaybackTarget(timeline, 12_500 + 20_000 + 700)).toMatchObject({
      track: { name: 'cycle-120' },
      positionMs: 700,
    });
  });
});
