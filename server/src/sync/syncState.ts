import { eq, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../db/database';
import { notFound } from '../problem';

interface SyncState {
  latestCursor: number;
  /** The table's OID, which changes when a dump is restored. */
  epoch: string;
}

export async function loadSyncState(
  db: Database,
  userId: string,
): Promise<SyncState> {
  const [state] = await db
    .select({
      latestCursor: users.syncCursor,
      epoch: sql<string>`tableoid::text`,
    })
    .from(users)
    .where(eq(users.id, userId));
  if (!state) {
    throw notFound('account');
  }
  return state;
}
