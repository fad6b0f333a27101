import {
  syncPageSchema,
  type SyncKind,
  type SyncPage,
} from '@binnacle/protocol';
import { and, eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { counter } from '../http/schemas';
import { collections } from './collections';
import { loadSyncState } from './syncState';
import { syncChanges } from './tables';

const MAX_PAGE_ROWS = 500;
/** Characters of JSON, so that a page of long journal entries loads on a slow link. */
const MAX_PAGE_LENGTH = 500_000;
const SYNC_KINDS = Object.keys(collections) as SyncKind[];

const syncQuery = z.object({
  since: counter.default(0),
  epoch: z.string().optional(),
});

/** `item` is undefined for a deletion. */
type Change = typeof syncChanges.$inferSelect & { item: unknown };

async function loadChanges(
  context: Context,
  userId: string,
  since: number,
): Promise<Change[]> {
  const rows = await context.db
    .select()
    .from(syncChanges)
    .where(and(eq(syncChanges.userId, userId), gt(syncChanges.cursor, since)))
    .orderBy(syncChanges.cursor)
    .limit(MAX_PAGE_ROWS);
  const itemsByKind = new Map<SyncKind, Map<string, unknown>>();
  for (const kind of new Set(rows.map(row => row.kind))) {
    const keys = rows.filter(row => row.kind === kind).map(row => row.key);
    itemsByKind.set(kind, await collections[kind](context, userId, keys));
  }
  return rows.map(row => ({
    ...row,
    item: itemsByKind.get(row.kind)?.get(row.key),
  }));
}

function truncateToPageLength(changes: Change[]): Change[] {
  const included: Change[] = [];
  let length = 0;
  for (const change of changes) {
    included.push(change);
    length += JSON.stringify(change.item ?? null).length;
    if (length > MAX_PAGE_LENGTH) {
      break;
    }
  }
  return included;
}

async function loadSyncPage(
  context: Context,
  userId: string,
  query: z.infer<typeof syncQuery>,
): Promise<SyncPage> {
  const { latestCursor, epoch } = await loadSyncState(context.db, userId);
  // After a restore, new writes can overtake a device's cursor, so the epoch is compared too.
  const reset = query.since > latestCursor || (query.epoch ?? epoch) !== epoch;
  const since = reset ? 0 : query.since;

  const loaded = await loadChanges(context, userId, since);
  const changes = truncateToPageLength(loaded);
  const changesByKind = SYNC_KINDS.map(kind => {
    const ofKind = changes.filter(change => change.kind === kind);
    const changed = ofKind.flatMap(({ item }) => item ?? []);
    const deleted = ofKind.filter(({ item }) => !item).map(({ key }) => key);
    return [kind, { changed, deleted }];
  });
  return {
    ...Object.fromEntries(changesByKind),
    cursor: changes.at(-1)?.cursor ?? since,
    more: loaded.length === MAX_PAGE_ROWS || changes.length < loaded.length,
    epoch,
    reset,
  };
}

export function registerSyncRoutes(api: Api, context: Context): void {
  const schema = {
    querystring: syncQuery,
    response: { 200: syncPageSchema },
  };
  api.get('/sync', { schema }, ({ caller, query }) =>
    loadSyncPage(context, caller.userId, query),
  );
}
