import type { AuditCheckpoint, AuditVerification } from '@binnacle/protocol';
// The package's index would make a new child process build every zod schema first.
import {
  computePersonalHash,
  isValidSuccessor,
} from '@binnacle/protocol/src/auditChain';
import { parseAuditRow, type AuditRecord, type AuditRow } from './auditRow';
import { computeSha256Hex } from './sha256';

export interface AuditBatch {
  /** The entry that `rows` must continue from. */
  checkpoint: AuditCheckpoint;
  /** Empty only if entries are missing. */
  rows: AuditRow[];
  isPurged: boolean;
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

export function verifyAuditBatch({
  checkpoint,
  rows,
  isPurged,
}: AuditBatch): AuditVerification {
  if (rows.length === 0) {
    return { intact: false, brokenAt: checkpoint.seq + 1 };
  }
  let previous = checkpoint;
  for (const row of rows) {
    const record = parseAuditRow(row);
    if (
      !isValidSuccessor(previous, record, computeSha256Hex) ||
      !isPersonalRecordValid(record, isPurged)
    ) {
      return { intact: false, brokenAt: previous.seq + 1 };
    }
    previous = record;
  }
  return { intact: true };
}
