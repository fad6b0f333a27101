import {
  checkWorkspacePath,
  describeOutsidePath,
  formatFileSize,
  MAX_LISTED_ENTRIES,
  MAX_WORKSPACE_READ_BYTES,
  type DeviceAction,
  type DeviceData,
  type DirectoryEntry,
} from '@binnacle/protocol';
import { ExplainedError } from '../api/httpErrors';
import {
  ActionDeniedError,
  isSamePath,
  SameFileError,
  type WorkspaceFolder,
} from '../platform/workspace';

/** Requires the canonical form, so that the path on the sheet is the path that is used. */
function assertAllowedPath(folderPath: string, path: string): void {
  const check = checkWorkspacePath(folderPath, path);
  if (!check.allowed) {
    throw new ActionDeniedError(check.reason);
  }
  if (check.path !== path) {
    throw new ActionDeniedError(describeOutsidePath(path));
  }
}

function assertNotDirectory(path: string, entry?: DirectoryEntry): void {
  if (entry?.type === 'directory') {
    throw new ExplainedError(`“${path}” is a folder. Name a single file.`);
  }
}

/** Throws if `action` is out of bounds or cannot succeed. It changes nothing in `folder`. */
export async function validateAction(
  folder: WorkspaceFolder,
  action: DeviceAction,
): Promise<{ replacesFile: boolean }> {
  const { operation, folderPath, path } = action;
  const paths = operation === 'move' ? [path, action.destination] : [path];
  paths.forEach(each => assertAllowedPath(folderPath, each));
  const [entry, destinationEntry] = await Promise.all(
    paths.map(each => folder.findEntry(each)),
  );

  if (operation === 'list') {
    if (entry?.type !== 'directory') {
      throw new ExplainedError(
        `There is no folder “${path}” in your workspace.`,
      );
    }
    return { replacesFile: false };
  }
  assertNotDirectory(path, entry);
  if (operation === 'write') {
    return { replacesFile: entry !== undefined };
  }
  if (!entry) {
    throw new ExplainedError(`There is no file “${path}” in your workspace.`);
  }
  if (operation === 'read' && entry.sizeBytes > MAX_WORKSPACE_READ_BYTES) {
    throw new ExplainedError(
      `“${path}” is too large. A workspace file can be read up to ${formatFileSize(MAX_WORKSPACE_READ_BYTES)}.`,
    );
  }
  if (operation === 'move') {
    assertNotDirectory(action.destination, destinationEntry);
    // Replacing the destination would delete the source.
    if (destinationEntry && isSamePath(path, action.destination)) {
      throw new SameFileError();
    }
  }
  return { replacesFile: destinationEntry !== undefined };
}

async function listDirectory(
  folder: WorkspaceFolder,
  path: string,
): Promise<DeviceData> {
  const { compare } = new Intl.Collator();
  const entries = await folder.listEntries(path);
  entries.sort((left, right) => compare(left.name, right.name));
  return {
    type: 'listing',
    entries: entries.slice(0, MAX_LISTED_ENTRIES),
    totalCount: entries.length,
  };
}

/** Validates `action` again, because `folder` may have changed since the user confirmed it. */
export async function executeAction(
  folder: WorkspaceFolder,
  { action, mayReplace }: { action: DeviceAction; mayReplace: boolean },
): Promise<DeviceData | void> {
  const { replacesFile } = await validateAction(folder, action);
  if (replacesFile && !mayReplace) {
    throw new ExplainedError(
      'A file with that name appeared after you were asked, so nothing was changed.',
    );
  }
  switch (action.operation) {
    case 'list':
      return listDirectory(folder, action.path);
    case 'read':
      return { type: 'file', base64: await folder.readBase64(action.path) };
    case 'write':
      return folder.writeText(action.path, action.content);
    case 'move':
      return folder.moveFile(action.path, action.destination);
    case 'delete':
      return folder.deleteFile(action.path);
  }
}
