import type {
  DevicePlatform,
  RefreshRequest,
  SignOutReason,
  Tokens,
} from '@binnacle/protocol';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import { markChanged } from '../sync/markChanged';
import { signedOut } from './authenticate';
import { isAdmitted } from './identity';
import { addSeconds, LIFETIME } from './limits';
import { endSessions, findSession, issueTokens } from './sessions';
import { deriveSecret, sha256 } from './signing';
import { devices, sessions, type Session } from './tables';

/** Derived, so that racing tabs can be given the same token although only its hash is stored. */
function successorOf(context: Context, token: string, issuedAt: Date): string {
  return deriveSecret(context, 'refreshToken', token, issuedAt.toISOString());
}

async function rotate(
  context: Context,
  { tx, now }: UserTransaction,
  session: Session,
  token: string,
): Promise<string> {
  const repeated = successorOf(context, token, session.refreshedAt);
  if (
    sha256(repeated) === session.currentTokenHash &&
    now < addSeconds(session.refreshedAt, LIFETIME.refreshRace)
  ) {
    return repeated;
  }
  const successor = successorOf(context, token, now);
  const idleEnd = addSeconds(now, LIFETIME.idleSession);
  const finalEnd = addSeconds(session.createdAt, LIFETIME.session);
  await tx
    .update(sessions)
    .set({
      previousTokenHash: sha256(token),
      currentTokenHash: sha256(successor),
      refreshedAt: now,
      expiresAt: idleEnd < finalEnd ? idleEnd : finalEnd,
    })
    .where(eq(sessions.id, session.id));
  await tx
    .update(devices)
    .set({ lastSeenAt: now })
    .where(eq(devices.id, session.deviceId));
  return successor;
}

/** A refusal is returned, not thrown, so that ending the session commits. */
async function redeem(
  context: Context,
  scope: UserTransaction,
  token: string,
): Promise<Tokens | SignOutReason> {
  const session = await findSession(scope.tx, token);
  if (!session || session.endReason || session.expiresAt <= scope.now) {
    return session?.endReason ?? 'expired';
  }
  // "Expired" rather than "revoked", so that the rightful device keeps its unsent writing.
  const ending = { reason: 'expired', deviceId: session.deviceId } as const;
  if (
    ![session.currentTokenHash, session.previousTokenHash].includes(
      sha256(token),
    )
  ) {
    await endSessions(scope, { ...ending, cause: 'token_replayed' });
    return ending.reason;
  }
  if (session.admittedEmail && !isAdmitted(context, session.admittedEmail)) {
    await endSessions(scope, { ...ending, cause: 'address_removed' });
    return ending.reason;
  }
  const successor = await rotate(context, scope, session, token);
  return issueTokens(context, scope, session, successor);
}

async function updateDevicePlatform(
  scope: UserTransaction,
  deviceId: string,
  platform: DevicePlatform,
): Promise<void> {
  const { rowCount } = await scope.tx
    .update(devices)
    .set({ platform })
    .where(and(eq(devices.id, deviceId), ne(devices.platform, platform)));
  if (rowCount) {
    await markChanged(scope, 'account', scope.userId);
  }
}

/**
 * `refreshToken` stays valid until its successor is used, because the response
 * may have been lost. Reusing it invalidates that successor, so if two clients
 * share a token, one of them is detected as a replay and the session ends.
 */
export async function refreshSession(
  context: Context,
  { refreshToken, platform }: RefreshRequest,
): Promise<Tokens> {
  const session = await findSession(context.db, refreshToken);
  if (!session) {
    throw signedOut('expired');
  }
  const result = await inUserTransaction(
    context,
    session.userId,
    async scope => {
      const tokensOrReason = await redeem(context, scope, refreshToken);
      if (platform && typeof tokensOrReason !== 'string') {
        await updateDevicePlatform(scope, session.deviceId, platform);
      }
      return tokensOrReason;
    },
  );
  if (typeof result === 'string') {
    throw signedOut(result);
  }
  return result;
}
