import { mkdir, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { deleteStaleDirectories } from './temporaryPath';

test('only stale content directories are deleted', async () => {
  const parentDirectory = await mkdtemp(join(tmpdir(), 'binnacle-test-'));
  onTestFinished(() => rm(parentDirectory, { recursive: true }));
  const modifiedTimes = {
    'binnacle-content-stale': new Date(0),
    'binnacle-content-recent': new Date(),
    unrelated: new Date(0),
  };
  for (const [name, modifiedAt] of Object.entries(modifiedTimes)) {
    await mkdir(join(parentDirectory, name));
    await utimes(join(parentDirectory, name), modifiedAt, modifiedAt);
  }

  await deleteStaleDirectories(parentDirectory);

  expect((await readdir(parentDirectory)).sort()).toEqual([
    'binnacle-content-recent',
    'unrelated',
  ]);
});
