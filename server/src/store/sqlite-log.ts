import { appendFileSync, statSync } from 'node:fs';
import type Sqlite from 'better-sqlite3';

/** A little more than the thousand pages after which SQLite starts its log again from the top. */
const LOG_BYTES = 4_500_000;
const PIECE_BYTES = 65_536;

/** Fails at once, where SQLite would wait for another connection. */
function withoutWaiting(handle: Sqlite.Database, work: () => boolean): boolean {
  const timeout = handle.pragma('busy_timeout', { simple: true });
  handle.pragma('busy_timeout = 0');
  try {
    return work();
  } catch {
    return false;
  } finally {
    handle.pragma(`busy_timeout = ${timeout}`);
  }
}

/**
 * Pads the write-ahead log with zeros, which SQLite ignores. A commit that must lengthen the file takes nearly twice
 * as long to flush. The write lock keeps every other process from appending meanwhile.
 */
export function reserveLog(handle: Sqlite.Database): boolean {
  if (handle.memory || handle.inTransaction) return false;
  const log = `${handle.name}-wal`;
  const pad = handle.transaction(() => {
    const piece = Buffer.alloc(PIECE_BYTES);
    for (let size = statSync(log).size; size < LOG_BYTES; size += PIECE_BYTES) appendFileSync(log, piece);
    appendFileSync(log, '', { flush: true });
    return true;
  });
  return withoutWaiting(handle, () => pad.immediate());
}

/** Empties the write-ahead log, which holds earlier versions of pages. Fails while something else reads it. */
export function emptyLog(handle: Sqlite.Database): boolean {
  return withoutWaiting(handle, () => handle.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0);
}
