import type { AuditEntry } from '@binnacle/protocol';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { auditEntries } from './tables';

const { seq, hash, action } = auditEntries;

const selectLastEntry = prepareQuery(
  (db, { userId }: Placeholders<{ userId: string }>) =>
    db
      .select({ seq, hash, action })
      .from(auditEntries)
      .where(eq(auditEntries.userId, userId))
      .orderBy(desc(seq))
      .limit(1),
);

export async function findChainHead(
  db: Database,
  userId: string,
): Promise<Pick<AuditEntry, 'seq' | 'hash' | 'action'> | undefined> {
  const [head] = await selectLastEntry(db, { userId });
  return head;
}
