// The script at index N upgrades the schema from user_version N to N + 1.
// A released script never changes: append a new one.
import { DIVE_SCHEMA } from './schema/diveSchema';
import { INCIDENT_SCHEMA } from './schema/incidentSchema';
import { PLAN_SCHEMA } from './schema/planSchema';
import { RESEARCH_SCHEMA } from './schema/researchSchema';
import { SETTINGS_SCHEMA } from './schema/settingsSchema';

export const MIGRATIONS: string[] = [
  [SETTINGS_SCHEMA, INCIDENT_SCHEMA, PLAN_SCHEMA, DIVE_SCHEMA, RESEARCH_SCHEMA].join('\n'),
];
