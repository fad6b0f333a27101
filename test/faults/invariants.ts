import assert from 'node:assert/strict';
import type { Run } from '@binnacle/protocol';
import type { Cluster } from './cluster';
import { waitUntil, type ClusterClient } from './clusterClient';

function summarizeRun({ question, state, error, steps, components }: Run) {
  return {
    question,
    state,
    error,
    steps: steps.map(({ tool, status }) => `${tool} ${status}`),
    components: components.map(({ type, order }) => `${type} ${order}`),
  };
}

/** `baseline` answered the same question without faults. */
export function assertMatchesBaseline(run: Run, baseline: Run) {
  assert.deepEqual(summarizeRun(run), summarizeRun(baseline));
}

/** A failing service may fail a run or a step, but never with an internal error. */
export function assertNoInternalError(run: Run) {
  const errors = [run, ...run.steps].map(({ error }) => error);
  assert.doesNotMatch(errors.join('\n'), /went wrong on the server/);
}

/** Compares the database with `runs`, which holds every accepted message's and task's result. */
export async function assertExactlyOnce(
  { database }: Cluster,
  clients: ClusterClient[],
  runs: Run[],
) {
  await waitUntil('an empty job queue', async () => {
    const jobs = await database.query('select id from graphile_worker.jobs');
    return jobs.length === 0;
  });
  const [counts] = await database.query(
    `select
      (select count(*)::int from runs where user_id = any($1)) as "runCount",
      (select count(*)::int from journal_entries
        where user_id = any($1) and body ilike '%ferry%') as "entryCount"`,
    [clients.map(({ userId }) => userId)],
  );
  const journalWrites = runs
    .flatMap(({ steps }) => steps)
    .filter(
      ({ tool, status }) => tool === 'journal.write' && status === 'done',
    );
  assert.deepEqual(counts, {
    runCount: runs.length,
    entryCount: journalWrites.length,
  });
}

export async function assertChainIntact({ sendRequest }: ClusterClient) {
  assert.deepEqual(await sendRequest('POST', '/audit/verify', {}), {
    intact: true,
  });
}

export async function assertNodesHealthy({ nodes }: Cluster) {
  for (const { url } of nodes) {
    const healthUrl = `${url}/health`;
    await waitUntil(healthUrl, async () => (await fetch(healthUrl)).ok);
  }
}
