import { listDiveChoices } from '@/src/diveImport/diveChoices';

const DIVES = ['2020-01-01T09:00:00', '2020-01-02T09:00:00', '2020-01-04T09:00:00'].map(
  (startAt) => ({ startAt, durationS: 3000, maxDepthM: 20 }),
);

function listSuggestions(storedDives, isIncident) {
  return listDiveChoices(DIVES, storedDives, isIncident)
    .filter(({ isSuggested }) => isSuggested)
    .map(({ dive }) => dive);
}

it('suggests every new dive for the log, even one older than an imported dive', () => {
  expect(listSuggestions([DIVES[1]], false)).toEqual([DIVES[2], DIVES[0]]);
});

it('suggests the 48 hours before the newest dive for a casualty', () => {
  expect(listSuggestions([], true)).toEqual([DIVES[2], DIVES[1]]);
});

it('recognises an imported dive by its start, whatever its stored duration', () => {
  expect(listDiveChoices(DIVES, [{ ...DIVES[2], durationS: 2995 }], false)[0].isImported).toBe(
    true,
  );
});
