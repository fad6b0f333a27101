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
  const isPurged = await isAccountPurged(db, userId);
  let previous = GENESIS_CHECKPOINT;
  for (;;) {
    const batch = await listAuditRecords(db, userId, {
      order: 'asc',
      // The first batch has no lower bound, to include a forged entry with seq < 1.
      cursor: previous === GENESIS_CHECKPOINT ? undefined : previous.seq,
      limit: BATCH_SIZE,
    });
    for (const record of batch) {
      if (
        !isValidSuccessor(previous, record, computeSha256Hex) ||
        !isPersonalRecordValid(record, isPurged)
      ) {
        return { intact: false, brokenAt: previous.seq + 1 };
      }
      previous = record;
    }
    if (batch.length < BATCH_SIZE) {
      return { intact: true };
    }
  }
}
