import { createDetailForm } from '@/src/callScript/detailForms';
import { createIncident } from '@/src/incident/incident';

const incident = {
  ...createIncident('id', { epochMs: 0, utcOffsetMinutes: 0 }),
  details: { ageYears: 34, lastDive: { gasName: 'Air' } },
};

function parseForm(field, texts, depthUnit = 'metres') {
  return createDetailForm(field, incident, depthUnit).schema.safeParse(texts);
}

describe('createDetailForm', () => {
  it('accepts a decimal comma', () => {
    const { data } = parseForm('diveProfile', { depth: ' 28,4', minutes: '46' });
    expect(data.details.lastDive).toMatchObject({ maxDepthM: 28.4, durationS: 2760 });
  });

  it('accepts the digits of an Arabic keypad', () => {
    const { data } = parseForm('diveProfile', { depth: '٢٨٫٤', minutes: '٤٦' });
    expect(data.details.lastDive).toMatchObject({ maxDepthM: 28.4, durationS: 2760 });
  });

  it('stores feet as metres', () => {
    const { data } = parseForm('diveProfile', { depth: '100', minutes: '' }, 'feet');
    expect(data.details.lastDive.maxDepthM).toBeCloseTo(30.48);
  });

  it('keeps the details that the form does not edit', () => {
    const { data } = parseForm('diveProfile', { depth: '20', minutes: '' });
    expect(data.details).toEqual({ ageYears: 34, lastDive: { gasName: 'Air', maxDepthM: 20 } });
  });

  it('clears a value when its input is blank', () => {
    expect(parseForm('age', { ageYears: ' ' }).data.details.ageYears).toBeUndefined();
  });

  it.each([
    ['diveProfile', { depth: 'deep', minutes: '' }, 'Enter a number from 1 to 350.'],
    ['age', { ageYears: '3.5' }, 'Enter a whole number from 0 to 120.'],
    ['peopleOnBoard', { peopleOnBoardCount: '0' }, 'Enter a whole number from 1 to 9999.'],
    ['caller', { callbackNumber: '07', callerName: '' }, 'Enter the whole phone number.'],
    ['vessel', { name: '', callSign: '', mmsi: '1234' }, 'An MMSI has 9 digits.'],
  ])('explains an invalid %s', (field, texts, expectedMessage) => {
    expect(parseForm(field, texts).error.issues[0].message).toBe(expectedMessage);
  });
});
