import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabase,
} from '../dev/database';

export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;

export async function createScratchDatabase() {
  const name = `binnacle_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabase(devDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return databaseAt(url);
}

export function databaseAt(url: string) {
  return {
    url,
    drop: () => dropDatabase(url),
    async query(text: string, values?: unknown[]) {
      const client = new pg.Client(url);
      await client.connect();
      try {
        return (await client.query(text, values)).rows;
      } finally {
        await client.end();
      }
    },
  };
}
