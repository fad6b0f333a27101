import type { DirectoryEntry } from '@binnacle/protocol';
import * as z from 'zod';
import { ExplainedError } from '../api/httpErrors';

/** What the app stores to reopen the chosen folder after a restart. */
export const folderGrantSchema = z.object({
  uri: z.string(),
  path: z.string(),
  /** iOS only: the base64 security-scoped bookmark. */
  bookmark: z.string().optional(),
});
export type FolderGrant = z.infer<typeof folderGrantSchema>;

/** Each path is a canonical result of `checkWorkspacePath`. */
export interface WorkspaceFolder {
  /** Replaces the stored grant, which the system reported as stale. */
  renewedGrant?: FolderGrant;
  /** Undefined if nothing exists at `path`. */
  findEntry(path: string): Promise<DirectoryEntry | undefined>;
  listEntries(path: string): Promise<DirectoryEntry[]>;
  readBase64(path: string): Promise<string>;
  /** Creates missing parent directories, and replaces an existing file. So does `moveFile`. */
  writeText(path: string, text: string): Promise<void>;
  moveFile(path: string, destination: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

export interface WorkspaceAccess {
  /** Undefined if the user cancels. */
  pickFolder(): Promise<FolderGrant | undefined>;
  openFolder(grant: FolderGrant): Promise<WorkspaceFolder>;
  releaseFolder(grant: FolderGrant): Promise<void>;
  /** Resolves a PermissionRequiredError. It must be called from a user gesture. */
  requestPermission?(grant: FolderGrant): Promise<void>;
  /** Serialises `task` across app instances that share storage, such as browser tabs. */
  runWithLock?(task: () => Promise<void>): Promise<void>;
}

/** The action is out of bounds. It is reported as `denied`. */
export class ActionDeniedError extends ExplainedError {}

export class PermissionRequiredError extends ExplainedError {
  constructor() {
    super('Your browser needs your permission to open the folder again.');
  }
}

export class FolderUnavailableError extends ExplainedError {
  constructor() {
    super(
      'Binnacle can’t open that folder. Choose a folder again in Settings.',
    );
  }
}

export class SameFileError extends ExplainedError {
  constructor() {
    super('The old and new names lead to the same file, so it wasn’t moved.');
  }
}

/** Most phone and desktop file systems ignore letter case and Unicode normalisation. */
export function isSamePath(left: string, right: string): boolean {
  return left.normalize().toLowerCase() === right.normalize().toLowerCase();
}

export function parsePath(path: string): { parentPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parentPath: path.slice(0, Math.max(separatorIndex, 0)),
    name: path.slice(separatorIndex + 1),
  };
}
