import type {
  AuditEntry,
  AuditFilter,
  ChainEntry,
  PersonalRecord,
} from '@binnacle/protocol';
import { and, asc, desc, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { auditEntries, auditPersonal } from './tables';

export type AuditRecord = ChainEntry & { personal: PersonalRecord | null };

export interface AuditQuery extends AuditFilter {
  order: 'asc' | 'desc';
  /** The last `seq` of the previous page. */
  cursor?: number;
  maxSeq?: number;
  limit: number;
}

export async function listAuditRecords(
  db: Database,
  userId: string,
  { agent, tool, outcome, from, to, order, cursor, maxSeq, limit }: AuditQuery,
): Promise<AuditRecord[]> {
  const [sortBy, isPast] = order === 'asc' ? [asc, gt] : [desc, lt];
  const conditions = and(
    eq(auditEntries.userId, userId),
    cursor === undefined ? undefined : isPast(auditEntries.seq, cursor),
    maxSeq === undefined ? undefined : lte(auditEntries.seq, maxSeq),
    agent ? eq(auditEntries.agent, agent) : undefined,
    tool ? eq(auditEntries.tool, tool) : undefined,
    outcome ? eq(auditEntries.outcome, outcome) : undefined,
    from ? gte(auditEntries.at, new Date(from)) : undefined,
    to ? lte(auditEntries.at, new Date(to)) : undefined,
  );
  // Raw SQL, because the query builder's row mapping costs more than hashing the row.
  const { rows } = await db.execute<AuditRecord>(sql`
    select seq, user_id as "userId", actor, agent, tool, action, outcome, detail,
      prev_hash as "prevHash", hash,
      to_char(at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as at,
      (
        select json_build_object('salt', salt, 'facts', facts) from ${auditPersonal}
        where user_id = ${userId} and seq = ${auditEntries.seq}
      ) as personal
    from ${auditEntries}
    where ${conditions}
    order by ${sortBy(auditEntries.seq)}
    limit ${limit}`);
  return rows;
}
