import { SIGN_OUT_MESSAGES, type SignOutReason } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Caller } from '../http/api';
import { Problem } from '../problem';
import { readClaims } from './signing';
import { sessions } from './tables';

export function signedOut(reason: SignOutReason): Problem {
  return new Problem(reason, SIGN_OUT_MESSAGES[reason], 401);
}

/** Reads the session on every call, so that ending it takes effect at once on every process. */
export async function authenticate(
  context: Context,
  accessToken: string,
): Promise<Caller> {
  const claims = await readClaims(context, 'accessToken', accessToken);
  if (!claims) {
    throw signedOut('expired');
  }
  const [session] = await context.db
    .select({
      userId: sessions.userId,
      deviceId: sessions.deviceId,
      endReason: sessions.endReason,
    })
    .from(sessions)
    .where(eq(sessions.id, claims.sid));
  if (!session || session.endReason) {
    throw signedOut(session?.endReason ?? 'expired');
  }
  return { userId: session.userId, deviceId: session.deviceId };
}
