import { listDiveChoices } from '@/src/diveImport/diveChoices';

const createDive = (date) => ({ startAt: `${date}T09:00:00`, durationS: 3000, maxDepthM: 20 });
const DIVES = ['2020-01-04', '2020-01-02', '2020-01-01'].map(createDive);

function listSuggestions(dives, storedDives, isIncident) {
  return listDiveChoices(dives, storedDives, isIncident)
    .filter(({ isSuggested }) => isSuggested)
    .map(({ dive }) => dive);
}

it('suggests every new dive for the log, even one older than an imported dive', () => {
  expect(listSuggestions(DIVES, [DIVES[1]], false)).toEqual([DIVES[0], DIVES[2]]);
});

it('suggests the 48 hours before the latest dive for a casualty', () => {
  expect(listSuggestions(DIVES, [], true)).toEqual([DIVES[0], DIVES[1]]);
});

it('suggests a casualty’s latest dive after the computer’s clock was reset', () => {
  const latestDive = createDive('1970-01-01');
  expect(listSuggestions([latestDive, ...DIVES], [], true)).toEqual([latestDive]);
});

it('recognises an imported dive by its start, whatever its stored duration', () => {
  expect(listDiveChoices(DIVES, [{ ...DIVES[0], durationS: 2995 }], false)[0].isImported).toBe(
    true,
  );
});
