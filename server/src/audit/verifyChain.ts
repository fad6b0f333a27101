import { Readable } from 'node:stream';
import {
  computePersonalHash,
  GENESIS_CHECKPOINT,
  isValidSuccessor,
  type AuditVerification,
} from '@binnacle/protocol';
import type { Database } from '../db/database';
import { findChainHead } from './chainHead';
import { listAuditRecords, type AuditRecord } from './queries';
import { computeSha256Hex } from './sha256';

const BATCH_SIZE = 1000;
const CONCURRENT_BATCHES = 3;

/** The last entry of a purged account. It accounts for the missing personal records. */
export const PURGE_ACTION = 'account.purge';

export async function isAccountPurged(
  db: Database,
  userId: string,
): Promise<boolean> {
  const head = await findChainHead(db, userId);
  return head?.action === PURGE_ACTION;
}

function isPersonalRecordValid(
  { detail, personal }: AuditRecord,
  isPurged: boolean,
): boolean {
  const expectedHash = detail.personalHash;
  return personal
    ? computePersonalHash(personal, computeSha256Hex) === expectedHash
    : expectedHash === undefined || isPurged;
}

function* iterateCursors(headSeq: number): Generator<number> {
  for (let cursor = 0; cursor < headSeq; cursor += BATCH_SIZE) {
    yield cursor;
  }
}

/** Yields the chain in order. PostgreSQL reads the next batches while the caller hashes one. */
function readBatches(
  db: Database,
  userId: string,
  headSeq: number,
): AsyncIterable<AuditRecord[]> {
  return Readable.from(iterateCursors(headSeq)).map(
    (cursor: number) =>
      listAuditRecords(db, userId, {
        order: 'asc',
        // The first batch has no lower bound, to include a forged entry with seq < 1.
        cursor: cursor === 0 ? undefined : cursor,
        // With only a limit, stale statistics make PostgreSQL sort the whole tail for each batch.
        maxSeq: cursor + BATCH_SIZE,
        limit: BATCH_SIZE,
      }),
    { concurrency: CONCURRENT_BATCHES },
  );
}

/** Recomputes the user's chain in batches, so memory use is independent of its length. */
export async function verifyChain(
  db: Database,
  userId: string,
): Promise<AuditVerification> {
  const head = await findChainHead(db, userId);
  const isPurged = head?.action === PURGE_ACTION;
  let previous = GENESIS_CHECKPOINT;
  for await (const batch of readBatches(db, userId, head?.seq ?? 0)) {
    if (batch.length === 0) {
      return { intact: false, brokenAt: previous.seq + 1 };
    }
    for (const record of batch) {
      if (
        !isValidSuccessor(previous, record, computeSha256Hex) ||
        !isPersonalRecordValid(record, isPurged)
      ) {
        return { intact: false, brokenAt: previous.seq + 1 };
      }
      previous = record;
    }
  }
  return { intact: true };
}
