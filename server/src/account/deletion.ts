import { DAY_MS, PURGE_DELAY_DAYS, type User } from '@binnacle/protocol';
import { and, eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import { isAccountPurged } from '../audit/verifyChain';
import { endSessions } from '../auth/sessions';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { stopRuns } from '../runs/endRun';
import { users } from './tables';
import { loadUser, updateUser } from './users';

const PURGE_DELAY_MS = PURGE_DELAY_DAYS * DAY_MS;

export async function requestDeletion(
  scope: UserTransaction,
  deviceId: string,
): Promise<User> {
  await appendAudit(scope, {
    actor: 'user',
    action: 'deletion.request',
    outcome: 'confirmed',
    detail: { deviceId },
  });
  await endSessions(scope, { reason: 'deleted' });
  await stopRuns(scope);
  return updateUser(scope, {
    deletionStatus: 'requested',
    purgeAt: new Date(scope.now.getTime() + PURGE_DELAY_MS),
  });
}

/** Clears the `done` status once the user has seen it. */
export async function acknowledgeDeletion(
  scope: UserTransaction,
): Promise<User> {
  const user = await loadUser(scope.tx, scope.userId);
  return user.deletionStatus === 'done'
    ? updateUser(scope, { deletionStatus: 'none' })
    : user;
}

/** Whether the account is purged or awaits its purge. */
export async function isAccountDeleted(
  db: Database,
  userId: string,
): Promise<boolean> {
  const pendingCount = await db.$count(
    users,
    and(eq(users.id, userId), eq(users.deletionStatus, 'requested')),
  );
  return pendingCount > 0 || isAccountPurged(db, userId);
}
