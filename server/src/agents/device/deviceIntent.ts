import { posix } from 'node:path';
import {
  checkWorkspacePath,
  type DeviceAction,
  type DeviceOperation,
} from '@binnacle/protocol';
import { problemOf } from '../../evidence/problemOf';
import { Problem } from '../../problem';
import type { Intent, Output, Task } from '../tool';
import { composeFileContent } from './fileContent';

export type DeviceArguments = {
  operation: DeviceOperation;
  path: string;
  /** The topic of a `read`, the text of a `write`, or the destination of a `move`. */
  value: string;
};

type Target = Pick<DeviceAction, 'deviceId' | 'folderUri' | 'folderPath'>;

/** A browser's `folderPath` is only a name. Users repeat it, because the sheet shows it. */
function stripFolderName(folderPath: string, path: string): string {
  const prefix = `${folderPath}/`;
  return !posix.isAbsolute(folderPath) && `${path}/`.startsWith(prefix)
    ? path.slice(prefix.length)
    : path;
}

function resolvePath({ folderPath }: Target, path: string): string {
  const check = checkWorkspacePath(
    folderPath,
    stripFolderName(folderPath, path),
  );
  if (!check.allowed) {
    throw new Problem('outside_workspace', check.reason);
  }
  return check.path;
}

/** `destination` is a directory if it ends in "/", or has no extension although `sourcePath` has. */
function resolveDestination(
  target: Target,
  sourcePath: string,
  destination: string,
): string {
  const path = resolvePath(target, destination);
  const isDirectory =
    destination.endsWith('/') ||
    (posix.extname(sourcePath) !== '' && posix.extname(path) === '');
  return isDirectory ? posix.join(path, posix.basename(sourcePath)) : path;
}

function buildAction(
  target: Target,
  { operation, path: requestedPath, value }: DeviceArguments,
  inputs: Output[],
): DeviceAction {
  const path = resolvePath(target, requestedPath);
  if (path === '' && operation !== 'list') {
    throw new Problem('no_path', `Say which file to ${operation}.`);
  }
  const fields = { kind: 'device', ...target, path } as const;
  switch (operation) {
    case 'write':
      return {
        ...fields,
        operation,
        content: composeFileContent(path, value, inputs),
      };
    case 'move':
      return {
        ...fields,
        operation,
        destination: resolveDestination(target, path, value),
      };
    default:
      return { ...fields, operation };
  }
}

/** Returns either the exact action for the user to confirm, or a refusal. */
export function getDeviceIntent(
  args: DeviceArguments,
  { workspace }: Task,
  inputs: Output[],
): Intent {
  if (!workspace) {
    return { refusal: 'Workspace files aren’t available in scheduled tasks.' };
  }
  const { supported, deviceId, folderUri, folderPath } = workspace;
  if (!supported) {
    return {
      refusal:
        'This browser can’t give Binnacle a folder. Use Chrome or Edge on a computer, or the phone app.',
    };
  }
  if (folderUri === null || folderPath === null) {
    return {
      refusal: 'No workspace folder is chosen on the device that asked.',
      refusalAction: { kind: 'open_workspace', label: 'Open Device workspace' },
    };
  }
  try {
    const target = { deviceId, folderUri, folderPath };
    return {
      reads: ['workspace'],
      sensitive: buildAction(target, args, inputs),
    };
  } catch (error) {
    return { refusal: problemOf(error).message };
  }
}
