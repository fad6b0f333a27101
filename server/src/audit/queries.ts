import type { AuditFilter } from '@binnacle/protocol';
import { and, asc, desc, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { SELECT_AUDIT_ROWS_SQL, type AuditRow } from './auditRow';
import { auditEntries } from './tables';

export interface AuditQuery extends AuditFilter {
  order: 'asc' | 'desc';
  /** The last `seq` of the previous page. */
  cursor?: number;
  maxSeq?: number;
  limit: number;
}

export async function selectAuditRows(
  db: Database,
  userId: string,
  { agent, tool, outcome, from, to, order, cursor, maxSeq, limit }: AuditQuery,
): Promise<AuditRow[]> {
  const [sortBy, isBeyondCursor] = order === 'asc' ? [asc, gt] : [desc, lt];
  const conditions = and(
    eq(auditEntries.userId, userId),
    cursor === undefined ? undefined : isBeyondCursor(auditEntries.seq, cursor),
    maxSeq === undefined ? undefined : lte(auditEntries.seq, maxSeq),
    agent ? eq(auditEntries.agent, agent) : undefined,
    tool ? eq(auditEntries.tool, tool) : undefined,
    outcome ? eq(auditEntries.outcome, outcome) : undefined,
    from ? gte(auditEntries.at, new Date(from)) : undefined,
    to ? lte(auditEntries.at, new Date(to)) : undefined,
  );
  const { rows } = await db.execute<{ json: AuditRow }>(sql`
    ${sql.raw(SELECT_AUDIT_ROWS_SQL)}
    where ${conditions}
    order by ${sortBy(auditEntries.seq)}
    limit ${limit}`);
  return rows.map(({ json }) => json);
}
