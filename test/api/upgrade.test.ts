import type { Run } from '@binnacle/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { startDueTasks } from '../../server/src/schedules/scheduler';
import { signIn } from '../apiClient';
import { uploadProcessedFile } from '../attachmentClient';
import { createMovableClock } from '../movableClock';
import { RELEASES } from '../upgrade/releases';
import { readFixture, restoreDatabase } from '../upgrade/restoreDatabase';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';

describe.each(RELEASES)('a database of release $version', async release => {
  const { version, migrationCount } = release;
  const session = JSON.parse(await readFixture(version, 'session.json'));
  const replies = JSON.parse(await readFixture(version, 'replies.json'));
  const database = await restoreDatabase(version, migrationCount);
  afterAll(database.drop);
  // Keeps the recorded session and prompt from expiring.
  const clock = createMovableClock();
  clock.set(session.recordedAt);
  const server = await startSharedServer({ database, clock });
  const user = await signIn(server, session.email, session.tokens);

  // Read before any test changes the account.
  const currentReplies = new Map<string, unknown>();
  for (const path of Object.keys(replies)) {
    currentReplies.set(path, await user.get(path));
  }

  function findRecordedRun(question: string): Run {
    return Object.values<any>(replies)
      .flatMap(({ items = [] }) => items)
      .find(({ run }) => run?.question === question).run;
  }

  function askFollowUp(recordedQuestion: string, question: string) {
    const { conversationId } = findRecordedRun(recordedQuestion);
    return user.answer(question, { conversationId });
  }

  test.each(Object.keys(replies))('returns the recorded GET %s', path => {
    expect(currentReplies.get(path)).toMatchObject(replies[path]);
  });

  test('keeps a denied tool denied', async () => {
    expect((await user.get('/permissions')).items).toContainEqual(
      expect.objectContaining({ tool: 'journal.write', decision: 'denied' }),
    );
  });

  test('finds a journal entry by a word of its body', async () => {
    expect((await user.get('/journal?q=canal')).items).toHaveLength(1);
  });

  test('continues its audit chain', async () => {
    await user.allow('journal.read');
    expect(await user.post('/audit/verify', {})).toEqual({ intact: true });
  });

  test.each([
    [
      'an attached table',
      'Forecast the sales',
      'What is the total of Sales?',
      100,
    ],
    ['a workspace table', 'Read costs.csv in my workspace', 'Total it', 42],
  ])(
    'totals %s in a follow-up',
    async (_, recordedQuestion, question, value) => {
      const run = await askFollowUp(recordedQuestion, question);
      expect(getPayloads(run, 'metric')).toContainEqual(
        expect.objectContaining({ value }),
      );
    },
  );

  test('reads an archive member in a follow-up', async () => {
    const run = await askFollowUp(
      'Where is the rope?',
      'What does notes.txt say about the shed?',
    );
    expect(getPayloads(run, 'card')[0].body).toContain(
      'The rope is in the shed',
    );
  });

  test('reads a new file with its format handler', async () => {
    const gpx = '<?xml version="1.0"?><gpx><name>Cliff path</name></gpx>';
    const attachment = await uploadProcessedFile(user, 'cliff.gpx', gpx);
    expect(attachment.extractedText).toContain('Cliff path');
  });

  test('resumes the run that was waiting for permission', async () => {
    const run = findRecordedRun('What is the weather in Oslo today?');
    const socket = await user.connect();
    const ids = { runId: run.id, promptId: run.prompt!.id };
    socket.send({ type: 'answer_permission', ...ids, answer: 'once' });
    expect((await user.settled(run)).steps).toMatchObject([{ status: 'done' }]);
  });

  test('runs its scheduled task when it is due', async () => {
    const [task] = replies['/tasks'].items;
    // A clock of its own, because advancing the server's would expire the waiting run.
    const dueClock = { now: () => new Date(task.nextRunAt) };
    await startDueTasks({ ...server.context, clock: dueClock });
    const { items } = await user.get(
      `/conversations/${task.conversationId}/messages`,
    );
    expect((await user.settled(items[0].run)).state).toBe('completed');
  });
});
