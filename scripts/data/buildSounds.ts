// Synthesises the metronome's WAV files from the same timeline that drives the counter.
import { writeFileSync } from 'node:fs';

import { getCprFigures } from '@/src/cards/cprFigures';
import { createRhythm, RATE_STEP } from '@/src/cpr/rhythm';
import { createTimeline, getBeatAt, type CprTimeline } from '@/src/cpr/timeline';
import { getPlaybackTarget } from '@/src/cpr/tracks';

// 8-bit mono at 8 kHz carries these tones and keeps a whole cycle under 200 KB.
const SAMPLE_RATE_HZ = 8000;
const WAV_HEADER_BYTES = 44;

const CLICK_DURATION_S = 0.08;
const CLICK_FREQUENCY_HZ = 1320;
const FINAL_CLICK_FREQUENCY_HZ = 1760;
/** This many clicks before the breaths are higher, as a warning to a rescuer who is not looking. */
const FINAL_CLICK_COUNT = 3;

const BREATH_DURATION_S = 1;
const BREATH_START_FREQUENCY_HZ = 520;
const BREATH_SWEEP_HZ_PER_S = 360;

/** Returns a value in -1..1. The second harmonic helps a small speaker to carry the tone. */
function sampleTone(periodCount: number): number {
  const angle = 2 * Math.PI * periodCount;
  return 0.85 * Math.sin(angle) + 0.25 * Math.sin(2 * angle);
}

function sampleClick(timeS: number, frequencyHz: number): number {
  if (timeS >= CLICK_DURATION_S) return 0;
  const amplitude = Math.min(timeS / 0.001, 1, (CLICK_DURATION_S - timeS) / 0.05);
  return amplitude * sampleTone(frequencyHz * timeS);
}

function sampleBreath(timeS: number): number {
  if (timeS >= BREATH_DURATION_S) return 0;
  const amplitude = Math.min(timeS / 0.05, 1, (BREATH_DURATION_S - timeS) / 0.15);
  const meanFrequencyHz = BREATH_START_FREQUENCY_HZ + (BREATH_SWEEP_HZ_PER_S * timeS) / 2;
  return amplitude * sampleTone(meanFrequencyHz * timeS);
}

function sampleTimeline(timeline: CprTimeline, timeMs: number): number {
  const { phase, count, totalCount, startMs } = getBeatAt(timeline, timeMs);
  const beatTimeS = (timeMs - startMs) / 1000;
  if (phase !== 'compressions') return sampleBreath(beatTimeS);
  const isFinal = timeline.rhythm.mode === 'with_breaths' && count > totalCount - FINAL_CLICK_COUNT;
  return sampleClick(beatTimeS, isFinal ? FINAL_CLICK_FREQUENCY_HZ : CLICK_FREQUENCY_HZ);
}

function encodeWav(samples: Uint8Array): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  // A RIFF chunk is padded to an even length.
  const padding = Buffer.alloc(samples.length % 2);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + samples.length + padding.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk length
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples, padding]);
}

function writeTrack(timeline: CprTimeline): void {
  const { track } = getPlaybackTarget(timeline, 0);
  const sampleCount = Math.round((track.durationMs * SAMPLE_RATE_HZ) / 1000);
  const samples = Uint8Array.from({ length: sampleCount }, (_sample, sampleIndex) =>
    Math.round(128 + 127 * sampleTimeline(timeline, (sampleIndex * 1000) / SAMPLE_RATE_HZ)),
  );
  writeFileSync(`assets/sounds/${track.name}.wav`, encodeWav(samples));
}

const { minRate, maxRate, openingBreathCount } = getCprFigures('adult');
writeTrack(createTimeline(createRhythm('adult', 'with_breaths', null), openingBreathCount, 0));
for (let rate = minRate; rate <= maxRate; rate += RATE_STEP) {
  writeTrack(createTimeline(createRhythm('adult', 'with_breaths', rate), 0, 0));
  writeTrack(createTimeline(createRhythm('adult', 'hands_only', rate), 0, 0));
}
