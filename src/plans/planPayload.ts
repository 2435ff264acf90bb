// Encodes a plan as the text of a sheet's QR code, and decodes it. Format: docs/action-plans.md.
import { fromBase32, toBase32 } from '@exodus/bytes/base32.js';
import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { deflateSync, inflateSync } from 'fflate';
import * as z from 'zod';

import type { SheetPlan } from './actionPlan';
import { normalizePlanDraft } from './normalizePlanDraft';
import { createPlanDraft } from './planForm';
import { planFieldsSchema } from './planSchema';

const PAYLOAD_VERSION = 1;
const HEADER_PATTERN = /^TOPSIDE:([1-9]\d*):/;
const BODY_PATTERN = /^([0-9A-F]{8}):([A-Z2-7]{1,4096})$/;
// Twice the largest valid plan. Output is cut here, so a compression bomb fails to parse.
const MAX_JSON_BYTE_COUNT = 4096;

// Printed sheets depend on this order. A change needs a new PAYLOAD_VERSION.
const PAYLOAD_KEYS = [
  'name',
  'siteOrVessel',
  'regionCode',
  'localNumber',
  'hotlineNumber',
  'nearestChamber',
  'oxygenLocation',
  'kitLocation',
  'evacRoute',
  'radioChannel',
  'callSign',
  'mmsi',
  'aedLocation',
  'updatedAt',
] as const;

const valuesSchema = z.array(z.string()).length(PAYLOAD_KEYS.length);
const updatedAtSchema = z.iso.datetime({ offset: true, local: true }).optional();

export type PlanPayloadErrorReason = 'not_a_sheet' | 'newer_version' | 'invalid_content';

export class PlanPayloadError extends Error {
  constructor(
    readonly reason: PlanPayloadErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'PlanPayloadError';
  }
}

function calculateChecksum(bytes: Uint8Array): string {
  return crc32(bytes).toString(16).toUpperCase().padStart(8, '0');
}

/** Accepts numbers as typed. Throws a `ZodError` for an invalid plan. */
export function encodePlanPayload(plan: SheetPlan): string {
  const validPlan: SheetPlan = {
    ...planFieldsSchema.parse(normalizePlanDraft(createPlanDraft(plan))),
    updatedAt: updatedAtSchema.parse(plan.updatedAt),
  };
  const json = JSON.stringify(PAYLOAD_KEYS.map((key) => validPlan[key] ?? ''));
  const bytes = deflateSync(utf8fromString(json));
  const base32Text = toBase32(bytes, { padding: false });
  return `TOPSIDE:${PAYLOAD_VERSION}:${calculateChecksum(bytes)}:${base32Text}`;
}

function decodeBody(body: string): SheetPlan {
  const match = BODY_PATTERN.exec(body);
  if (!match) throw new Error(`body of length=${body.length} is not <checksum>:<base32>`);
  const [, checksum, base32Text] = match;
  const bytes = fromBase32(base32Text);
  if (calculateChecksum(bytes) !== checksum) {
    throw new Error(`checksum=${checksum} does not match the data`);
  }

  const json = utf8toString(inflateSync(bytes, { out: new Uint8Array(MAX_JSON_BYTE_COUNT) }));
  const values = valuesSchema.parse(JSON.parse(json));
  const { updatedAt, ...fields } = Object.fromEntries(
    PAYLOAD_KEYS.map((key, index) => [key, values[index]]),
  );
  return {
    ...planFieldsSchema.parse(fields),
    ...(updatedAt && { updatedAt: updatedAtSchema.parse(updatedAt) }),
  };
}

/** `text` is untrusted. Throws only `PlanPayloadError`. */
export function decodePlanPayload(text: string): SheetPlan {
  const header = HEADER_PATTERN.exec(text);
  if (!header) throw new PlanPayloadError('not_a_sheet', 'text has no TOPSIDE:<version>: header');
  const version = Number(header[1]);
  if (version > PAYLOAD_VERSION) {
    throw new PlanPayloadError(
      'newer_version',
      `version=${version} is newer than PAYLOAD_VERSION=${PAYLOAD_VERSION}; update the app`,
    );
  }
  try {
    return decodeBody(text.slice(header[0].length));
  } catch (error) {
    throw new PlanPayloadError('invalid_content', `payload body is invalid: ${error}`);
  }
}
