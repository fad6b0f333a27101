import {
  auditEntrySchema,
  auditFilterSchema,
  auditRangeBoundSchema,
  auditVerificationSchema,
  instantSchema,
  pageSchema,
  type AuditEntry,
  type Page,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Api } from '../http/api';
import { counter } from '../http/schemas';
import { parseAuditRow } from './auditRow';
import { selectAuditRows, type AuditQuery } from './queries';
import { verifyChain } from './verifyChain';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

/** Accepts an instant, or a date that stands for `utcTime` on that day. */
function createBoundSchema(utcTime: string): z.ZodType<string, string> {
  return z
    .union(
      [instantSchema, z.iso.date().transform(date => `${date}T${utcTime}Z`)],
      'Use an ISO 8601 date, or a date and time with an offset.',
    )
    .pipe(auditRangeBoundSchema);
}

const auditQuerySchema = auditFilterSchema.extend({
  from: createBoundSchema('00:00:00.000').optional(),
  to: createBoundSchema('23:59:59.999').optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
  cursor: counter.optional(),
  limit: counter.min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

async function loadAuditPage(
  db: Database,
  userId: string,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { limit } = query;
  const rows = await selectAuditRows(db, userId, {
    ...query,
    limit: limit + 1,
  });
  const items = rows
    .slice(0, limit)
    .map(parseAuditRow)
    .map(({ personal, ...entry }) => ({
      ...entry,
      personal: personal?.facts ?? null,
    }));
  const hasNextPage = rows.length > limit;
  return { items, next: hasNextPage ? String(items.at(-1)?.seq) : undefined };
}

export function registerAuditRoutes(api: Api, context: Context): void {
  api.get(
    '/audit',
    {
      schema: {
        querystring: auditQuerySchema,
        response: { 200: pageSchema(auditEntrySchema) },
      },
    },
    ({ caller, query }) => loadAuditPage(context.db, caller.userId, query),
  );

  api.post(
    '/audit/verify',
    { schema: { response: { 200: auditVerificationSchema } } },
    ({ caller }) => verifyChain(context, caller.userId),
  );
}
