import {
  auditEntrySchema,
  auditFilterSchema,
  pageSchema,
  type AuditEntry,
  type AuditFilter,
  type Page,
} from '@binnacle/protocol';
import { and, eq, getTableColumns, gt, gte, lte } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Api } from '../http/api';
import { counter } from '../http/schemas';
import { auditEntries as entries, auditPersonal as personal } from './tables';

const PAGE_SIZE = 100;

async function listEntries(
  db: Database,
  userId: string,
  { agent, tool, outcome, from, to, cursor }: AuditFilter & { cursor: number },
): Promise<Page<AuditEntry>> {
  const rows = await db
    .select({ ...getTableColumns(entries), personal: personal.facts })
    .from(entries)
    .leftJoin(
      personal,
      and(eq(personal.userId, entries.userId), eq(personal.seq, entries.seq)),
    )
    .where(
      and(
        eq(entries.userId, userId),
        gt(entries.seq, cursor),
        agent ? eq(entries.agent, agent) : undefined,
        tool ? eq(entries.tool, tool) : undefined,
        outcome ? eq(entries.outcome, outcome) : undefined,
        from ? gte(entries.at, new Date(from)) : undefined,
        to ? lte(entries.at, new Date(to)) : undefined,
      ),
    )
    .orderBy(entries.seq)
    .limit(PAGE_SIZE + 1);
  const items = rows
    .slice(0, PAGE_SIZE)
    .map(row => ({ ...row, at: row.at.toISOString() }));
  const more = rows.length > PAGE_SIZE;
  return { items, next: more ? String(items.at(-1)?.seq) : undefined };
}

export function auditRoutes(api: Api, { db }: Context): void {
  const schema = {
    querystring: auditFilterSchema.extend({ cursor: counter.default(0) }),
    response: { 200: pageSchema(auditEntrySchema) },
  };
  api.get('/audit', { schema }, ({ caller, query }) =>
    listEntries(db, caller.userId, query),
  );
}
