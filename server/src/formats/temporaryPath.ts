import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Passes `callback` a file path in a private directory, which is deleted afterwards. */
export async function withTemporaryPath<Result>(
  callback: (path: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), 'binnacle-'));
  try {
    return await callback(join(directory, 'content'));
  } finally {
    await rm(directory, { recursive: true });
  }
}
