import { buildPhoneScript } from '@/src/callScript/buildPhoneScript';
import { buildRadioScript } from '@/src/callScript/buildRadioScript';
import { countMissingDetails } from '@/src/callScript/countMissingDetails';
import { listCasualtyFacts } from '@/src/callScript/listCasualtyFacts';
import { formatScriptLine } from '@/src/callScript/scriptLine';
import { createIncident } from '@/src/incident/incident';

const now = createTimestamp(0);
const fix = { lat: -29.463, lon: 113.826, accuracyM: 5, atMs: now.epochMs };
const plan = { siteOrVessel: 'Sea Hawk', callSign: 'SUAB', mmsi: '622123456', radioChannel: '72' };
const SPOKEN_FIX = '29 degrees 27.78 minutes south, 113 degrees 49.56 minutes east';

function createTimestamp(minutesAgo) {
  return {
    epochMs: Date.parse('2027-01-09T14:32+02:00') - minutesAgo * 60_000,
    utcOffsetMinutes: 120,
  };
}

function createEvent(kind, minutesAgo, fields = {}) {
  return { kind, at: createTimestamp(minutesAgo), text: '', ...fields };
}

function createNeuroEvent(minutesAgo, stepKey, result, note = null) {
  return createEvent('neuro_step', minutesAgo, { neuroResult: { stepKey, result, note } });
}

function createInput(incidentFields, inputFields = {}) {
  const incident = { ...createIncident('id', createTimestamp(40)), ...incidentFields };
  return { incident, fix, depthUnit: 'metres', now, ...inputFields };
}

function listPhoneSentences(incidentFields, inputFields?) {
  return buildPhoneScript(createInput(incidentFields, inputFields)).flat().map(formatScriptLine);
}

function listRadioSentences(call, incidentFields) {
  return buildRadioScript(createInput(incidentFields), call).flat().map(formatScriptLine);
}

describe('buildPhoneScript', () => {
  it('gives the position and the callback number first', () => {
    const details = { callerName: 'Sam', callbackNumber: '+44 7700 900123' };
    expect(listPhoneSentences({ diverInvolved: true, details }).slice(0, 4)).toEqual([
      'This is a diving emergency.',
      `My position is ${SPOKEN_FIX}.`,
      'That is 108 km south-west of Geraldton.',
      'My name is Sam. Call me back on +44 7700 900123.',
    ]);
  });

  it('says nothing of diving for a non-diver', () => {
    const details = { lastDive: { maxDepthM: 30 } };
    expect(listPhoneSentences({ diverInvolved: false, details }).join(' ')).not.toMatch(/div/);
  });

  it('puts a typed location before an old fix, whose age it states', () => {
    const oldFix = { ...fix, atMs: createTimestamp(25).epochMs };
    expect(
      listPhoneSentences({ locationText: 'North jetty' }, { fix: oldFix }).slice(1, 3),
    ).toEqual([
      'My location: North jetty.',
      `My last known position, 25 minutes ago, was ${SPOKEN_FIX}.`,
    ]);
  });

  it('leaves out a fix that is over a day old', () => {
    const oldFix = { ...fix, atMs: createTimestamp(25 * 60).epochMs };
    expect(listPhoneSentences({}, { fix: oldFix }).join(' ')).not.toContain(SPOKEN_FIX);
  });

  it('states the accuracy of an approximate fix', () => {
    const [, positionSentence] = listPhoneSentences({}, { fix: { ...fix, accuracyM: 3000 } });
    expect(positionSentence).toMatch(/to within 3 km\.$/);
  });

  it('asks for a description when there is no fix', () => {
    expect(listPhoneSentences({}, { fix: null })).toContain('My location: (Add where you are)');
  });

  it('speaks depth in feet when that is the unit', () => {
    const incidentFields = {
      diverInvolved: true,
      details: { lastDive: { maxDepthM: 18.3, durationS: 2760 } },
    };
    expect(listPhoneSentences(incidentFields, { depthUnit: 'feet' })).toContain(
      'The last dive was to 60 feet for 46 minutes.',
    );
  });

  it.each([
    [
      { symptomKeys: ['tingling', 'dizzy', 'weakness'] },
      'The diver is dizzy, and has weakness and tingling.',
    ],
    [{ otherSymptoms: 'Cannot stand.' }, 'The problem: Cannot stand.'],
    [{ lastDive: { maxDepthM: 28 } }, 'The last dive was to 28 metres for an unknown time.'],
    [{ onsetAtMs: createTimestamp(65).epochMs }, 'It began at 13:27, 1 hour 5 minutes ago.'],
    [
      { onsetAtMs: createTimestamp(1200).epochMs },
      'It began at 18:32 on 8 Jan 2027, 20 hours ago.',
    ],
    [{ ageYears: 0 }, 'They are under 1 year old.'],
  ])('reads out the details %j', (details, expectedSentence) => {
    expect(listPhoneSentences({ diverInvolved: true, details })).toContain(expectedSentence);
  });

  it.each([
    ['They have been on oxygen for 15 minutes.', [createEvent('oxygen_start', 15)]],
    [
      'They had oxygen for 20 minutes, until 14:22.',
      [createEvent('oxygen_start', 30), createEvent('oxygen_stop', 10)],
    ],
    [
      'We started CPR at 14:20, 12 minutes ago.',
      [createEvent('cpr_start', 12), createEvent('cpr_start', 2)],
    ],
    ['The AED has given 2 shocks.', [createEvent('shock', 4), createEvent('shock', 2)]],
    [
      'Adrenaline given at 14:27, 5 minutes ago.',
      [createEvent('treatment', 5, { text: 'Adrenaline given' })],
    ],
    [
      'The neuro exam at 14:26 was abnormal for strength (Left leg).',
      [createNeuroEvent(6, 'strength', 'abnormal', 'Left leg')],
    ],
    [
      'The neuro exam at 14:12 was abnormal for strength. It was normal at 14:26.',
      [createNeuroEvent(20, 'strength', 'abnormal'), createNeuroEvent(6, 'strength', 'normal')],
    ],
    [
      'The neuro exam found nothing abnormal in 1 check.',
      [createNeuroEvent(6, 'eyes', 'normal'), createNeuroEvent(5, 'gait', 'not_done')],
    ],
  ])('derives "%s" from the timeline', (expectedSentence, events) => {
    expect(listPhoneSentences({ events })).toContain(expectedSentence);
  });
});

describe('buildRadioScript', () => {
  it('follows the MAYDAY format with the plan’s vessel', () => {
    const details = { symptomKeys: ['unresponsive'], peopleOnBoardCount: 6 };
    expect(listRadioSentences('mayday', { plan, details, diverInvolved: true })).toEqual([
      'MAYDAY, MAYDAY, MAYDAY.',
      'This is Sea Hawk, Sea Hawk, Sea Hawk.',
      'MAYDAY Sea Hawk, call sign SUAB, MMSI 622123456.',
      `My position is ${SPOKEN_FIX}.`,
      'That is 58 nautical miles south-west of Geraldton.',
      'We have a diving emergency.',
      'The diver is not responding.',
      'I need immediate medical help.',
      '6 people on board.',
      'Over.',
    ]);
  });

  it('addresses PAN-PAN to all stations', () => {
    expect(listRadioSentences('panPan', { plan }).slice(0, 3)).toEqual([
      'PAN-PAN, PAN-PAN, PAN-PAN.',
      'All stations, all stations, all stations.',
      'This is Sea Hawk, Sea Hawk, Sea Hawk, call sign SUAB, MMSI 622123456.',
    ]);
  });

  it('gives a typed vessel none of the plan’s identifiers', () => {
    const details = { vessel: { name: 'Tender' } };
    expect(listRadioSentences('mayday', { plan, details })).toContain('MAYDAY Tender.');
  });
});

describe('countMissingDetails', () => {
  it.each([
    [{ diverInvolved: false }, 5],
    [{ diverInvolved: true }, 9],
    [{ diverInvolved: true, details: { ageYears: 0, lastDive: { gasName: 'Air' } } }, 7],
  ])('counts the gaps of %j', (incidentFields, expectedCount) => {
    expect(countMissingDetails(createInput(incidentFields).incident)).toBe(expectedCount);
  });
});

describe('listCasualtyFacts', () => {
  it('leaves every unrecorded value null', () => {
    const facts = listCasualtyFacts(createInput({ diverInvolved: true }).incident, 'metres');
    expect(facts.filter(({ value }) => value !== null)).toEqual([]);
  });

  it('joins chosen and typed symptoms', () => {
    const { incident } = createInput({
      details: { symptomKeys: ['rash'], otherSymptoms: 'itchy back' },
    });
    expect(listCasualtyFacts(incident, 'metres')).toContainEqual({
      label: 'Symptoms',
      value: 'Rash, itchy back',
    });
  });
});
