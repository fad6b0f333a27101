import { syncPageSchema, type SyncPage } from '@binnacle/protocol';
import { and, eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { counter } from '../http/schemas';
import { collections } from './collections';
import { syncChanges } from './tables';

const PAGE_SIZE = 500;

async function changesSince(
  context: Context,
  userId: string,
  since: number,
): Promise<SyncPage> {
  const rows = await context.db
    .select()
    .from(syncChanges)
    .where(and(eq(syncChanges.userId, userId), gt(syncChanges.cursor, since)))
    .orderBy(syncChanges.cursor)
    .limit(PAGE_SIZE);

  const kinds = Object.entries(collections).map(async ([kind, load]) => {
    const keys = rows.filter(row => row.kind === kind).map(row => row.key);
    const found =
      keys.length > 0 ? await load(context, userId, keys) : new Map();
    const changed = keys.flatMap(key => found.get(key) ?? []);
    return [kind, { changed, deleted: keys.filter(key => !found.has(key)) }];
  });
  return {
    ...Object.fromEntries(await Promise.all(kinds)),
    cursor: rows.at(-1)?.cursor ?? since,
    more: rows.length === PAGE_SIZE,
  };
}

export function syncRoutes(api: Api, context: Context): void {
  const schema = {
    querystring: z.object({ since: counter.default(0) }),
    response: { 200: syncPageSchema },
  };
  api.get('/sync', { schema }, ({ caller, query }) =>
    changesSince(context, caller.userId, query.since),
  );
}
