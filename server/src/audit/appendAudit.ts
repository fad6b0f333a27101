import { randomBytes } from 'node:crypto';
import {
  computeAuditHash,
  computePersonalHash,
  GENESIS_CHECKPOINT,
  type Agent,
  type AuditEntry,
  type AuditFacts,
} from '@binnacle/protocol';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { storable } from '../db/storable';
import type { UserTransaction } from '../db/userTransaction';
import { findChainHead } from './chainHead';
import { computeSha256Hex } from './sha256';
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

const insertEntry = prepareQuery(
  (db, entry: Placeholders<typeof auditEntries.$inferInsert>) =>
    db.insert(auditEntries).values(entry),
);

const insertPersonalRecord = prepareQuery(
  (db, record: Placeholders<typeof auditPersonal.$inferInsert>) =>
    db.insert(auditPersonal).values(record),
);

/** Returns `facts` as PostgreSQL will return them, because that form is hashed. */
function normalizeFacts(facts: AuditFacts): AuditFacts {
  return JSON.parse(JSON.stringify(facts), (_key, value) =>
    typeof value === 'string' ? storable(value) : value,
  );
}

export async function appendAudit(
  { tx, userId, now }: UserTransaction,
  { actor, agent, tool, action, outcome, ...facts }: AuditedAction,
): Promise<void> {
  const head = await findChainHead(tx, userId);
  const { seq: prevSeq, hash: prevHash } = head ?? GENESIS_CHECKPOINT;
  const seq = prevSeq + 1;

  // The hash formula omits these four columns, so `detail` repeats them.
  const attribution = { userId, actor, agent, tool };
  const personal = facts.personal && {
    salt: randomBytes(16).toString('hex'),
    facts: normalizeFacts(facts.personal),
  };
  const detail = normalizeFacts({
    ...facts.detail,
    ...attribution,
    personalHash: personal && computePersonalHash(personal, computeSha256Hex),
  });

  const entry = { seq, action, outcome, detail, prevHash };
  const hash = computeAuditHash(
    { ...entry, at: now.toISOString() },
    computeSha256Hex,
  );
  await insertEntry(tx, { ...attribution, ...entry, at: now, hash });
  if (personal) {
    await insertPersonalRecord(tx, { userId, seq, ...personal });
  }
}
