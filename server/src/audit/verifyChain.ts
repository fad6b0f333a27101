import { Readable } from 'node:stream';
import { GENESIS_CHECKPOINT, type AuditVerification } from '@binnacle/protocol';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { parseAuditRow, type AuditRow } from './auditRow';
import { findChainHead } from './chainHead';
import { selectAuditRows } from './queries';
import type { AuditBatch } from './verifyAuditBatch';

export const BATCH_SIZE = 500;
const CONCURRENT_BATCHES = 3;
const BATCH_TIMEOUT_MS = 10_000;

/** The last entry of a purged account. It accounts for the missing personal records. */
export const PURGE_ACTION = 'account.purge';

export async function isAccountPurged(
  db: Database,
  userId: string,
): Promise<boolean> {
  const head = await findChainHead(db, userId);
  return head?.action === PURGE_ACTION;
}

/** Always yields 0: every account starts with a sign-in, so a log without entry 1 is broken. */
function* iterateCursors(headSeq: number): Generator<number> {
  for (let cursor = 0; cursor < Math.max(headSeq, 1); cursor += BATCH_SIZE) {
    yield cursor;
  }
}

/** Yields the chain in order, with `CONCURRENT_BATCHES` queries in flight. */
async function* readBatches(
  db: Database,
  userId: string,
): AsyncGenerator<AuditBatch> {
  const head = await findChainHead(db, userId);
  const isPurged = await isAccountPurged(db, userId);
  const cursors = Readable.from(iterateCursors(head?.seq ?? 0));
  const results: AsyncIterable<AuditRow[]> = cursors.map(
    (cursor: number) =>
      selectAuditRows(db, userId, {
        order: 'asc',
        // The first batch has no lower bound, to include a forged entry with seq < 1.
        cursor: cursor === 0 ? undefined : cursor,
        // With only a limit, stale statistics make PostgreSQL sort the whole tail for each batch.
        maxSeq: cursor + BATCH_SIZE,
        limit: BATCH_SIZE,
      }),
    { concurrency: CONCURRENT_BATCHES },
  );
  let checkpoint = GENESIS_CHECKPOINT;
  for await (const rows of results) {
    yield { checkpoint, rows, isPurged };
    const lastRow = rows.at(-1);
    checkpoint = lastRow ? parseAuditRow(lastRow) : checkpoint;
  }
}

/**
 * Recomputes the user's chain in batches, so memory use is independent of its length.
 * Child processes hash them in parallel, which keeps the event loop free for other requests.
 */
export async function verifyChain(
  { db, isolation }: Context,
  userId: string,
): Promise<AuditVerification> {
  const batches = Readable.from(readBatches(db, userId));
  const results: AsyncIterable<AuditVerification> = batches.map(
    (batch: AuditBatch) =>
      isolation.run('verifyAuditBatch', batch, {
        timeoutMs: BATCH_TIMEOUT_MS,
        lane: 'quick',
      }),
    { concurrency: CONCURRENT_BATCHES },
  );
  for await (const result of results) {
    if (!result.intact) {
      return result;
    }
  }
  return { intact: true };
}
