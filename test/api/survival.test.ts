import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { signIn } from '../apiClient';
import {
  createProbeTools,
  probeCard,
  PROBE_TOOLS,
  recordEffect,
} from '../probeTools';
import { createScratchDatabase } from '../scratchDatabase';
import { startTestServer } from '../testServer';
import { bodiesOf, probeServer, statusesOf } from './probeServer';

const AWKWARD = `${'長い'.repeat(20_000)} \0 \ud83d`;
const { server, plan, newUser, release } = probeServer(async ({ text }) =>
  text === 'awkward' ? { tiles: [probeCard('result', AWKWARD)] } : undefined,
);

test('the same message sent twice makes one run', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['journal.write', 'once']);
  const { id: conversationId } = await user.post('/conversations', {});
  const message = { id: randomUUID(), conversationId };
  const [first, second] = await Promise.all([
    user.answer('Save it', message),
    user.answer('Save it', message),
  ]);
  expect(second.id).toBe(first.id);
  expect(user.texts()).toEqual(['once']);
  const { items } = await user.get(`/conversations/${conversationId}/messages`);
  expect(items).toHaveLength(2);
});

test('a large component with broken characters reaches the socket whole', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['research.web', 'awkward']);
  expect(bodiesOf(await user.answer('Go'))).toEqual([AWKWARD]);
  const { component } = await user.socket.next(frame => frame.component);
  expect(component.payload.body).toBe(AWKWARD);
});

describe('Stop', () => {
  test('while planning closes the model’s connection', async () => {
    const user = await newUser();
    server().scriptModel(() => new Promise(() => {}));
    const run = await user.ask('Think');
    await expect.poll(server().model.openConnections).toBe(1);
    user.socket.send({ type: 'stop', runId: run.id });
    await expect.poll(server().model.openConnections).toBe(0);
    expect((await user.settled(run)).state).toBe('cancelled');
  });

  test('while working keeps what arrived, and starts nothing more', async () => {
    const user = await newUser(...PROBE_TOOLS);
    plan(
      ['weather.lookup', 'quick'],
      ['research.web', 'hold stopped'],
      ['journal.write', 'later', [2]],
    );
    const run = await user.ask('Three things');
    await user.runWhen(run, ({ components }) => components.length === 2);
    user.socket.send({ type: 'stop', runId: run.id });

    await expect.poll(() => user.calls()[1]?.step.signal.aborted).toBe(true);
    const stopped = await user.settled(run);
    expect(stopped).toMatchObject({ state: 'cancelled', placeholders: [] });
    expect(bodiesOf(stopped)).toEqual(['found quick', 'early hold stopped']);
    expect(user.texts()).not.toContain('later');
  });

  test('at a prompt closes it, and a late answer does nothing', async () => {
    const user = await newUser();
    plan(['research.web', 'news']);
    const run = await user.runWhen(await user.ask('News?'), r => r.prompt);
    user.socket.send({ type: 'stop', runId: run.id });
    await user.reply(run, 'always');
    expect((await user.settled(run)).state).toBe('cancelled');
    expect(user.texts()).toEqual([]);
  });
});

test('a restart keeps the open prompt, and hands unfinished steps over', async () => {
  const user = await newUser('journal.read', 'journal.write');
  plan(
    ['journal.write', 'finished'],
    ['journal.read', 'hold over restart'],
    ['research.web', 'asked'],
  );
  const { id: runId, prompt } = await user.runWhen(
    await user.ask('Three things'),
    run => run.prompt && run.components.length === 2,
  );
  await server().restart(() => release('hold over restart'));

  expect((await user.get(`/runs/${runId}`)).prompt).toEqual(prompt);
  const socket = await user.connect();
  socket.send({
    type: 'answer_permission',
    runId,
    promptId: prompt!.id,
    answer: 'once',
  });
  const run = await user.settled({ id: runId });
  expect(statusesOf(run)).toEqual(['done', 'done', 'done']);
  expect(user.texts().filter(text => text === 'finished')).toHaveLength(1);
});

test.concurrent.for(['SIGKILL', 'SIGSTOP'] as const)(
  'after %s another process finishes the run, repeating no step and no effect',
  async (signal, { onTestFinished: afterwards }) => {
    const database = await createScratchDatabase();
    await database.query('create table effects (text text)');
    const doomed = fork('test/probeProcess.ts', [database.url], {
      execArgv: ['--import', 'tsx'],
    });
    afterwards(database.drop);
    afterwards(() => void doomed.kill('SIGKILL'));
    const [url] = await once(doomed, 'message');
    const first = await signIn({ url });
    await first.allow('journal.write');
    const run = await first.ask('Two things');
    await first.runWhen(run, r => r.components[1] && r.placeholders[0]);

    const probes = createProbeTools(recordEffect);
    probes.release('hold unfinished');
    const heir = await startTestServer({
      database,
      createTools: probes.createTools,
    });
    afterwards(() => heir.close());
    const second = await signIn(heir, first.email);
    doomed.kill(signal);
    const finished = await second.settled(run);

    if (signal === 'SIGSTOP') {
      doomed.send('hold unfinished');
      doomed.kill('SIGCONT');
      await first.decide('journal.read', 'denied');
      expect(await first.settled(run)).toEqual(finished);
    }
    expect(bodiesOf(finished)).toEqual([
      'found finished',
      'found hold unfinished',
    ]);
    expect(probes.callsOf(first.userId)).toMatchObject([
      { text: 'hold unfinished' },
    ]);
    expect(await database.query('select text from effects order by 1')).toEqual(
      [{ text: 'finished' }, { text: 'hold unfinished' }],
    );
  },
);
