import { deviceSchema, pageSchema, type Device } from '@binnacle/protocol';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { endSessions } from '../auth/sessions';
import { devices, sessions } from '../auth/tables';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import { notFound } from '../problem';

/** Lists the devices with an active session. A device has at most one. */
async function listDevices(
  db: Database,
  userId: string,
  now: Date,
): Promise<Device[]> {
  const rows = await db
    .select({ device: devices, signedInAt: sessions.createdAt })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, sessions.deviceId))
    .where(
      and(
        eq(sessions.userId, userId),
        isNull(sessions.endReason),
        gt(sessions.expiresAt, now),
      ),
    )
    .orderBy(desc(devices.lastSeenAt));
  return rows.map(({ device, signedInAt }) => ({
    id: device.id,
    userId,
    platform: device.platform,
    signedInAt: signedInAt.toISOString(),
    lastSeenAt: device.lastSeenAt.toISOString(),
  }));
}

async function revokeDevice(
  scope: UserTransaction,
  deviceId: string,
): Promise<void> {
  const linkedDevices = await listDevices(scope.tx, scope.userId, scope.now);
  if (!linkedDevices.some(({ id }) => id === deviceId)) {
    throw notFound('device');
  }
  await endSessions(scope, { reason: 'revoked', deviceId });
}

export function registerDeviceRoutes(api: Api, context: Context): void {
  api.get(
    '/devices',
    { schema: { response: { 200: pageSchema(deviceSchema) } } },
    async ({ caller }) => ({
      items: await listDevices(context.db, caller.userId, context.clock.now()),
    }),
  );

  api.delete(
    '/devices/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        revokeDevice(scope, params.id),
      );
      return reply.code(204).send();
    },
  );
}
