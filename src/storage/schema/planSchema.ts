// Version 1 of the plan table. Phone numbers are TEXT, so that "000" keeps its zeros.
export const PLAN_SCHEMA = `
CREATE TABLE action_plans (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  site_or_vessel TEXT NOT NULL,
  region_code TEXT NOT NULL,
  local_number TEXT NOT NULL,
  hotline_number TEXT NOT NULL,
  nearest_chamber TEXT NOT NULL,
  oxygen_location TEXT NOT NULL,
  kit_location TEXT NOT NULL,
  evac_route TEXT NOT NULL,
  radio_channel TEXT,
  call_sign TEXT,
  mmsi TEXT,
  aed_location TEXT,
  updated_at TEXT NOT NULL
);`;
