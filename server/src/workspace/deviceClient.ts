import { setTimeout as sleep } from 'node:timers/promises';
import { DEVICE_TIMEOUT_MS, type DeviceResult } from '@binnacle/protocol';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { publishFrames } from '../events/bus';
import { notFound, Problem } from '../problem';
import { deviceRequests, type DeviceRequest } from './tables';

export type CompletedRequest = DeviceRequest & { result: DeviceResult };

export interface DeviceClient {
  /** Tells the device to execute the action confirmed for `stepId`, and waits for its result. */
  requestExecution(
    stepId: string,
    signal: AbortSignal,
  ): Promise<CompletedRequest>;
}

const POLL_INTERVAL_MS = 50;
const RESEND_INTERVAL_MS = 2000;

export function createDeviceClient(db: Database, clock: Clock): DeviceClient {
  async function findCompletedRequest(
    stepId: string,
  ): Promise<CompletedRequest | undefined> {
    const [request] = await db
      .select()
      .from(deviceRequests)
      .where(
        and(
          eq(deviceRequests.stepId, stepId),
          isNotNull(deviceRequests.result),
        ),
      );
    return request as CompletedRequest | undefined;
  }

  async function sendRequestFrame(stepId: string): Promise<void> {
    const [request] = await db
      .select({
        userId: deviceRequests.userId,
        promptId: deviceRequests.promptId,
      })
      .from(deviceRequests)
      .where(eq(deviceRequests.stepId, stepId));
    if (!request) {
      throw notFound('request');
    }
    const { userId, promptId } = request;
    await publishFrames(db, userId, [{ type: 'device_request', promptId }]);
  }

  return {
    // The device answers a repeated frame with its stored result, so resending recovers any lost frame.
    async requestExecution(stepId, signal) {
      const deadlineMs = clock.now().getTime() + DEVICE_TIMEOUT_MS;
      let nextSendMs = 0;
      for (;;) {
        const completed = await findCompletedRequest(stepId);
        if (completed) {
          return completed;
        }
        const nowMs = clock.now().getTime();
        if (nowMs >= deadlineMs) {
          throw new Problem(
            'device_timeout',
            'Your device didn’t report back. Check the folder before you try again, as the action may have been carried out.',
          );
        }
        if (nowMs >= nextSendMs) {
          await sendRequestFrame(stepId);
          nextSendMs = nowMs + RESEND_INTERVAL_MS;
        }
        await sleep(POLL_INTERVAL_MS, undefined, { signal });
      }
    },
  };
}
