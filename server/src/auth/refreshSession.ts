import type { SignOutReason, Tokens } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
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

/**
 * A refresh token stays good until its successor is used, because the reply
 * may have been lost. Using it again cancels that successor, so two holders
 * of one token can't both carry on: one of them replays, and the session ends.
 */
export async function refreshSession(
  context: Context,
  token: string,
): Promise<Tokens> {
  const session = await findSession(context.db, token);
  const result = session
    ? await inUserTransaction(context, session.userId, scope =>
        redeem(context, scope, token),
      )
    : 'expired';
  if (typeof result === 'string') {
    throw signedOut(result);
  }
  return result;
}
