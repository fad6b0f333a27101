import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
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

function hashFacts(prefix: string, facts: AuditFacts): string {
  return bytesToHex(sha256(utf8ToBytes(prefix + canonicalize(facts))));
}

export function computeAuditHash(
  entry: Pick<
    AuditEntry,
    'prevHash' | 'seq' | 'at' | 'action' | 'outcome' | 'detail'
  >,
): string {
  const { prevHash, seq, at, action, outcome, detail } = entry;
  return hashFacts(`${prevHash}${seq}${at}${action}${outcome}`, detail);
}

/** Binds personal facts to the chain. The hash reveals nothing once `salt` is deleted. */
export function computePersonalHash({ salt, facts }: PersonalRecord): string {
  return hashFacts(salt, facts);
}

/** The hash formula omits these columns, so they are compared with their copies in `detail`. */
const MIRRORED_COLUMNS = ['userId', 'actor', 'agent', 'tool'] as const;

/** Whether `entry` is unmodified and directly follows `previous`. */
export function isValidSuccessor(
  previous: AuditCheckpoint,
  entry: ChainEntry,
): boolean {
  return (
    entry.seq === previous.seq + 1 &&
    entry.prevHash === previous.hash &&
    entry.hash === computeAuditHash(entry) &&
    MIRRORED_COLUMNS.every(
      column => entry[column] === (entry.detail[column] ?? null),
    )
  );
}
