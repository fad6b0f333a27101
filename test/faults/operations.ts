// Each operation acts as a user would, and throws if its result violates an invariant.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isFinal, type Message, type Run } from '@binnacle/protocol';
import type { Cluster } from './cluster';
import { waitUntil, type ClusterClient } from './clusterClient';
import type { Random } from './random';

const EDITS_PER_ENTRY = 5;
const EDIT_INTERVAL_MS = 200;
const UPLOAD_INTERVAL_MS = 3000;
const HALF_DAY_MS = 12 * 3_600_000;

export const QUESTIONS = {
  weather: 'What is the weather in Lisbon and Porto tomorrow?',
  journal: 'Write in my journal: the ferry was late',
  research: 'Research the demand for canals',
};

export interface WorkloadContext {
  cluster: Cluster;
  client: ClusterClient;
  random: Random;
}

/** Returns the final state of the only run in `conversationId`. */
async function waitForAnswer(
  { sendRequest }: ClusterClient,
  conversationId: string,
): Promise<Run> {
  const path = `/conversations/${conversationId}/messages`;
  return waitUntil(`a final run in ${path}`, async () => {
    const messages: Message[] = (await sendRequest('GET', path)).items;
    const { run, components = [] } = messages.at(-1) ?? {};
    return run && isFinal(run.state) ? { ...run, components } : undefined;
  });
}

export async function askQuestion(client: ClusterClient, text: string) {
  const id = randomUUID();
  await client.sendRequest('POST', '/conversations', { id });
  await client.sendRequest('POST', `/conversations/${id}/messages`, {
    id: randomUUID(),
    text,
  });
  return waitForAnswer(client, id);
}

export async function runScheduledTask(
  { cluster, client }: WorkloadContext,
  prompt: string,
) {
  const task = await client.sendRequest('POST', '/tasks', {
    id: randomUUID(),
    prompt,
    recurrence: 'daily',
    timeOfDay: new Date(Date.now() + HALF_DAY_MS).toISOString().slice(11, 16),
    timezone: 'UTC',
  });
  // The API schedules whole minutes only.
  await cluster.database.query(
    'update scheduled_tasks set next_run_at = now() where id = $1',
    [task.id],
  );
  const run = await waitForAnswer(client, task.conversationId);
  // Stays under MAX_TASKS_PER_USER. A retried DELETE request could return 404.
  await cluster.database.query('delete from scheduled_tasks where id = $1', [
    task.id,
  ]);
  return run;
}

export async function editJournalEntry({ client }: WorkloadContext) {
  const path = `/journal/${randomUUID()}`;
  let baseRevisions: string[] = [];
  for (let index = 0; index < EDITS_PER_ENTRY; index += 1) {
    const edit = { revision: randomUUID(), body: `Edit ${index}` };
    await client.sendRequest('PUT', path, {
      ...edit,
      baseRevisions,
      date: '2027-01-01',
      updatedAt: new Date().toISOString(),
    });
    await sleep(EDIT_INTERVAL_MS);
    const { revision, body, versionCount } = await client.sendRequest(
      'GET',
      path,
    );
    assert.deepEqual(
      { revision, body, versionCount },
      { ...edit, versionCount: 0 },
    );
    baseRevisions = [revision];
  }
}

export async function uploadAttachment({ client }: WorkloadContext) {
  const form = new FormData();
  form.set('file', new Blob(['The ferry leaves at noon.']), 'notes.txt');
  const { id } = await client.sendRequest('POST', '/attachments', form);
  const finalState = await waitUntil(`attachment ${id}`, async () => {
    const { state } = await client.sendRequest('GET', `/attachments/${id}`);
    return state !== 'processing' && state;
  });
  assert.equal(finalState, 'ready');
  await sleep(UPLOAD_INTERVAL_MS);
}
