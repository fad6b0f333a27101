import { randomBytes } from 'node:crypto';
import {
  auditHash,
  FIRST_PREV_HASH,
  personalHash,
  type Agent,
  type AuditEntry,
  type AuditFacts,
} from '@binnacle/protocol';
import { desc, eq } from 'drizzle-orm';
import { storable } from '../db/storable';
import type { UserTransaction } from '../db/userTransaction';
import { auditEntries, auditPersonal } from './tables';

export interface AuditedAction extends Pick<
  AuditEntry,
  'actor' | 'action' | 'outcome'
> {
  agent?: Agent;
  tool?: string;
  /** Kept for ever, so ids and fixed words only. */
  detail?: AuditFacts;
  /** Queries, paths and names, which are deleted with the account. */
  personal?: AuditFacts;
}

/** The facts as they will read back, which is what must be hashed. */
function asStored(facts: AuditFacts): AuditFacts {
  return JSON.parse(JSON.stringify(facts), (_key, value) =>
    typeof value === 'string' ? storable(value) : value,
  );
}

export async function appendAudit(
  { tx, userId, now }: UserTransaction,
  { actor, agent, tool, action, outcome, ...facts }: AuditedAction,
): Promise<void> {
  const [last] = await tx
    .select({ seq: auditEntries.seq, hash: auditEntries.hash })
    .from(auditEntries)
    .where(eq(auditEntries.userId, userId))
    .orderBy(desc(auditEntries.seq))
    .limit(1);
  const seq = (last?.seq ?? 0) + 1;
  const prevHash = last?.hash ?? FIRST_PREV_HASH;

  // The hash formula leaves these four out, so they are repeated in the detail.
  const who = { userId, actor, agent, tool };
  const detail = asStored({ ...facts.detail, ...who });
  if (facts.personal) {
    const salt = randomBytes(16).toString('hex');
    const personal = asStored(facts.personal);
    detail.personalHash = personalHash(salt, personal);
    await tx
      .insert(auditPersonal)
      .values({ userId, seq, salt, facts: personal });
  }

  const entry = { seq, action, outcome, detail, prevHash };
  const hash = auditHash({ ...entry, at: now.toISOString() });
  await tx.insert(auditEntries).values({ ...who, ...entry, at: now, hash });
}
