import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrateDatabase } from '../../server/src/db/migrateDatabase';
import { createLog } from '../../server/src/log';
import { createScratchDatabase } from '../scratchDatabase';

const MIGRATIONS_DIRECTORY = new URL(
  '../../server/migrations',
  import.meta.url,
);

export function readFixture(version: string, fileName: string) {
  return readFile(
    new URL(`releases/${version}/${fileName}`, import.meta.url),
    'utf8',
  );
}

async function applyFirstMigrations(url: string, migrationCount: number) {
  const directory = await mkdtemp(join(tmpdir(), 'migrations-'));
  try {
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    const journalPath = join(directory, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(journalPath, 'utf8'));
    const entries = journal.entries.slice(0, migrationCount);
    await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
    await migrateDatabase(url, directory, createLog('silent'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Creates a scratch database with the schema and recorded rows of release `version`. */
export async function restoreDatabase(version: string, migrationCount: number) {
  const database = await createScratchDatabase();
  await applyFirstMigrations(database.url, migrationCount);
  await database.query(await readFixture(version, 'rows.sql'));
  return database;
}
