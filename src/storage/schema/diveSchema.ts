// Version 1 of the dive tables. A day with no incident_id belongs to the phone owner's log.
export const DIVE_SCHEMA = `
CREATE TABLE dive_days (
  id TEXT PRIMARY KEY,
  incident_id TEXT REFERENCES incidents (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  gf_low INTEGER NOT NULL,
  gf_high INTEGER NOT NULL,
  starts_fresh INTEGER NOT NULL DEFAULT 0,
  note TEXT,
  UNIQUE (incident_id, date),
  CHECK (10 <= gf_low AND gf_low <= gf_high AND gf_high <= 100)
);
CREATE UNIQUE INDEX one_log_day_per_date ON dive_days (date) WHERE incident_id IS NULL;

CREATE TABLE dives (
  id TEXT PRIMARY KEY,
  day_id TEXT NOT NULL REFERENCES dive_days (id) ON DELETE CASCADE,
  revision INTEGER NOT NULL DEFAULT 1,
  start_at TEXT NOT NULL,
  surfaced_at TEXT NOT NULL,
  duration_s INTEGER NOT NULL,
  max_depth_m REAL NOT NULL,
  mode TEXT NOT NULL,
  source TEXT NOT NULL,
  gas_json TEXT NOT NULL,
  thumbnail_path TEXT NOT NULL
);
CREATE INDEX dives_by_day ON dives (day_id, start_at);

CREATE TABLE dive_samples (
  dive_id TEXT PRIMARY KEY REFERENCES dives (id) ON DELETE CASCADE,
  samples_json TEXT NOT NULL
);

CREATE TABLE dive_day_start_states (
  day_id TEXT PRIMARY KEY REFERENCES dive_days (id) ON DELETE CASCADE,
  input_key TEXT NOT NULL,
  state_json TEXT NOT NULL
);

CREATE TABLE dive_results (
  dive_id TEXT PRIMARY KEY REFERENCES dives (id) ON DELETE CASCADE,
  input_key TEXT NOT NULL,
  result_json TEXT NOT NULL
);`;
