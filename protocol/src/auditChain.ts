import { stringify as canonicalize } from 'safe-stable-stringify';
import type { AuditEntry, AuditFacts } from './audit';

export type ChainEntry = Omit<AuditEntry, 'personal'>;

/** Identifies an entry and, through the chain, every entry before it. */
export type AuditCheckpoint = Pick<AuditEntry, 'seq' | 'hash'>;

/** The predecessor of entry 1. */
export const GENESIS_CHECKPOINT: AuditCheckpoint = {
  seq: 0,
  hash: '0'.repeat(64),
};

export interface PersonalRecord {
  salt: string;
  facts: AuditFacts;
}

/** Supplied by the caller: Node.js has a native SHA-256, and Hermes has none. */
export type Sha256Hex = (text: string) => string;

export function computeAuditHash(
  entry: Pick<
    AuditEntry,
    'prevHash' | 'seq' | 'at' | 'action' | 'outcome' | 'detail'
  >,
  sha256: Sha256Hex,
): string {
  const { prevHash, seq, at, action, outcome, detail } = entry;
  return sha256(prevHash + seq + at + action + outcome + canonicalize(detail));
}

/** Binds personal facts to the chain. The hash reveals nothing once `salt` is deleted. */
export function computePersonalHash(
  { salt, facts }: PersonalRecord,
  sha256: Sha256Hex,
): string {
  return sha256(salt + canonicalize(facts));
}

/** The hash formula omits these columns, so they are compared with their copies in `detail`. */
const MIRRORED_COLUMNS = ['userId', 'actor', 'agent', 'tool'] as const;

/** Whether `entry` is unmodified and directly follows `previous`. */
export function isValidSuccessor(
  previous: AuditCheckpoint,
  entry: ChainEntry,
  sha256: Sha256Hex,
): boolean {
  return (
    entry.seq === previous.seq + 1 &&
    entry.prevHash === previous.hash &&
    entry.hash === computeAuditHash(entry, sha256) &&
    MIRRORED_COLUMNS.every(
      column => entry[column] === (entry.detail[column] ?? null),
    )
  );
}
