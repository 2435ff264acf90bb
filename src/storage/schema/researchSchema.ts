// Version 1 of the research pack table. It has at most one row; the pack itself is a file.
export const RESEARCH_SCHEMA = `
CREATE TABLE research_pack (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  state TEXT NOT NULL CHECK (state IN ('absent', 'downloading', 'ready', 'failed')),
  failure_reason TEXT,
  version TEXT,
  downloaded_at_ms INTEGER,
  byte_count INTEGER
);`;
