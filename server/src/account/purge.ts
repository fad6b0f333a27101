import { eq, lte, sql } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import { PURGE_ACTION } from '../audit/verifyChain';
import { providerRecords, signInCodes } from '../auth/provider/tables';
import type { Context } from '../context';
import {
  createDatabase,
  withMaintenancePool,
  type Database,
} from '../db/database';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import type { PeriodicTask } from '../jobs/periodicTasks';
import { purgedIdentities, users } from './tables';
import { hashIdentity } from './users';

const POLL_INTERVAL_MS = 60_000;

/** The identity provider's tables are keyed by email address, so no cascade reaches them. */
async function deleteSignInRecords(tx: Database, email: string): Promise<void> {
  await tx.delete(signInCodes).where(eq(signInCodes.email, email));
  await tx
    .delete(providerRecords)
    .where(
      sql`strpos(${providerRecords.payload}::text, ${JSON.stringify(email)}) > 0`,
    );
}

/** Deleting the user row cascades to every table except `audit_entries`. */
async function purgeAccount(
  context: Context,
  scope: UserTransaction,
): Promise<void> {
  const { tx, userId } = scope;
  const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
  // Another process may have purged the account while this one waited for the row lock.
  if (!user) {
    return;
  }
  if (user.email) {
    await deleteSignInRecords(tx, user.email);
  }
  await tx
    .insert(purgedIdentities)
    .values({ hash: hashIdentity(context, user) });
  await appendAudit(scope, {
    actor: 'scheduler',
    action: PURGE_ACTION,
    outcome: 'confirmed',
  });
}

export async function purgeDueAccounts(context: Context): Promise<void> {
  const { db, clock, settings, log } = context;
  const dueUsers = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.purgeAt, clock.now()));
  for (const { id } of dueUsers) {
    // A large account's cascade can exceed the main pool's statement timeout.
    await withMaintenancePool(settings.DATABASE_URL, log, pool =>
      inUserTransaction({ db: createDatabase(pool), clock }, id, scope =>
        purgeAccount(context, scope),
      ),
    ).catch(err => log.error({ err, userId: id }, 'An account purge failed'));
  }
}

export function createPurgeTask(context: Context): PeriodicTask {
  return {
    name: 'purge deleted accounts',
    everyMs: POLL_INTERVAL_MS,
    run: () => purgeDueAccounts(context),
  };
}
