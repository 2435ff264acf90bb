import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { createPlanDraft, MAX_TEXT_LENGTHS } from '@/src/plans/planForm';
import { planDraftSchema } from '@/src/plans/planSchema';

function parseField(fieldName, text) {
  return planDraftSchema.parse({ ...SAMPLE_PLAN, [fieldName]: text })[fieldName];
}

function getFieldError(fieldName, text) {
  const { error } = planDraftSchema.safeParse({ ...SAMPLE_PLAN, [fieldName]: text });
  return error?.issues.find(({ path }) => path[0] === fieldName)?.message;
}

describe('phone numbers', () => {
  it.each([
    ['+39 06 4211-5685', '+390642115685'],
    ['(1800) 088 200', '1800088200'],
    ['+44 (0)7831 151523', '+447831151523'],
    ['0044 (0) 7831 151523', '00447831151523'],
    ['(+27) 82.810.6010', '+27828106010'],
    ['(0)7831 151523', '07831151523'],
    ['+39 (0)6 4211 5685', '+390642115685'],
    [' 000 ', '000'],
    ['15', '15'],
    ['\u202A+1\u00A0919\u2011684\u20119111\u202C', '+19196849111'],
    ['١٢٣', '123'],
    ['１１９', '119'],
  ])('stores %j as %j', (typedNumber, expectedNumber) => {
    expect(parseField('localNumber', typedNumber)).toBe(expectedNumber);
  });

  it.each(['*21*123#', '112,1', '112;1', 'tel:112', '112/118', '1+12', '112\n', '\u202E112'])(
    'rejects %j as not a plain number',
    (typedNumber) => {
      expect(getFieldError('hotlineNumber', typedNumber)).toMatch(/digits only/);
    },
  );

  it.each([
    ['', /Enter a number/],
    ['1', /too short/],
    ['+112', /take no \+/],
    ['1234567890123456', /too long/],
    ['0039 06 4211 8685', /old lists.*\+39 06 4211 5685/],
  ])('names the cause for %j', (typedNumber, expectedMessage) => {
    expect(getFieldError('localNumber', typedNumber)).toMatch(expectedMessage);
  });
});

describe('text', () => {
  it.each(Object.entries(MAX_TEXT_LENGTHS))('accepts %s of %i characters', (fieldName, limit) => {
    expect(parseField(fieldName, '潜'.repeat(limit))).toHaveLength(limit);
  });

  it.each(Object.entries(MAX_TEXT_LENGTHS))('rejects %s over %i characters', (fieldName, limit) => {
    expect(getFieldError(fieldName, 'x'.repeat(limit + 1))).toContain(`${limit} characters`);
  });

  it('accepts Tamil prose at the limit', () => {
    const text = 'ஆக்சிஜன் உருளை இடதுபுற இருக்கையின் கீழே. '.repeat(4).slice(0, 160);

    expect(getFieldError('evacRoute', text)).toBeUndefined();
  });

  it('rejects letters so wide that they would print too small', () => {
    expect(getFieldError('evacRoute', 'ஔ'.repeat(160))).toMatch(/too small to read/);
  });

  it('joins lines pasted into a one-line field', () => {
    expect(parseField('kitLocation', ' Wheelhouse\r\ntop\tshelf\n')).toBe('Wheelhouse top shelf');
  });

  it('drops the blank lines of a paragraph', () => {
    expect(parseField('evacRoute', 'Fuel dock\r\n\r\n Gate 2\n')).toBe('Fuel dock\nGate 2');
  });

  it('rejects a paragraph of more than five lines', () => {
    expect(getFieldError('evacRoute', '1\n2\n3\n4\n5\n6')).toMatch(/5 lines/);
  });

  it.each(['\u0000', '\u001B', '\u202E', '\uD83D'])(
    'rejects the hidden character %j',
    (character) => {
      expect(getFieldError('name', `Heron${character}`)).toMatch(/hidden character/);
    },
  );
});

describe('radio details', () => {
  it('stores a call sign in upper case without spaces', () => {
    expect(parseField('callSign', 'ssab 7')).toBe('SSAB7');
  });

  it('accepts an MMSI typed in groups', () => {
    expect(parseField('mmsi', '002 320 001')).toBe('002320001');
  });

  it('rejects an MMSI of eight digits', () => {
    expect(getFieldError('mmsi', '62212345')).toMatch(/9 digits/);
  });

  it('omits a blank optional field', () => {
    expect(planDraftSchema.parse({ ...SAMPLE_PLAN, mmsi: ' ' })).not.toHaveProperty('mmsi');
  });
});

it('reports an excluded hotline while other fields are unfinished', () => {
  const { error } = planDraftSchema.safeParse(createPlanDraft({ hotlineNumber: '+390642118685' }));

  expect(error.issues.map(({ path }) => path[0])).toContain('hotlineNumber');
});

it('rejects an unknown region', () => {
  expect(getFieldError('regionCode', 'ZZ')).toBe('Choose a region.');
});

it('requires only the names, the region and both numbers', () => {
  const { error } = planDraftSchema.safeParse(createPlanDraft());

  expect(new Set(error.issues.map(({ path }) => path[0]))).toEqual(
    new Set(['name', 'siteOrVessel', 'regionCode', 'localNumber', 'hotlineNumber']),
  );
});
