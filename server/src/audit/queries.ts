import type {
  AuditEntry,
  AuditFilter,
  ChainEntry,
  PersonalRecord,
} from '@binnacle/protocol';
import { and, asc, desc, eq, gt, gte, lt, lte } from 'drizzle-orm';
import type { Database } from '../db/database';
import { auditEntries, auditPersonal } from './tables';

export interface AuditRecord {
  entry: ChainEntry;
  personal: PersonalRecord | null;
}

export interface AuditQuery extends AuditFilter {
  order: 'asc' | 'desc';
  /** The last `seq` of the previous page. */
  cursor?: number;
  limit: number;
}

export async function findChainHead(
  db: Database,
  userId: string,
): Promise<Pick<AuditEntry, 'seq' | 'hash' | 'action'> | undefined> {
  const { seq, hash, action } = auditEntries;
  const [head] = await db
    .select({ seq, hash, action })
    .from(auditEntries)
    .where(eq(auditEntries.userId, userId))
    .orderBy(desc(seq))
    .limit(1);
  return head;
}

export async function listAuditRecords(
  db: Database,
  userId: string,
  { agent, tool, outcome, from, to, order, cursor, limit }: AuditQuery,
): Promise<AuditRecord[]> {
  const [sortBy, isPast] = order === 'asc' ? [asc, gt] : [desc, lt];
  const rows = await db
    .select({
      entry: auditEntries,
      personal: { salt: auditPersonal.salt, facts: auditPersonal.facts },
    })
    .from(auditEntries)
    .leftJoin(
      auditPersonal,
      and(
        eq(auditPersonal.userId, userId),
        eq(auditPersonal.seq, auditEntries.seq),
        // Without this bound, a merge join rescans the table from seq 1 for every page.
        cursor === undefined ? undefined : isPast(auditPersonal.seq, cursor),
      ),
    )
    .where(
      and(
        eq(auditEntries.userId, userId),
        cursor === undefined ? undefined : isPast(auditEntries.seq, cursor),
        agent ? eq(auditEntries.agent, agent) : undefined,
        tool ? eq(auditEntries.tool, tool) : undefined,
        outcome ? eq(auditEntries.outcome, outcome) : undefined,
        from ? gte(auditEntries.at, new Date(from)) : undefined,
        to ? lte(auditEntries.at, new Date(to)) : undefined,
      ),
    )
    .orderBy(sortBy(auditEntries.seq))
    .limit(limit);
  return rows.map(({ entry, personal }) => ({
    entry: { ...entry, at: entry.at.toJSON() },
    personal,
  }));
}
