import type { AppFrame } from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Caller } from '../http/api';
import {
  answerConfirmation,
  answerPermission,
  receiveDeviceResult,
} from '../runs/answers';
import { stopRun } from '../runs/endRun';

type Command = Exclude<AppFrame, { type: 'hello' | 'ping' }>;

export function handleCommand(
  context: Context,
  { userId, deviceId }: Caller,
  frame: Command,
): Promise<void> {
  return inUserTransaction(context, userId, scope => {
    switch (frame.type) {
      case 'answer_permission':
        return answerPermission(scope, { ...frame, deviceId });
      case 'answer_confirmation':
        return answerConfirmation(scope, { ...frame, deviceId });
      case 'device_result':
        return receiveDeviceResult(scope, { ...frame, deviceId });
      case 'stop':
        return stopRun(scope, frame.runId);
    }
  });
}
