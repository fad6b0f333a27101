import {
  DELETION_REQUESTED_CODE,
  SIGN_OUT_MESSAGES,
  type SignOutReason,
} from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Context } from '../context';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { Caller } from '../http/api';
import { Problem } from '../problem';
import { readClaims } from './signing';
import { sessions } from './tables';

export function signedOut(reason: SignOutReason): Problem {
  return new Problem(reason, SIGN_OUT_MESSAGES[reason], 401);
}

const selectSession = prepareQuery((db, { id }: Placeholders<{ id: string }>) =>
  db
    .select({
      userId: sessions.userId,
      deviceId: sessions.deviceId,
      endReason: sessions.endReason,
      deletionStatus: users.deletionStatus,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, id)),
);

/** Reads the session on every call, so that ending it takes effect at once on every process. */
export async function authenticate(
  context: Context,
  accessToken: string,
  { allowPendingDeletion }: { allowPendingDeletion?: boolean } = {},
): Promise<Caller> {
  const claims = await readClaims(context, 'accessToken', accessToken);
  if (!claims) {
    throw signedOut('expired');
  }
  const [session] = await selectSession(context.db, { id: claims.sid });
  if (!session || session.endReason) {
    throw signedOut(session?.endReason ?? 'expired');
  }
  if (session.deletionStatus === 'requested' && !allowPendingDeletion) {
    throw new Problem(
      DELETION_REQUESTED_CODE,
      'Your data is waiting to be deleted.',
      403,
    );
  }
  return { userId: session.userId, deviceId: session.deviceId };
}
