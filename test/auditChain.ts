import {
  computeAuditHash,
  GENESIS_CHECKPOINT,
  type AuditEntry,
  type AuditFacts,
} from '@binnacle/protocol';
import { computeSha256Hex } from '../server/src/audit/sha256';

const DEFAULT_USER_ID = '3f2b8c1e-5d4a-4b6f-9c7e-1a2b3c4d5e6f';

/** Builds a valid chain with one entry per element of `details`, following `start`. */
export function buildAuditChain(
  details: AuditFacts[],
  { userId = DEFAULT_USER_ID, start = GENESIS_CHECKPOINT } = {},
) {
  const chain: AuditEntry[] = [];
  for (const detail of details) {
    const previous = chain.at(-1) ?? start;
    const entry = {
      seq: previous.seq + 1,
      userId,
      at: '2027-01-07T10:00:00.000Z',
      actor: 'user',
      agent: null,
      tool: null,
      action: 'run.stop',
      outcome: 'confirmed',
      detail: { ...detail, userId, actor: 'user', agent: null, tool: null },
      personal: null,
      prevHash: previous.hash,
    } as const;
    chain.push({ ...entry, hash: computeAuditHash(entry, computeSha256Hex) });
  }
  return chain;
}
