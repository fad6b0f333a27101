import type {
  AuditEntry,
  DeviceOperation,
  DevicePlatform,
} from '@binnacle/protocol';
import { DEVICE_PLATFORMS } from '../account/devicePlatforms';

type SentenceBuilder = (entry: AuditEntry, toolName: string) => string;

function describeToolUse({ outcome }: AuditEntry, toolName: string): string {
  switch (outcome) {
    case 'denied':
      return `${toolName} was refused`;
    case 'error':
      return `${toolName} failed`;
    default:
      return `The assistant used ${toolName}`;
  }
}

function describePermissionAnswer(
  { detail }: AuditEntry,
  toolName: string,
): string {
  switch (detail.answer) {
    case 'once':
      return `You allowed ${toolName} once`;
    case 'always':
      return `You chose to always allow ${toolName}`;
    default:
      return `You denied ${toolName}`;
  }
}

function describePermissionChange(
  { detail }: AuditEntry,
  toolName: string,
): string {
  switch (detail.decision) {
    case 'allowed':
      return `You set ${toolName} to Allowed`;
    case 'denied':
      return `You set ${toolName} to Denied`;
    default:
      return `You switched ${toolName} off`;
  }
}

function describeSessionStart({ detail }: AuditEntry): string {
  const platform = DEVICE_PLATFORMS[detail.platform as DevicePlatform];
  return platform ? `You signed in (${platform.label})` : 'You signed in';
}

function describeSessionEnd({ detail }: AuditEntry): string {
  if (detail.cause === 'token_replayed') {
    return 'A device was signed out because its sign-in was used twice';
  }
  if (detail.cause === 'address_removed') {
    return 'A device was signed out because your address is no longer allowed';
  }
  return detail.deviceId
    ? 'A device was signed out'
    : 'Every device was signed out';
}

const COMPLETED_OPERATIONS: Record<DeviceOperation, string> = {
  list: 'listed a folder',
  read: 'read a file',
  write: 'wrote a file',
  move: 'moved a file',
  delete: 'deleted a file',
};

function describeDeviceResult({ outcome, detail }: AuditEntry): string {
  switch (outcome) {
    case 'denied':
      return 'Your device refused an action';
    case 'error':
      return 'Your device couldn’t carry out an action';
    default:
      return `Your device ${COMPLETED_OPERATIONS[detail.operation as DeviceOperation]}`;
  }
}

const SENTENCES_BY_ACTION = new Map<string, string | SentenceBuilder>([
  ['tool.use', describeToolUse],
  ['permission.answer', describePermissionAnswer],
  ['permission.change', describePermissionChange],
  [
    'confirmation.answer',
    ({ outcome }, toolName) => `You ${outcome} an action by ${toolName}`,
  ],
  [
    'prompt.expire',
    (_entry, toolName) => `A request to use ${toolName} went unanswered`,
  ],
  ['run.stop', 'You stopped an answer'],
  ['session.start', describeSessionStart],
  ['session.end', describeSessionEnd],
  ['conversation.delete', 'You deleted a conversation'],
  ['attachment.upload', 'You uploaded a file'],
  ['attachment.delete', 'You removed a file'],
  ['workspace.grant', 'You chose a workspace folder'],
  ['workspace.revoke', 'You revoked a workspace folder'],
  ['workspace.execute', describeDeviceResult],
  ['handler.propose', 'The assistant proposed a format handler'],
  ['handler.approve', 'You approved a format handler'],
  ['handler.reject', 'You rejected a format handler'],
  ['handler.remove', 'You removed a format handler'],
  [
    'memory.toggle',
    ({ outcome }) =>
      `You turned memory ${outcome === 'allowed' ? 'on' : 'off'}`,
  ],
  [
    'memory.create',
    ({ actor }) =>
      actor === 'user'
        ? 'You added a memory'
        : 'The assistant remembered something',
  ],
  [
    'memory.update',
    ({ actor }) =>
      actor === 'user'
        ? 'You edited a memory'
        : 'The assistant replaced a memory',
  ],
  [
    'memory.delete',
    ({ actor }) =>
      actor === 'user'
        ? 'You deleted a memory'
        : 'The assistant forgot a memory, as you asked',
  ],
  ['journal.delete', 'You deleted a journal entry'],
  ['task.create', 'You scheduled a task'],
  ['task.update', 'You changed a scheduled task'],
  ['task.delete', 'You deleted a scheduled task'],
  ['task.run', 'A scheduled task started'],
  ['task.fail', 'A scheduled task failed'],
  [
    'task.pause',
    'A scheduled task was paused because its conversation was deleted',
  ],
  ['deletion.request', 'You asked for your data to be deleted'],
]);

/** Falls back to the raw `action` for one that a newer server introduced. */
export function describeEntry(entry: AuditEntry, toolName: string): string {
  const sentence = SENTENCES_BY_ACTION.get(entry.action) ?? entry.action;
  return typeof sentence === 'string' ? sentence : sentence(entry, toolName);
}
