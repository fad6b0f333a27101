import type { SyncKind } from '@binnacle/protocol';
import { sql } from 'drizzle-orm';
import { users } from '../account/tables';
import type { UserTransaction } from '../db/userTransaction';
import { syncChanges } from './tables';

/** Tells the user's devices that an object was created, changed or deleted. */
export async function markChanged(
  { tx, userId, frames }: UserTransaction,
  kind: SyncKind,
  key: string,
): Promise<void> {
  await tx.execute(sql`
    with next as (
      update ${users} set sync_cursor = sync_cursor + 1
      where id = ${userId} returning id, sync_cursor
    )
    insert into ${syncChanges} (user_id, kind, key, cursor)
    select id, ${kind}, ${key}, sync_cursor from next
    on conflict (user_id, kind, key) do update set cursor = excluded.cursor`);
  if (!frames.some(({ type }) => type === 'changed')) {
    frames.push({ type: 'changed' });
  }
}
