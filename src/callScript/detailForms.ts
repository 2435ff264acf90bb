// The inputs and validation rules of each script value that is typed. A blank input clears it.
import { z } from 'zod';

import {
  convertToMetres,
  DEPTH_UNIT_SYMBOLS,
  type DepthUnit,
  roundDepth,
} from '@/src/dives/depthUnit';
import type { Incident } from '@/src/incident/incident';

import { getVessel } from './buildRadioScript';
import { createDigitsSchema, createNumberSchema, textSchema } from './detailSchemas';
import { changeDetails, changeLastDive, type IncidentChanges } from './incidentChanges';
import type { TypedField } from './scriptLine';

export type DetailTexts = Record<string, string>;

interface DetailInput {
  name: string;
  label: string;
  value: string | number | null | undefined;
  inputMode?: 'tel' | 'numeric' | 'decimal';
  hint?: string;
  unit?: string;
  /** Answers that one tap enters and saves. */
  quickAnswers?: string[];
}

export interface DetailForm {
  title: string;
  inputs: DetailInput[];
  schema: z.ZodType<IncidentChanges, DetailTexts>;
}

const MAX_DEPTH_M = 350;

function createTextForm(
  title: string,
  input: Omit<DetailInput, 'name'>,
  createChanges: (text: string | undefined) => IncidentChanges,
): DetailForm {
  return {
    title,
    inputs: [{ ...input, name: 'text' }],
    schema: z.object({ text: textSchema }).transform(({ text }) => createChanges(text)),
  };
}

function createDiveProfileForm(incident: Incident, depthUnit: DepthUnit): DetailForm {
  const { maxDepthM, durationS } = incident.details.lastDive ?? {};
  return {
    title: 'Their last dive',
    inputs: [
      {
        name: 'depth',
        label: 'Deepest point',
        value: maxDepthM && roundDepth(maxDepthM, depthUnit),
        inputMode: 'decimal',
        unit: DEPTH_UNIT_SYMBOLS[depthUnit],
      },
      {
        name: 'minutes',
        label: 'Time underwater',
        value: durationS && Math.round(durationS / 60),
        inputMode: 'numeric',
        unit: 'min',
      },
    ],
    schema: z
      .object({
        depth: createNumberSchema('number', 1, roundDepth(MAX_DEPTH_M, depthUnit)),
        minutes: createNumberSchema('whole number', 1, 1440),
      })
      .transform(({ depth, minutes }) =>
        changeLastDive(incident, {
          maxDepthM: depth && convertToMetres(depth, depthUnit),
          durationS: minutes && minutes * 60,
        }),
      ),
  };
}

function createCallerForm(incident: Incident): DetailForm {
  const { callbackNumber, callerName } = incident.details;
  return {
    title: 'Who is calling?',
    inputs: [
      {
        name: 'callbackNumber',
        label: 'Your phone number',
        value: callbackNumber,
        inputMode: 'tel',
        hint: 'Include the country code.',
      },
      { name: 'callerName', label: 'Your name', value: callerName },
    ],
    schema: z
      .object({
        callbackNumber: createDigitsSchema(/^(\D*\d){5}/, 'Enter the whole phone number.'),
        callerName: textSchema,
      })
      .transform((values) => changeDetails(incident, values)),
  };
}

function createVesselForm(incident: Incident): DetailForm {
  const { name, callSign, mmsi } = getVessel(incident);
  return {
    title: 'Which boat?',
    inputs: [
      { name: 'name', label: 'Boat name', value: name },
      {
        name: 'callSign',
        label: 'Call sign',
        value: callSign,
        hint: 'Leave it blank if you do not know.',
      },
      { name: 'mmsi', label: 'MMSI', value: mmsi, inputMode: 'numeric' },
    ],
    schema: z
      .object({
        name: textSchema,
        callSign: textSchema,
        mmsi: createDigitsSchema(/^(\d[ -]?){9}$/, 'An MMSI has 9 digits.'),
      })
      .transform((vessel) => changeDetails(incident, { vessel })),
  };
}

const FORM_FACTORIES: Record<TypedField, (incident: Incident, depthUnit: DepthUnit) => DetailForm> =
  {
    caller: createCallerForm,
    diveProfile: createDiveProfileForm,
    vessel: createVesselForm,
    age: (incident) => ({
      title: 'How old are they?',
      inputs: [
        {
          name: 'ageYears',
          label: 'Age',
          value: incident.details.ageYears,
          inputMode: 'numeric',
          unit: 'years',
          hint: 'Enter 0 for a baby.',
        },
      ],
      schema: z
        .object({ ageYears: createNumberSchema('whole number', 0, 120) })
        .transform((values) => changeDetails(incident, values)),
    }),
    peopleOnBoard: (incident) => ({
      title: 'How many on board?',
      inputs: [
        {
          name: 'peopleOnBoardCount',
          label: 'People on board',
          value: incident.details.peopleOnBoardCount,
          inputMode: 'numeric',
          hint: 'Count yourself and the casualty.',
        },
      ],
      schema: z
        .object({ peopleOnBoardCount: createNumberSchema('whole number', 1, 9999) })
        .transform((values) => changeDetails(incident, values)),
    }),
    allergies: (incident) =>
      createTextForm(
        'Any allergies?',
        {
          label: 'Allergies',
          value: incident.details.allergies,
          quickAnswers: ['None', 'Not known'],
        },
        (allergies) => changeDetails(incident, { allergies }),
      ),
    medicalHistory: (incident) =>
      createTextForm(
        'Any medical history?',
        {
          label: 'Conditions and medicines',
          value: incident.details.medicalHistory,
          hint: incident.diverInvolved ? 'Include any earlier decompression illness.' : undefined,
          quickAnswers: ['None', 'Not known'],
        },
        (medicalHistory) => changeDetails(incident, { medicalHistory }),
      ),
    diveProblems: (incident) =>
      createTextForm(
        'Did anything go wrong?',
        {
          label: 'What happened',
          value: incident.details.diveProblems,
          quickAnswers: ['None', 'Fast ascent', 'Missed stop', 'Ran out of gas', 'Not known'],
        },
        (diveProblems) => changeDetails(incident, { diveProblems }),
      ),
    gas: (incident) =>
      createTextForm(
        'What were they breathing?',
        {
          label: 'Gas',
          value: incident.details.lastDive?.gasName,
          quickAnswers: ['Air', 'Nitrox 32', 'Nitrox 36', 'Not known'],
        },
        (gasName) => changeLastDive(incident, { gasName }),
      ),
    locationText: (incident) =>
      createTextForm(
        'Where are you?',
        {
          label: 'Describe where you are',
          value: incident.locationText,
          hint: 'A dive site, beach or harbour, or the position on the boat’s plotter.',
        },
        (text) => ({ locationText: text ?? null }),
      ),
  };

export function createDetailForm(
  field: TypedField,
  incident: Incident,
  depthUnit: DepthUnit,
): DetailForm {
  return FORM_FACTORIES[field](incident, depthUnit);
}
