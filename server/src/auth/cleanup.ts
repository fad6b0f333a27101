import { and, eq, inArray, lt, notExists } from 'drizzle-orm';
import type { Context } from '../context';
import type { PeriodicTask } from '../jobs/periodicTasks';
import { addSeconds, LIFETIME } from './limits';
import { providerRecords, signInCodes } from './provider/tables';
import { devices, refreshTokens, sessions } from './tables';

const HOUR_MS = 60 * 60 * 1000;

async function removeExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const ago = (seconds: number): Date => addSeconds(now, -seconds);
  const holdingSession = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.id, refreshTokens.sessionId),
        inArray(refreshTokens.hash.getSQL(), [
          sessions.currentTokenHash,
          sessions.previousTokenHash,
        ]),
      ),
    );
  const deviceSessions = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.deviceId, devices.id));

  await db.delete(providerRecords).where(lt(providerRecords.expiresAt, now));
  await db
    .delete(signInCodes)
    .where(lt(signInCodes.createdAt, ago(LIFETIME.signIn)));
  await db
    .delete(sessions)
    .where(lt(sessions.expiresAt, ago(LIFETIME.sessionRecord)));
  await db
    .delete(refreshTokens)
    .where(
      and(
        lt(refreshTokens.issuedAt, ago(LIFETIME.idleSession)),
        notExists(holdingSession),
      ),
    );
  await db
    .delete(devices)
    .where(
      and(
        lt(devices.lastSeenAt, ago(LIFETIME.sessionRecord)),
        notExists(deviceSessions),
      ),
    );
}

export function createAuthCleanupTasks(context: Context): PeriodicTask[] {
  return [
    {
      name: 'remove expired sign-ins',
      everyMs: HOUR_MS,
      run: () => removeExpired(context),
    },
  ];
}
