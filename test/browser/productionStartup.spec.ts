import { reservePort } from '../reservePort';
import { spawnServer } from '../productionServer';
import { createScratchDatabase } from '../scratchDatabase';
import type { TestServer } from '../testServer';
import { BUILD_FOLDER } from './buildFolder';
import { expect, test } from './fixtures';

/** Spawns the production build with valid settings, except for `overrides`. */
async function spawnWithSettings(
  server: TestServer,
  overrides: Record<string, string>,
) {
  return spawnServer(BUILD_FOLDER, {
    ...server.standIns.env,
    DATABASE_URL: server.settings.DATABASE_URL,
    PORT: String(await reservePort()),
    SECRET_KEY: server.settings.SECRET_KEY,
    OIDC_ISSUER: server.standIns.url,
    OIDC_CLIENT_ID: 'binnacle',
    ...overrides,
  });
}

function buildDatabaseUrl(server: TestServer, overrides: Partial<URL>) {
  return Object.assign(new URL(server.settings.DATABASE_URL), overrides).href;
}

test('every missing or invalid setting is reported in one message', async () => {
  await expect(
    spawnServer(BUILD_FOLDER, { TRUST_PROXY: 'true' }),
  ).rejects.toThrow(
    /DATABASE_URL is missing.*TRUST_PROXY must.*SECRET_KEY is missing.*SMTP_URL is missing/s,
  );
});

test('an unreachable database is reported with the start command', async ({
  server,
}) => {
  const DATABASE_URL = buildDatabaseUrl(server, {
    hostname: 'localhost',
    port: String(await reservePort()),
  });

  await expect(spawnWithSettings(server, { DATABASE_URL })).rejects.toThrow(
    /can't be reached.*Start it.*DATABASE_URL=/s,
  );
});

test('a rejected database login is reported with the .env line', async ({
  server,
}) => {
  const DATABASE_URL = buildDatabaseUrl(server, { username: 'unknown_role' });

  await expect(spawnWithSettings(server, { DATABASE_URL })).rejects.toThrow(
    /refused the login of unknown_role.*DATABASE_URL=/s,
  );
});

test('a missing database is reported with the create command', async ({
  server,
}) => {
  const DATABASE_URL = buildDatabaseUrl(server, {
    pathname: '/unknown_database',
  });

  await expect(spawnWithSettings(server, { DATABASE_URL })).rejects.toThrow(
    /create database .*unknown_database/,
  );
});

test('a port in use is reported with an alternative PORT', async ({
  server,
}) => {
  const PORT = String(server.settings.PORT);

  await expect(spawnWithSettings(server, { PORT })).rejects.toThrow(
    /Port \d+ is in use.*PORT=\d+/s,
  );
});

test('processes that start concurrently apply each migration once', async ({
  server,
}) => {
  const database = await createScratchDatabase();
  async function startAndStop() {
    const child = await spawnWithSettings(server, {
      DATABASE_URL: database.url,
    });
    return child.stop();
  }

  try {
    const exitCodes = await Promise.all([
      startAndStop(),
      startAndStop(),
      startAndStop(),
    ]);

    expect(exitCodes).toEqual([0, 0, 0]);
    expect(
      await database.query(
        'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
      ),
    ).toEqual([{ count: 1 }]);
  } finally {
    await database.drop();
  }
});
