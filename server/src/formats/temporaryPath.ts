import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PeriodicTask } from '../jobs/periodicTasks';

const DIRECTORY_PREFIX = 'binnacle-content-';
/** Longer than any upload or processing job. */
const MAX_AGE_MS = 60 * 60 * 1000;

/** Passes `callback` a file path in a private directory, which is deleted afterwards. */
export async function withTemporaryPath<Result>(
  callback: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await callback(join(directory, 'content'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Deletes the directories in `parentDirectory` that a killed process left behind. */
export async function deleteStaleDirectories(
  parentDirectory: string,
): Promise<void> {
  const names = await readdir(parentDirectory);
  for (const name of names.filter(each => each.startsWith(DIRECTORY_PREFIX))) {
    const directory = join(parentDirectory, name);
    // The directory's creator may have deleted it since readdir.
    const stats = await lstat(directory).catch(() => undefined);
    if (
      stats &&
      stats.uid === process.getuid?.() &&
      Date.now() - stats.mtimeMs > MAX_AGE_MS
    ) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

export function createTemporaryFileCleanup(): PeriodicTask {
  return {
    name: 'delete stale temporary files',
    everyMs: MAX_AGE_MS,
    run: () => deleteStaleDirectories(tmpdir()),
  };
}
