// The rules of the form that enters or edits a dive. Its schema outputs the finished Dive.
import * as z from 'zod';

import { createNumberField } from './createNumberField';
import {
  convertFromMetres,
  convertToMetres,
  DEPTH_UNIT_SYMBOLS,
  type DepthUnit,
} from './depthUnit';
import { AIR, type Dive, type GasMix } from './dive';
import { calculateMinTravelTimeS, createManualDive } from './manualDive';

const MIN_DEPTH_M = 1;
const MAX_DEPTH_M = 150;
const MAX_DURATION_MIN = 600;

export interface DiveFormValues {
  startAt: string;
  profile: { depth: string; minutes: string };
  gas: { kind: 'air' | 'nitrox' | 'trimix'; oxygen: string; helium: string };
}

const startAtSchema = z.string().min(1, 'Choose when the dive started.');

const gasSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('air'), oxygen: z.string(), helium: z.string() }),
    z.object({
      kind: z.literal('nitrox'),
      oxygen: createPercentField(21, 100),
      helium: z.string(),
    }),
    z
      .object({
        kind: z.literal('trimix'),
        oxygen: createPercentField(5, 99),
        helium: createPercentField(1, 95),
      })
      .refine(({ oxygen, helium }) => oxygen + helium <= 100, {
        path: ['helium'],
        error: 'Oxygen and helium add up to more than 100%.',
      }),
  ])
  .transform((gas): GasMix => {
    if (gas.kind === 'air') return AIR;
    return { o2: gas.oxygen / 100, he: gas.kind === 'trimix' ? gas.helium / 100 : 0 };
  });

/** A recorded profile is never edited; its clock and its single open-circuit gas can be wrong. */
export function listEditableParts(dive: Dive | undefined): { profile: boolean; gas: boolean } {
  if (!dive) return { profile: true, gas: true };
  const hasFormGas = dive.gas.length === 1 && (dive.gas[0].o2 >= AIR.o2 || dive.gas[0].he > 0);
  return { profile: dive.source === 'manual', gas: dive.mode === 'open_circuit' && hasFormGas };
}

/** `originalDive` is undefined for a new dive. */
export function createDiveFormSchema(
  unit: DepthUnit,
  originalDive?: Dive,
): z.ZodType<Dive, DiveFormValues> {
  const editableParts = listEditableParts(originalDive);
  if (originalDive && !editableParts.profile) {
    const unchangedGasSchema = z.any().transform(() => originalDive.gas);
    return z
      .object({
        startAt: startAtSchema,
        profile: z.any(),
        gas: editableParts.gas ? gasSchema.transform((mix) => [mix]) : unchangedGasSchema,
      })
      .transform(({ startAt, gas }) => ({ ...originalDive, startAt, gas }));
  }
  return z
    .object({ startAt: startAtSchema, profile: createProfileSchema(unit), gas: gasSchema })
    .transform(({ startAt, profile, gas }) => createManualDive({ startAt, gas, ...profile }));
}

export function createDiveFormValues(unit: DepthUnit, dive?: Dive): DiveFormValues {
  return {
    startAt: dive?.startAt ?? '',
    profile: {
      depth: dive ? formatFieldNumber(convertFromMetres(dive.maxDepthM, unit)) : '',
      minutes: dive ? formatFieldNumber(dive.durationS / 60) : '',
    },
    gas: createGasValues(dive?.gas[0] ?? AIR),
  };
}

function createProfileSchema(
  unit: DepthUnit,
): z.ZodType<Pick<Dive, 'maxDepthM' | 'durationS'>, DiveFormValues['profile']> {
  const [minDepth, maxDepth] = [MIN_DEPTH_M, MAX_DEPTH_M].map((depthM) =>
    Number(formatFieldNumber(convertFromMetres(depthM, unit))),
  );
  const depthRange = `${Math.ceil(minDepth)} to ${Math.floor(maxDepth)} ${DEPTH_UNIT_SYMBOLS[unit]}`;
  return z
    .object({
      depth: createNumberField(minDepth, maxDepth, `Enter a depth from ${depthRange}.`),
      minutes: createNumberField(
        1,
        MAX_DURATION_MIN,
        `Enter a time from 1 to ${MAX_DURATION_MIN} minutes.`,
      ),
    })
    .transform(({ depth, minutes }) => ({
      maxDepthM: convertToMetres(depth, unit),
      durationS: Math.round(minutes * 60),
    }))
    .superRefine(({ maxDepthM, durationS }, context) => {
      const minTravelTimeS = calculateMinTravelTimeS(maxDepthM);
      if (durationS >= minTravelTimeS) return;
      context.addIssue({
        code: 'custom',
        path: ['minutes'],
        message: `That is too short for a dive this deep. Going down and up takes ${Math.ceil(minTravelTimeS / 60)} minutes.`,
      });
    });
}

function createPercentField(minimum: number, maximum: number): z.ZodType<number, string> {
  return createNumberField(minimum, maximum, `Enter a percentage from ${minimum} to ${maximum}.`);
}

function createGasValues({ o2, he }: GasMix): DiveFormValues['gas'] {
  const oxygen = formatFieldNumber(o2 * 100);
  if (he > 0) return { kind: 'trimix', oxygen, helium: formatFieldNumber(he * 100) };
  if (o2 <= AIR.o2) return { kind: 'air', oxygen: '', helium: '' };
  return { kind: 'nitrox', oxygen, helium: '' };
}

function formatFieldNumber(value: number): string {
  return String(Number(value.toFixed(2)));
}
