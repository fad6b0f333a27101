import type { SignOutReason, Tokens } from '@binnacle/protocol';
import { and, eq, isNull } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { UserTransaction } from '../db/userTransaction';
import { LIFETIME } from './limits';
import { sha256, signClaims } from './signing';
import { refreshTokens, sessions, type Session } from './tables';

interface Ending {
  reason: SignOutReason;
  /** Without it, every device of the user is signed out. */
  deviceId?: string;
  /** Why the server, rather than the user, ended it. */
  cause?: 'token_replayed' | 'address_removed';
}

export async function endSessions(
  scope: UserTransaction,
  ending: Ending,
): Promise<void> {
  const { reason, deviceId, cause } = ending;
  const ended = await scope.tx
    .update(sessions)
    .set({ endReason: reason, admittedEmail: null })
    .where(
      and(
        eq(sessions.userId, scope.userId),
        deviceId === undefined ? undefined : eq(sessions.deviceId, deviceId),
        isNull(sessions.endReason),
      ),
    )
    .returning({ id: sessions.id });
  if (ended.length === 0) {
    return;
  }
  scope.frames.push({ type: 'signed_out', reason, deviceId });
  await appendAudit(scope, {
    actor: 'user',
    action: 'session.end',
    outcome: cause ? 'denied' : 'allowed',
    detail: { ...ending },
  });
}

/** The session that a refresh token was issued for, even if the token is spent. */
export async function findSession(
  db: Database,
  refreshToken: string,
): Promise<Session | undefined> {
  const [row] = await db
    .select({ session: sessions })
    .from(refreshTokens)
    .innerJoin(sessions, eq(sessions.id, refreshTokens.sessionId))
    .where(eq(refreshTokens.hash, sha256(refreshToken)));
  return row?.session;
}

export async function issueTokens(
  context: Context,
  { tx, userId, now }: UserTransaction,
  { id, deviceId }: Pick<Session, 'id' | 'deviceId'>,
  refreshToken: string,
): Promise<Tokens> {
  await tx
    .insert(refreshTokens)
    .values({ hash: sha256(refreshToken), sessionId: id, issuedAt: now })
    .onConflictDoNothing();
  return {
    accessToken: await signClaims(context, 'accessToken', { sid: id }),
    refreshToken,
    expiresIn: LIFETIME.accessToken,
    userId,
    deviceId,
  };
}
