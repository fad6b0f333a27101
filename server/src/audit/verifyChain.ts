import {
  computePersonalHash,
  GENESIS_CHECKPOINT,
  isValidSuccessor,
  type AuditVerification,
} from '@binnacle/protocol';
import type { Database } from '../db/database';
import { findChainHead, listAuditRecords, type AuditRecord } from './queries';
import { computeSha256Hex } from './sha256';

const BATCH_SIZE = 1000;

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

/** Recomputes the user's chain in batches, so memory use is independent of its length. */
export async function verifyChain(
  db: Database,
  userId: string,
): Promise<AuditVerification> {
  const head = await findChainHead(db, userId);
  const isPurged = head?.action === PURGE_ACTION;
  let previous = GENESIS_CHECKPOINT;
  while (head && previous.seq < head.seq) {
    const batch = await listAuditRecords(db, userId, {
      order: 'asc',
      // The first batch has no lower bound, to include a forged entry with seq < 1.
      cursor: previous === GENESIS_CHECKPOINT ? undefined : previous.seq,
      // With only a limit, stale statistics make PostgreSQL sort the whole tail for each batch.
      maxSeq: previous.seq + BATCH_SIZE,
      limit: BATCH_SIZE,
    });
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
