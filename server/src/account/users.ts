import type { User } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Identity } from '../auth/identity';
import { deriveSecret } from '../auth/signing';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { notFound } from '../problem';
import { markChanged } from '../sync/markChanged';
import { purgedIdentities, users } from './tables';

export async function loadUser(db: Database, userId: string): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw notFound('account');
  }
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    purgeAt: user.purgeAt?.toISOString(),
  };
}

export function hashIdentity(context: Context, identity: Identity): string {
  const { oidcIssuer, oidcSubject } = identity;
  return deriveSecret(context, 'purgedIdentity', oidcIssuer, oidcSubject);
}

/** Returns the user id. An account that replaces a purged one starts with status `done`. */
export function upsertUser(
  context: Context,
  identity: Identity,
): Promise<string> {
  return context.db.transaction(async tx => {
    const { rowCount: purgedCount } = await tx
      .delete(purgedIdentities)
      .where(eq(purgedIdentities.hash, hashIdentity(context, identity)));
    const [user] = await tx
      .insert(users)
      .values({
        ...identity,
        createdAt: context.clock.now(),
        deletionStatus: purgedCount ? 'done' : 'none',
      })
      .onConflictDoUpdate({
        target: [users.oidcIssuer, users.oidcSubject],
        set: { displayName: identity.displayName, email: identity.email },
      })
      .returning({ id: users.id });
    if (!user) {
      throw new Error('The upsert on users returned no row');
    }
    return user.id;
  });
}

export async function updateUser(
  scope: UserTransaction,
  fields: Partial<typeof users.$inferInsert>,
): Promise<User> {
  const { tx, userId } = scope;
  await tx.update(users).set(fields).where(eq(users.id, userId));
  await markChanged(scope, 'account', userId);
  return loadUser(tx, userId);
}

export async function setMemoryEnabled(
  scope: UserTransaction,
  memoryEnabled: boolean,
): Promise<User> {
  await appendAudit(scope, {
    actor: 'user',
    action: 'memory.toggle',
    outcome: memoryEnabled ? 'allowed' : 'denied',
  });
  return updateUser(scope, { memoryEnabled });
}
