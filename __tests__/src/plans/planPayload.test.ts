import { crc32, deflateRawSync } from 'node:zlib';

import { toBase32 } from '@exodus/bytes/base32.js';
import fc from 'fast-check';

import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { listRegions } from '@/src/emergencyNumbers/regions';
import { MAX_TEXT_LENGTHS } from '@/src/plans/planForm';
import { decodePlanPayload, encodePlanPayload, PlanPayloadError } from '@/src/plans/planPayload';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const UNICODE_LINE_SEPARATOR = /[\u2028\u2029]/;

// In the order that docs/action-plans.md gives for version 1.
const VERSION_1_FIELDS = {
  name: 'House reef',
  siteOrVessel: 'Jetty',
  regionCode: 'AU',
  localNumber: '000',
  hotlineNumber: '1800088200',
  nearestChamber: 'City hospital',
  oxygenLocation: 'Shop',
  kitLocation: 'Van',
  evacRoute: 'Car park',
  radioChannel: '72',
  callSign: 'VZN2',
  mmsi: '503123456',
  aedLocation: 'Kiosk',
  updatedAt: '2027-01-09T08:00:00.000Z',
};

/** Follows the documented format with Node's zlib, and validates nothing. */
function createRawPayload(json) {
  const bytes = deflateRawSync(json);
  const checksum = crc32(bytes).toString(16).toUpperCase().padStart(8, '0');
  return `TOPSIDE:1:${checksum}:${toBase32(Uint8Array.from(bytes), { padding: false })}`;
}

function createUnvalidatedPayload(overrides) {
  return createRawPayload(JSON.stringify(Object.values({ ...VERSION_1_FIELDS, ...overrides })));
}

function expectRejection(text, reason) {
  expect(() => decodePlanPayload(text)).toThrow(expect.objectContaining({ reason }));
}

function createTextArbitrary(maxLength) {
  return fc
    .string({ unit: 'grapheme-composite', minLength: 1, maxLength: maxLength / 2, size: 'max' })
    .map((text) => text.trim())
    .filter((text) => text !== '' && !UNICODE_LINE_SEPARATOR.test(text));
}

const phoneNumberArbitrary = fc.stringMatching(/^(\d{2,15}|\+\d{5,15})$/);
const planArbitrary = fc.record(
  {
    ...Object.fromEntries(
      Object.entries(MAX_TEXT_LENGTHS).map(([name, limit]) => [name, createTextArbitrary(limit)]),
    ),
    regionCode: fc.constantFrom(...listRegions().map(({ regionCode }) => regionCode)),
    localNumber: phoneNumberArbitrary,
    hotlineNumber: phoneNumberArbitrary,
    callSign: fc.stringMatching(/^[A-Z0-9]{1,10}$/),
    mmsi: fc.stringMatching(/^\d{9}$/),
    updatedAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
  },
  { requiredKeys: Object.keys(VERSION_1_FIELDS).slice(0, 9) },
);

describe('encodePlanPayload', () => {
  it('round-trips any valid plan', () => {
    const property = fc.property(planArbitrary, (plan) => {
      expect(decodePlanPayload(encodePlanPayload(plan))).toEqual(plan);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('uses only characters of the QR alphanumeric mode', () => {
    expect(encodePlanPayload({ ...SAMPLE_PLAN, name: '青の洞窟' })).toMatch(/^[A-Z0-9:]+$/);
  });

  it('leaves out the id', () => {
    const payload = encodePlanPayload({ ...SAMPLE_PLAN, id: 'plan-1' });

    expect(decodePlanPayload(payload)).toStrictEqual(SAMPLE_PLAN);
  });

  it('throws for an invalid plan', () => {
    expect(() => encodePlanPayload({ ...SAMPLE_PLAN, localNumber: '*#06#' })).toThrow(
      /localNumber/,
    );
  });
});

describe('decodePlanPayload', () => {
  it('reads the documented version 1 format', () => {
    expect(decodePlanPayload(createUnvalidatedPayload({}))).toEqual(VERSION_1_FIELDS);
  });

  it.each(['', 'https://example.com', 'tel:112', '{"v":1}', 'TOPSIDE:0:AA'])(
    'reports %j as not a sheet',
    (text) => expectRejection(text, 'not_a_sheet'),
  );

  it('reports a newer version without reading its body', () => {
    expectRejection('TOPSIDE:2:any future format', 'newer_version');
  });

  it.each(['*21*123#', '112,1', '112;1', 'https://example.com', '112\n', '11\u00002', '1 12', 112])(
    'rejects the number %j',
    (localNumber) => expectRejection(createUnvalidatedPayload({ localNumber }), 'invalid_content'),
  );

  it.each([
    ['an over-length field', { name: 'x'.repeat(41) }],
    ['a control character', { kitLocation: 'Van\u0007' }],
    ['a direction override', { nearestChamber: '\u202E0123' }],
    ['an unknown region', { regionCode: 'ZZ' }],
    ['an invalid revision time', { updatedAt: 'yesterday' }],
    ['an extra value', { isActive: 'true' }],
  ])('rejects %s', (_description, overrides) => {
    expectRejection(createUnvalidatedPayload(overrides), 'invalid_content');
  });

  it('rejects a valid plan padded into a compression bomb', () => {
    const json = ' '.repeat(1_000_000) + JSON.stringify(Object.values(VERSION_1_FIELDS));

    expectRejection(createRawPayload(json), 'invalid_content');
  });

  it('rejects a payload with any one character of its body changed', () => {
    const payload = encodePlanPayload(SAMPLE_PLAN);

    for (let index = 'TOPSIDE:1:'.length; index < payload.length; index += 1) {
      const character = payload[index] === 'A' ? 'B' : 'A';
      expectRejection(
        payload.slice(0, index) + character + payload.slice(index + 1),
        'invalid_content',
      );
    }
  });

  it('throws only PlanPayloadError for arbitrary content', () => {
    const property = fc.property(fc.oneof(fc.json(), fc.string()), (content) => {
      expect(() => decodePlanPayload(createRawPayload(content))).toThrow(PlanPayloadError);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
