import pg from 'pg';
import { Problem } from '../server/src/problem';
import {
  adminCommand,
  checkDatabase,
  connectToDatabase,
} from '../server/src/startup/connectToDatabase';
import { loadEnvironment } from '../server/src/startup/environment';

const NOT_PERMITTED = '42501';

/** The database of development, whose server also holds the tests' scratch databases. */
export function devDatabaseUrl(): string {
  return (
    loadEnvironment().DATABASE_URL ||
    'postgres://postgres:postgres@localhost:5432/binnacle'
  );
}

export function siblingDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function administer(
  url: string,
  statement: (name: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const client = await connectToDatabase(siblingDatabase(url, 'postgres'));
  try {
    await client.query(statement(pg.escapeIdentifier(name)));
  } catch (error) {
    const { user = '' } = client;
    if (error instanceof pg.DatabaseError && error.code === NOT_PERMITTED) {
      const fix = adminCommand(
        `alter role ${pg.escapeIdentifier(user)} createdb`,
      );
      throw new Problem(
        'database_rights',
        `${user} may not create databases. Allow it:\n  ${fix}`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await checkDatabase(url);
  } catch (error) {
    if (!(error instanceof Problem && error.code === 'database_missing')) {
      throw error;
    }
    await administer(
      url,
      name => `create database ${name} encoding 'UTF8' template template0`,
    );
  }
}

export function dropDatabase(url: string): Promise<void> {
  return administer(
    url,
    name => `drop database if exists ${name} with (force)`,
  );
}
