import {
  CONFIRMATION_LIFETIME_MS,
  type DeviceAction,
  type DeviceData,
  type DeviceResult,
} from '@binnacle/protocol';
import { and, eq, isNull, lt, notInArray, type SQL } from 'drizzle-orm';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import type { UserTransaction } from '../db/userTransaction';
import type { PeriodicTask } from '../jobs/periodicTasks';
import { notFound } from '../problem';
import { isActive, runs } from '../runs/tables';
import { deviceRequests, type DeviceRequest } from './tables';

type RequestKey = Pick<DeviceRequest, 'promptId' | 'deviceId'>;

const CLEANUP_INTERVAL_MS = 60_000;

function matchPendingRequest({
  promptId,
  deviceId,
}: RequestKey): SQL | undefined {
  return and(
    eq(deviceRequests.promptId, promptId),
    eq(deviceRequests.deviceId, deviceId),
    isNull(deviceRequests.result),
  );
}

export async function createDeviceRequest(
  { tx, userId, now }: UserTransaction,
  ids: Pick<DeviceRequest, 'promptId' | 'runId' | 'stepId'>,
  action: DeviceAction,
): Promise<void> {
  await tx.insert(deviceRequests).values({
    ...ids,
    userId,
    deviceId: action.deviceId,
    operation: action.operation,
    path: action.path,
    destination: action.operation === 'move' ? action.destination : null,
    confirmedAt: now,
  });
}

export async function saveDeviceData(
  { tx }: UserTransaction,
  key: RequestKey,
  data: DeviceData,
): Promise<void> {
  const updated = await tx
    .update(deviceRequests)
    .set({ data })
    .where(matchPendingRequest(key))
    .returning({ promptId: deviceRequests.promptId });
  if (updated.length === 0) {
    throw notFound('request');
  }
}

/** Stores and audits the first `result` of a request, even if its run has ended. Duplicates are ignored. */
export async function saveDeviceResult(
  scope: UserTransaction,
  key: RequestKey,
  result: DeviceResult,
): Promise<void> {
  const [request] = await scope.tx
    .update(deviceRequests)
    .set({ result })
    .where(matchPendingRequest(key))
    .returning({
      runId: deviceRequests.runId,
      deviceId: deviceRequests.deviceId,
      operation: deviceRequests.operation,
      path: deviceRequests.path,
      destination: deviceRequests.destination,
    });
  if (!request) {
    return;
  }
  const { path, destination, ...detail } = request;
  await appendAudit(scope, {
    actor: 'agent',
    agent: 'device',
    tool: 'device.files',
    action: 'workspace.execute',
    outcome: result.outcome === 'done' ? 'allowed' : result.outcome,
    detail,
    personal: {
      path,
      destination: destination ?? undefined,
      reason: result.reason,
    },
  });
}

/** Deletes the expired requests of ended runs, and with them the uploaded file contents. */
export function createDeviceRequestCleanup({
  db,
  clock,
}: Context): PeriodicTask {
  return {
    name: 'device request cleanup',
    everyMs: CLEANUP_INTERVAL_MS,
    async run() {
      const cutoff = new Date(clock.now().getTime() - CONFIRMATION_LIFETIME_MS);
      const activeRunIds = db
        .select({ id: runs.id })
        .from(runs)
        .where(isActive);
      await db
        .delete(deviceRequests)
        .where(
          and(
            lt(deviceRequests.confirmedAt, cutoff),
            notInArray(deviceRequests.runId, activeRunIds),
          ),
        );
    },
  };
}
