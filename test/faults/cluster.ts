import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Costs } from '../../bench/harness/costs';
import { bundleServer } from '../../server/bundle';
import { reservePort } from '../reservePort';
import { spawnServer } from '../productionServer';
import { createScratchDatabase } from '../scratchDatabase';
import { startSmtpInbox } from '../smtpInbox';
import { startDatabaseProxy } from './databaseProxy';
import { startFaultyServices } from './faultyServices';

/** Long enough for a fault to interrupt every stage of a run. */
const SERVICE_COSTS: Costs = {
  model: { firstTokenMs: 200, tokensPerSecond: 500 },
  searchMs: 100,
  pageMs: 100,
  weatherMs: 0,
};

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
export type ClusterNode = Awaited<ReturnType<typeof startNode>>;

async function startNode(
  buildDirectory: string,
  sharedEnv: Record<string, string>,
) {
  const env = { ...sharedEnv, PORT: String(await reservePort()) };
  let server = await spawnServer(buildDirectory, env);
  return {
    url: `http://localhost:${env.PORT}`,
    env,
    getPid: () => server.pid,
    /** Resolves to null, or to the exit code if the process had already exited by itself. */
    kill: () => server.stop('SIGKILL'),
    async start() {
      server = await spawnServer(buildDirectory, env);
    },
  };
}

/** Two production server processes that reach one scratch database through a proxy. */
export async function startCluster(costs = SERVICE_COSTS) {
  // Inside the repository, so that the bundle resolves its external packages.
  const buildDirectory = fileURLToPath(
    new URL(`../../dist/cluster-${randomUUID()}`, import.meta.url),
  );
  await bundleServer(join(buildDirectory, 'server'));
  const database = await createScratchDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const services = await startFaultyServices(costs);
  const inbox = await startSmtpInbox();
  const env = {
    ...services.env,
    DATABASE_URL: proxy.url,
    MODEL_CONCURRENCY: '100',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'binnacle@example.org',
    ALLOWED_EMAILS: '@example.org',
  };
  const nodes = await Promise.all([
    startNode(buildDirectory, env),
    startNode(buildDirectory, env),
  ]);

  return {
    nodes,
    database,
    proxy,
    services,
    async close() {
      await Promise.all(nodes.map(node => node.kill()));
      await Promise.all([proxy.close(), services.close(), inbox.close()]);
      await database.drop();
      await rm(buildDirectory, { recursive: true });
    },
  };
}
