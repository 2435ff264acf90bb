// A fictional boat's plan, for the scanner stand-in and the tests.
import type { PlanFields } from '@/src/plans/actionPlan';

export const SAMPLE_PLAN: PlanFields = {
  name: 'North reefs day boat',
  siteOrVessel: 'MV Blue Heron',
  regionCode: 'EG',
  localNumber: '123',
  hotlineNumber: '+390642115685',
  oxygenLocation: 'Green case under the port bench',
  kitLocation: 'Wheelhouse, shelf above the radio',
  aedLocation: 'Saloon wall, by the stairs',
  nearestChamber: 'Harbour Road Hyperbaric Unit, 15 minutes by road from the marina',
  evacRoute: 'Run to the marina fuel dock, about 50 minutes.\nThe ambulance meets us at gate 2.',
  callSign: 'SSAB7',
  mmsi: '622123456',
  radioChannel: '72',
};
