// Reads and writes the one row that describes the research pack.
import type { PackFailureReason } from '@/src/research/packFailure';
import type { SqlConnection } from '@/src/services/DatabaseDriver';

/** The last three fields describe the installed pack, which stays while an update runs or fails. */
export interface PackRecord {
  state: 'absent' | 'downloading' | 'ready' | 'failed';
  failureReason: PackFailureReason | null;
  version: string | null;
  downloadedAtMs: number | null;
  byteCount: number | null;
}

export const ABSENT_PACK_RECORD: PackRecord = {
  state: 'absent',
  failureReason: null,
  version: null,
  downloadedAtMs: null,
  byteCount: null,
};

export async function readPackRecord(connection: SqlConnection): Promise<PackRecord> {
  const [record] = await connection.execute<PackRecord>(
    `SELECT state, failure_reason AS failureReason, version,
       downloaded_at_ms AS downloadedAtMs, byte_count AS byteCount
     FROM research_pack`,
  );
  return record ?? ABSENT_PACK_RECORD;
}

export async function writePackRecord(
  connection: SqlConnection,
  record: PackRecord,
): Promise<void> {
  await connection.execute(
    `INSERT OR REPLACE INTO research_pack
       (id, state, failure_reason, version, downloaded_at_ms, byte_count)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [record.state, record.failureReason, record.version, record.downloadedAtMs, record.byteCount],
  );
}
