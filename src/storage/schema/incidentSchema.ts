// Version 1 of the incident tables.
export const INCIDENT_SCHEMA = `
CREATE TABLE incidents (
  id TEXT PRIMARY KEY,
  started_at_ms INTEGER NOT NULL,
  started_utc_offset_minutes INTEGER NOT NULL,
  closed_at_ms INTEGER,
  closed_utc_offset_minutes INTEGER,
  continued_at_ms INTEGER,
  status TEXT GENERATED ALWAYS AS (iif(closed_at_ms IS NULL, 'open', 'closed')),
  diver_involved INTEGER,
  casualty_label TEXT,
  location_text TEXT,
  plan_json TEXT NOT NULL,
  details_json TEXT NOT NULL
);
CREATE UNIQUE INDEX one_open_incident ON incidents (status) WHERE status = 'open';

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  incident_id TEXT NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
  sequence INTEGER NOT NULL,
  at_ms INTEGER NOT NULL,
  utc_offset_minutes INTEGER NOT NULL,
  kind TEXT NOT NULL,
  ref_id TEXT,
  text TEXT NOT NULL,
  UNIQUE (incident_id, sequence)
);
CREATE TRIGGER reject_event_of_closed_incident BEFORE INSERT ON events
WHEN (SELECT status FROM incidents WHERE id = NEW.incident_id) = 'closed'
BEGIN
  SELECT RAISE(ABORT, 'incident_id refers to a closed incident');
END;

CREATE TABLE neuro_results (
  event_id TEXT PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
  step_key TEXT NOT NULL,
  result TEXT NOT NULL CHECK (result IN ('normal', 'abnormal', 'not_done')),
  note TEXT
);`;
