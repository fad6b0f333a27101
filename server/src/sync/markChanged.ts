import type { SyncKind } from '@binnacle/protocol';
import { eq, sql } from 'drizzle-orm';
import { users } from '../account/tables';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { syncChanges } from './tables';

type SyncChange = Omit<typeof syncChanges.$inferSelect, 'cursor'>;

const upsertChange = prepareQuery((db, change: Placeholders<SyncChange>) => {
  const incremented = db.$with('incremented').as(
    db
      .update(users)
      .set({ syncCursor: sql`${users.syncCursor} + 1` })
      .where(eq(users.id, change.userId))
      .returning({ cursor: users.syncCursor }),
  );
  return db
    .with(incremented)
    .insert(syncChanges)
    .values({ ...change, cursor: sql`(select * from ${incremented})` })
    .onConflictDoUpdate({
      target: [syncChanges.userId, syncChanges.kind, syncChanges.key],
      set: { cursor: sql`excluded.cursor` },
    });
});

/** Tells the user's devices that an object was created, changed or deleted. */
export async function markChanged(
  { tx, userId, frames }: UserTransaction,
  kind: SyncKind,
  key: string,
): Promise<void> {
  await upsertChange(tx, { userId, kind, key });
  if (!frames.some(({ type }) => type === 'changed')) {
    frames.push({ type: 'changed' });
  }
}
