import { randomBytes, randomUUID } from 'node:crypto';
import type { DevicePlatform, Tokens } from '@binnacle/protocol';
import { and, eq } from 'drizzle-orm';
import { upsertUser } from '../account/users';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import { markChanged } from '../sync/markChanged';
import type { Identity } from './identity';
import { addSeconds, LIFETIME } from './limits';
import { endSessions, issueTokens } from './sessions';
import { sha256 } from './signing';
import { devices, sessions } from './tables';

interface SessionRequest {
  identity: Identity;
  platform: DevicePlatform;
  deviceId?: string;
  admittedEmail?: string;
}

async function linkDevice(
  scope: UserTransaction,
  { platform, deviceId }: SessionRequest,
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

/** Starts a session for an authenticated `request.identity`. The first session creates the account. */
export async function startSession(
  context: Context,
  request: SessionRequest,
): Promise<Tokens> {
  const userId = await upsertUser(context, request.identity);
  return inUserTransaction(context, userId, async scope => {
    const refreshToken = randomBytes(32).toString('base64url');
    const session = {
      id: randomUUID(),
      userId,
      deviceId: await linkDevice(scope, request),
      createdAt: scope.now,
      refreshedAt: scope.now,
      expiresAt: addSeconds(scope.now, LIFETIME.idleSession),
      currentTokenHash: sha256(refreshToken),
      admittedEmail: request.admittedEmail,
    };
    await scope.tx.insert(sessions).values(session);
    await appendAudit(scope, {
      actor: 'user',
      action: 'session.start',
      outcome: 'allowed',
      detail: { deviceId: session.deviceId, platform: request.platform },
    });
    await markChanged(scope, 'account', userId);
    return issueTokens(context, scope, session, refreshToken);
  });
}
