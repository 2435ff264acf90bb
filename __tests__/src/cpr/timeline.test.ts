import { createRhythm } from '@/src/cpr/rhythm';
import { changeRhythm, createTimeline, getBeatAt, restartCompressions } from '@/src/cpr/timeline';

// At 120 a minute, compressions last 15 s and a cycle with breaths lasts 20 s.
const withBreaths = createRhythm('adult', 'with_breaths', 120);
const handsOnly = createRhythm('adult', 'hands_only', 120);
const slowerWithBreaths = createRhythm('adult', 'with_breaths', 100);

const timeline = createTimeline(withBreaths, 0, 0);
const openingTimeline = createTimeline(withBreaths, 5, 0);

describe('getBeatAt', () => {
  it('starts with the first compression', () => {
    expect(getBeatAt(timeline, 0)).toMatchObject({
      phase: 'compressions',
      count: 1,
      cycleNumber: 1,
    });
  });

  it('gives the 30th compression its whole interval', () => {
    expect(getBeatAt(timeline, 14_999)).toMatchObject({ phase: 'compressions', count: 30 });
  });

  it('prompts 2 breaths after 30 compressions', () => {
    expect(getBeatAt(timeline, 15_000)).toMatchObject({
      phase: 'breaths',
      count: 1,
      totalCount: 2,
    });
  });

  it('resumes compressions after a pause of 5 s', () => {
    expect(getBeatAt(timeline, 19_999).phase).toBe('breaths');
    expect(getBeatAt(timeline, 20_000)).toMatchObject({
      phase: 'compressions',
      count: 1,
      cycleNumber: 2,
    });
  });

  it('has no pause in hands-only mode', () => {
    const beat = getBeatAt(createTimeline(handsOnly, 0, 0), 15_000);
    expect(beat).toMatchObject({ phase: 'compressions', count: 1, cycleNumber: 2 });
  });

  it('counts the opening breaths', () => {
    expect(getBeatAt(openingTimeline, 10_000)).toMatchObject({
      phase: 'opening_breaths',
      count: 5,
    });
  });

  it('continues from the opening breaths into the first cycle', () => {
    expect(getBeatAt(openingTimeline, 12_500)).toMatchObject({
      phase: 'compressions',
      count: 1,
      cycleNumber: 1,
    });
  });
});

describe('restartCompressions', () => {
  it('starts the first cycle when the opening breaths are skipped', () => {
    const beat = getBeatAt(restartCompressions(openingTimeline, 3000), 3000);
    expect(beat).toMatchObject({ phase: 'compressions', count: 1, cycleNumber: 1 });
  });

  it('starts the next cycle from the middle of one', () => {
    const beat = getBeatAt(restartCompressions(timeline, 7200), 7200);
    expect(beat).toMatchObject({ count: 1, cycleNumber: 2, startMs: 7200 });
  });
});

describe('changeRhythm', () => {
  it('keeps the count and the cycle when the rate changes', () => {
    const beat = getBeatAt(changeRhythm(timeline, slowerWithBreaths, 45_250), 45_250);
    expect(beat).toMatchObject({ count: 11, cycleNumber: 3, endMs: 45_550 });
  });

  it('keeps the end of the breath pause when the rate changes', () => {
    const changedTimeline = changeRhythm(timeline, slowerWithBreaths, 18_000);
    expect(getBeatAt(changedTimeline, 18_000)).toMatchObject({ phase: 'breaths', endMs: 20_000 });
  });

  it('keeps the opening breaths when the rate changes', () => {
    const changedTimeline = changeRhythm(openingTimeline, slowerWithBreaths, 3000);
    expect(getBeatAt(changedTimeline, 3000)).toEqual(getBeatAt(openingTimeline, 3000));
  });

  it('ends the breath pause at once on a change to hands-only', () => {
    const beat = getBeatAt(changeRhythm(timeline, handsOnly, 16_000), 16_000);
    expect(beat).toMatchObject({ phase: 'compressions', count: 1, cycleNumber: 2 });
  });

  it('finishes the current 30 before the breaths on a change from hands-only', () => {
    const changedTimeline = changeRhythm(createTimeline(handsOnly, 0, 0), withBreaths, 20_100);
    expect(getBeatAt(changedTimeline, 30_001)).toMatchObject({ phase: 'breaths', count: 1 });
  });
});
