import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './common';
import { agentSchema } from './permissions';

const outcomeSchema = z.enum([
  'allowed',
  'denied',
  'confirmed',
  'rejected',
  'error',
]);

const factsSchema = z.record(z.string(), z.unknown());
export type AuditFacts = z.infer<typeof factsSchema>;

export const auditEntrySchema = z.object({
  seq: z.int(),
  userId: idSchema,
  at: instantSchema,
  actor: z.enum(['user', 'agent', 'scheduler']),
  agent: agentSchema.nullable(),
  tool: z.string().nullable(),
  action: z.string(),
  outcome: outcomeSchema,
  detail: factsSchema,
  /** Queries, paths and names. They are kept apart so that they can be deleted. */
  personal: factsSchema.nullable(),
  prevHash: z.string(),
  hash: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditFilterSchema = z
  .object({
    agent: agentSchema,
    tool: textSchema(64),
    outcome: outcomeSchema,
    from: instantSchema,
    to: instantSchema,
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const FIRST_PREV_HASH = '0'.repeat(64);

function hashOf(prefix: string, facts: AuditFacts): string {
  return bytesToHex(sha256(utf8ToBytes(prefix + canonicalize(facts))));
}

export function auditHash(
  entry: Pick<
    AuditEntry,
    'prevHash' | 'seq' | 'at' | 'action' | 'outcome' | 'detail'
  >,
): string {
  const { prevHash, seq, at, action, outcome, detail } = entry;
  return hashOf(`${prevHash}${seq}${at}${action}${outcome}`, detail);
}

/** Binds personal facts to the chain. Once the salt is deleted, it reveals nothing. */
export function personalHash(salt: string, personal: AuditFacts): string {
  return hashOf(salt, personal);
}
