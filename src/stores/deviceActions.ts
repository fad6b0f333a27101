import type { AppFrame, DeviceResult } from '@binnacle/protocol';
import type { HttpClient } from '../api/http';
import { ExplainedError } from '../api/httpErrors';
import { createSerialQueue } from '../api/serialQueue';
import {
  ActionDeniedError,
  PermissionRequiredError,
  type WorkspaceAccess,
} from '../platform/workspace';
import type { Cache } from './cache';
import {
  pruneConfirmedActions,
  readConfirmedAction,
  removeConfirmedAction,
  writeConfirmedAction,
  type ConfirmedAction,
} from './confirmedActions';
import { describeFailure, executeConfirmedAction } from './deviceExecution';
import type { Workspace } from './workspace';
import { validateAction } from './workspaceOperations';

export type ActionPrompt = Pick<
  ConfirmedAction,
  'runId' | 'promptId' | 'action'
>;

export type Inspection =
  | { status: 'ready'; replacesFile: boolean }
  | { status: 'denied' | 'needs_permission' | 'invalid'; reason: string };

export interface DeviceActions {
  /** Checks an action before its sheet opens. Only a denial is reported to the server. */
  inspectAction(prompt: ActionPrompt): Promise<Inspection>;
  /** Stores the action as the user saw it, and then answers the prompt. */
  confirmAction(prompt: ActionPrompt, mayReplace: boolean): Promise<void>;
  rejectAction(prompt: ActionPrompt): Promise<void>;
  /** Handles `device_request`: executes the stored action at most once, and sends its result. */
  handleRequest(promptId: string): Promise<void>;
}

interface Dependencies extends Pick<WorkspaceAccess, 'runWithLock'> {
  http: HttpClient;
  cache: Cache;
  workspace: Workspace;
  sendFrame(frame: AppFrame): void;
}

const STORAGE_FAILURE =
  'This device couldn’t record your confirmation. Free some space and try again.';

const INTERRUPTED_RESULT: DeviceResult = {
  outcome: 'error',
  reason:
    'The app closed while it was doing this. Check the folder before you try again.',
};

export function createDeviceActions({
  http,
  cache,
  workspace,
  sendFrame,
  runWithLock = createSerialQueue(),
}: Dependencies): DeviceActions {
  function sendAnswer(
    { runId, promptId }: ActionPrompt,
    confirmed: boolean,
  ): void {
    sendFrame({ type: 'answer_confirmation', runId, promptId, confirmed });
  }

  function sendResult(
    { runId, promptId }: ActionPrompt,
    result: DeviceResult,
  ): void {
    sendFrame({ type: 'device_result', runId, promptId, ...result });
  }

  /** Stores INTERRUPTED_RESULT first, so that a crash cannot lead to a second execution. */
  async function executeOnce(record: ConfirmedAction): Promise<DeviceResult> {
    const isStored = await writeConfirmedAction(cache, {
      ...record,
      result: INTERRUPTED_RESULT,
    });
    if (!isStored) {
      await removeConfirmedAction(cache, record.promptId);
      return { outcome: 'error', reason: STORAGE_FAILURE };
    }
    const result = await executeConfirmedAction(http, workspace, record);
    await writeConfirmedAction(cache, { ...record, result });
    return result;
  }

  return {
    async inspectAction(prompt) {
      try {
        const folder = await workspace.openFolder(prompt.action);
        const { replacesFile } = await validateAction(folder, prompt.action);
        return { status: 'ready', replacesFile };
      } catch (error) {
        const reason = describeFailure(error);
        if (error instanceof ActionDeniedError) {
          sendResult(prompt, { outcome: 'denied', reason });
          return { status: 'denied', reason };
        }
        const needsPermission = error instanceof PermissionRequiredError;
        return {
          status: needsPermission ? 'needs_permission' : 'invalid',
          reason,
        };
      }
    },

    confirmAction: (prompt, mayReplace) =>
      runWithLock(async () => {
        await pruneConfirmedActions(cache);
        const existing = await readConfirmedAction(cache, prompt.promptId);
        const record = { ...prompt, mayReplace, confirmedAtMs: Date.now() };
        if (!existing?.result && !(await writeConfirmedAction(cache, record))) {
          throw new ExplainedError(STORAGE_FAILURE);
        }
        sendAnswer(prompt, true);
      }),

    rejectAction: prompt =>
      runWithLock(async () => {
        // Withdraws an earlier confirmation whose frame was lost.
        await removeConfirmedAction(cache, prompt.promptId);
        sendAnswer(prompt, false);
      }),

    handleRequest: promptId =>
      runWithLock(async () => {
        const record = await readConfirmedAction(cache, promptId);
        if (record) {
          sendResult(record, record.result ?? (await executeOnce(record)));
        }
      }),
  };
}
