import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import type { StepResult } from '../../server/src/agents/tool';
import { MAX_DELIVERIES } from '../../server/src/jobs/runJob';
import { signIn } from '../apiClient';
import {
  startDatabaseProxy,
  STATEMENT_PATTERNS,
  type DatabaseProxy,
} from '../faults/databaseProxy';
import { createProbeTools, planOf } from '../probeTools';
import { createScratchDatabase } from '../scratchDatabase';
import { startTestServer, type TestServer } from '../testServer';

const MAIN_POOL_SIZE = 10;

let proxy: DatabaseProxy;
let server: TestServer;
const onToolCall = vi.fn();
const probes = createProbeTools(onToolCall);

beforeAll(async () => {
  const database = await createScratchDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await startTestServer({
    database,
    env: { DATABASE_URL: proxy.url },
    createTools: probes.createTools,
  });
});
afterEach(() => expect.poll(listJobs).toEqual([]));
afterAll(async () => {
  await server.close();
  await proxy.close();
  await server.database.drop();
});

function listJobs() {
  return server.database.query('select id from graphile_worker.jobs');
}

async function startRun(stepText: string) {
  server.scriptModel(() => planOf(['journal.write', stepText]));
  const user = await signIn(server);
  await user.allow('journal.write');
  const run = await user.ask('Save it');
  return {
    countToolCalls: () => probes.callsOf(user.userId).length,
    waitForFinalState: async () => (await user.settled(run)).state,
  };
}

/** Leaves the running job as a process would that took it over and then died. */
function simulateRedelivery(attempts: number) {
  return server.database.query(
    `update graphile_worker._private_jobs
    set attempts = $1, locked_by = 'dead', locked_at = now() - interval '1 minute'`,
    [attempts],
  );
}

test.each([
  ['GET', '/me', undefined],
  ['POST', '/auth/refresh', { refreshToken: `${randomUUID()}.secret` }],
  ['POST', '/dev/sign-in', { email: 'ada@example.org' }],
])('%s %s returns 503 during an outage', async (method, path, body) => {
  const user = await signIn(server);
  const response = await proxy.withOutage(() =>
    user.request(method, path, body),
  );
  expect(response).toMatchObject({
    status: 503,
    body: { error: { code: 'database_down' } },
  });
});

test('a failed BEGIN does not leak its connection', async () => {
  const user = await signIn(server);
  for (let index = 0; index < MAIN_POOL_SIZE; index += 1) {
    await Promise.all([
      proxy.dropNextReply(STATEMENT_PATTERNS.begin),
      user.request('POST', '/conversations', {}),
    ]);
  }
  expect((await user.request('POST', '/conversations', {})).status).toBe(200);
});

test('a step whose query hits an outage is repeated', async () => {
  onToolCall.mockImplementationOnce(() =>
    proxy.withOutage(() => server.context.db.execute(sql`select 1`)),
  );
  const run = await startRun('query');
  // GET /runs returns 503 during the outage, which ends before the second call.
  await expect.poll(run.countToolCalls).toBeGreaterThan(1);
  expect(await run.waitForFinalState()).toBe('completed');
});

test('a step whose COMMIT reply is lost has its side effect once', async () => {
  await server.database.query('create table effects (text text)');
  const commit: StepResult['commit'] = async ({ tx }) => {
    await tx.execute(sql`insert into effects values ('saved')`);
    void proxy.dropNextReply(STATEMENT_PATTERNS.commit);
  };
  await onToolCall.withImplementation(
    () => ({ commit }),
    async () => (await startRun('effect')).waitForFinalState(),
  );
  expect(await server.database.query('select * from effects')).toHaveLength(1);
});

test('a job runs although the reply that locked it was lost', async () => {
  const [, run] = await Promise.all([
    proxy.dropNextReply(STATEMENT_PATTERNS.fetchJobs, /userId/),
    startRun('orphaned'),
  ]);
  expect(await run.waitForFinalState()).toBe('completed');
});

test('the queue keeps running after it fails to complete a job', async () => {
  await Promise.all([
    proxy.dropNextReply(STATEMENT_PATTERNS.completeJobs),
    startRun('first'),
  ]);
  const nextRun = await startRun('second');
  expect(await nextRun.waitForFinalState()).toBe('completed');
});

test('a superseded executor does not leave its run without a job', async () => {
  const run = await startRun('hold superseded');
  await expect.poll(run.countToolCalls).toBe(1);
  await simulateRedelivery(2);
  await server.database.query('update runs set epoch = epoch + 1');
  probes.release('hold superseded');
  expect(await run.waitForFinalState()).toBe('completed');
});

test('an older job does not take a run from a newer one', async () => {
  const [olderJob] = await server.database.query(
    "select id from graphile_worker.add_job('advanceRun', run_at => 'infinity')",
  );
  const run = await startRun('hold newer');
  await expect.poll(run.countToolCalls).toBe(1);
  await server.database.query(
    `update graphile_worker._private_jobs set run_at = now(),
      payload = (select payload from graphile_worker._private_jobs where id > $1)
    where id = $1`,
    [olderJob.id],
  );
  await expect.poll(listJobs).toHaveLength(1);
  probes.release('hold newer');
  await run.waitForFinalState();
  expect(run.countToolCalls()).toBe(1);
});

test('a run fails once its job exceeds MAX_DELIVERIES', async () => {
  const run = await startRun('hold exhausted');
  await expect.poll(run.countToolCalls).toBe(1);
  await simulateRedelivery(MAX_DELIVERIES);
  expect(await run.waitForFinalState()).toBe('failed');
});
