import { randomBytes, randomUUID } from 'node:crypto';
import type { DevicePlatform, Tokens } from '@binnacle/protocol';
import { and, eq } from 'drizzle-orm';
import { users } from '../account/tables';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import type { Identity } from './identity';
import { addSeconds, LIFETIME } from './limits';
import { endSessions, issueTokens } from './sessions';
import { sha256 } from './signing';
import { devices, sessions } from './tables';

export interface Arrival {
  identity: Identity;
  platform: DevicePlatform;
  deviceId?: string;
  admittedEmail?: string;
}

async function saveUser(
  { db, clock }: Context,
  identity: Identity,
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ ...identity, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: [users.oidcIssuer, users.oidcSubject],
      set: { displayName: identity.displayName, email: identity.email },
    })
    .returning({ id: users.id });
  if (!user) {
    throw new Error('The upsert returned no user');
  }
  return user.id;
}

async function linkDevice(
  scope: UserTransaction,
  { platform, deviceId }: Arrival,
): Promise<string> {
  const { tx, userId, now } = scope;
  if (deviceId) {
    const known = await tx
      .update(devices)
      .set({ platform, lastSeenAt: now })
      .where(and(eq(devices.id, deviceId), eq(devices.userId, userId)))
      .returning({ id: devices.id });
    if (known.length > 0) {
      await endSessions(scope, { reason: 'expired', deviceId });
      return deviceId;
    }
  }
  const id = randomUUID();
  await tx.insert(devices).values({ id, userId, platform, lastSeenAt: now });
  return id;
}

/** Signs in someone whose identity has been proved. Their first sign-in creates the account. */
export async function startSession(
  context: Context,
  arrival: Arrival,
): Promise<Tokens> {
  const userId = await saveUser(context, arrival.identity);
  return inUserTransaction(context, userId, async scope => {
    const refreshToken = randomBytes(32).toString('base64url');
    const session = {
      id: randomUUID(),
      userId,
      deviceId: await linkDevice(scope, arrival),
      createdAt: scope.now,
      refreshedAt: scope.now,
      expiresAt: addSeconds(scope.now, LIFETIME.idleSession),
      currentTokenHash: sha256(refreshToken),
      admittedEmail: arrival.admittedEmail,
    };
    await scope.tx.insert(sessions).values(session);
    await appendAudit(scope, {
      actor: 'user',
      action: 'session.start',
      outcome: 'allowed',
      detail: { deviceId: session.deviceId, platform: arrival.platform },
    });
    return issueTokens(context, scope, session, refreshToken);
  });
}
