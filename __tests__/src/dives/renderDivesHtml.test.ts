import { createSquareDive, scheduleAfter } from '@/__tests__/support/diveFixtures';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { renderDivesHtml } from '@/src/dives/renderDivesHtml';
import { calculateSurfacedAt } from '@/src/dives/surfacing';

const recordedDive = createSquareDive(30, 20, { source: 'bluetooth' });
const manualDive = scheduleAfter(
  recordedDive,
  1.5,
  createSquareDive(15, 45, { gas: [{ o2: 0.32, he: 0 }] }),
);

function renderDives(dives, unit = 'metres') {
  const analyzedDives = analyzeDiveSequence(dives, { gfLow: 30, gfHigh: 85 }).map(
    (result, index) => ({
      dive: { ...dives[index], surfacedAt: calculateSurfacedAt(dives[index]) },
      result,
    }),
  );
  return renderDivesHtml(analyzedDives, unit);
}

it('tabulates each dive with its gas, interval and origin', () => {
  const rows = renderDives([recordedDive, manualDive]).match(/<td>.*<\/td>/g);
  expect(
    rows.map((row) =>
      row
        .split(/<\/?td>/)
        .filter(Boolean)
        .join(' | '),
    ),
  ).toEqual([
    '1 | 1 Jun 2026, 08:00 | 08:20 | 30 m | 20 min | Air | – | Recorded',
    '2 | 1 Jun 2026, 09:50 | 10:35 | 15 m | 45 min | Nitrox 32 | 1 h 30 min | Hand-entered',
  ]);
});

it('draws each profile, with a ceiling where there was one', () => {
  const charts = renderDives([recordedDive, manualDive]).match(/<svg.*?<\/svg>/gs);
  expect(charts.map((chart) => chart.includes('stroke-dasharray'))).toEqual([true, false]);
});

it('draws a shallow dive on the depth scale of the deepest', () => {
  const [, shallowChart] = renderDives([recordedDive, manualDive]).match(/<svg.*?<\/svg>/gs);
  expect(shallowChart).toContain('>30 m</text>');
});

it('does not report a hand-entered shape above its ceiling as what the diver did', () => {
  expect(renderDives([createSquareDive(28, 50)])).toMatch(
    /This worst-case shape went shallower .* The real dive may not have\./,
  );
});

it('leaves out the DCS figure', () => {
  expect(renderDives([recordedDive, manualDive])).not.toMatch(/DCS|1 in \d|model range/);
});

it('uses the chosen depth unit', () => {
  expect(renderDives([recordedDive], 'feet')).toContain('<td>98 ft</td>');
});

it('says why a gauge dive has no ceiling', () => {
  expect(renderDives([{ ...recordedDive, mode: 'gauge' }])).toContain(
    'No ceiling is drawn. The computer was in gauge mode',
  );
});

it('says that the ascent of a log that ends underwater is assumed', () => {
  const truncatedDive = { ...recordedDive, samples: recordedDive.samples.slice(0, -1) };
  expect(renderDives([truncatedDive])).toContain('The log ends at 30 m, after 16:40. The ascent');
});

it('renders nothing for no dives', () => {
  expect(renderDives([])).toBe('');
});
