import {
  CONFIRMATION_LIFETIME_MS,
  DEVICE_TIMEOUT_MS,
  type DeviceData,
  type DeviceResult,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { HttpClient } from '../api/http';
import {
  ConnectionError,
  ExplainedError,
  RefusalError,
} from '../api/httpErrors';
import { ActionDeniedError } from '../platform/workspace';
import type { ConfirmedAction } from './confirmedActions';
import type { Workspace } from './workspace';
import { executeAction } from './workspaceOperations';

const UPLOAD_RETRY_DELAY_MS = 2000;

/** System error messages are not forwarded, because they can contain paths outside the folder. */
export function describeFailure(error: unknown): string {
  return error instanceof ExplainedError
    ? error.message
    : 'Your device couldn’t do that. Check that the file isn’t locked or in use, and that there is free space.';
}

function isTransientError(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof RefusalError && error.status >= 500)
  );
}

/** Retries for DEVICE_TIMEOUT_MS, so that a file is read once even if the server restarts. */
async function uploadData(
  http: HttpClient,
  promptId: string,
  data: DeviceData,
): Promise<void> {
  const deadlineMs = Date.now() + DEVICE_TIMEOUT_MS;
  for (;;) {
    try {
      await http.put(
        `/workspace/requests/${promptId}/data`,
        data,
        z.unknown(),
        {
          timeoutMs: DEVICE_TIMEOUT_MS,
        },
      );
      return;
    } catch (error) {
      if (!isTransientError(error) || Date.now() >= deadlineMs) {
        throw error;
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, UPLOAD_RETRY_DELAY_MS),
      );
    }
  }
}

/** Executes `record.action` and uploads its output. Every failure becomes a result. */
export async function executeConfirmedAction(
  http: HttpClient,
  workspace: Workspace,
  record: ConfirmedAction,
): Promise<DeviceResult> {
  if (Date.now() - record.confirmedAtMs > CONFIRMATION_LIFETIME_MS) {
    return {
      outcome: 'error',
      reason: 'You confirmed this too long ago, so it wasn’t carried out.',
    };
  }
  try {
    const folder = await workspace.openFolder(record.action);
    const data = await executeAction(folder, record);
    if (data) {
      await uploadData(http, record.promptId, data);
    }
    return { outcome: 'done' };
  } catch (error) {
    return {
      outcome: error instanceof ActionDeniedError ? 'denied' : 'error',
      reason: describeFailure(error),
    };
  }
}
