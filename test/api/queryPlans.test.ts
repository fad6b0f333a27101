import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { loadConversation } from '../../server/src/conversations/conversations';
import { signIn } from '../apiClient';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();

/** Gives `userId` 2,000 conversations, and 2,000 other users one each. */
function seedSkewedConversations(userId: string) {
  return server.database.query(`
    insert into users (oidc_issuer, oidc_subject, display_name, created_at)
      select 'seed', number, 'Other', now() from generate_series(1, 2000) number;
    insert into conversations (id, user_id, title, named, scope, updated_at)
      select gen_random_uuid(), id, 'Seed', true, 'general', now()
      from users, generate_series(1, case when id = '${userId}' then 2000 else 1 end);
    analyze conversations`);
}

async function countReadRows(tx) {
  const { rows } = await tx.execute(sql`
    select seq_tup_read + idx_tup_fetch as count
    from pg_stat_xact_user_tables where relname = 'conversations'`);
  return Number(rows[0].count);
}

test('the generic plan for one conversation reads one row', async () => {
  const user = await signIn(server);
  const { id } = await user.post('/conversations', {});
  await seedSkewedConversations(user.userId);

  const rowCount = await server.context.db.transaction(async tx => {
    await tx.execute(sql`set local plan_cache_mode = force_generic_plan`);
    const countBefore = await countReadRows(tx);
    await loadConversation(tx, user.userId, id);
    return (await countReadRows(tx)) - countBefore;
  });
  expect(rowCount).toBe(1);
});
