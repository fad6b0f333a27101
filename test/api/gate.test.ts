import { describe, expect, test } from 'vitest';
import { signIn } from '../apiClient';
import { bodiesOf, probeServer, statusesOf } from './probeServer';

const { server, plan, newUser, release } = probeServer();

async function decisionOn(user: any, tool: string) {
  const { items } = await user.get('/permissions');
  return items.find((each: any) => each.tool === tool).decision;
}

describe('permission', () => {
  test('every tool starts unset and never changed', async () => {
    const { items } = await (await newUser()).get('/permissions');
    expect(items).toHaveLength(4);
    for (const permission of items) {
      expect(permission).toMatchObject({ decision: 'unset', updatedAt: null });
    }
  });

  test('Allow once covers all of that run’s uses, and no later run', async () => {
    const user = await newUser();
    plan(['weather.lookup', 'Lisbon'], ['weather.lookup', 'Porto']);
    const run = await user.ask('Lisbon or Porto?');

    expect(await user.reply(run, 'once')).toMatchObject({
      name: 'Probe weather.lookup',
      purpose: 'Stands for weather.lookup.',
      outgoing: ['Lisbon', 'Porto'],
    });
    expect(statusesOf(await user.settled(run))).toEqual(['done', 'done']);
    expect(await decisionOn(user, 'weather.lookup')).toBe('unset');

    const again = await user.ask('Again');
    await user.runWhen(again, ({ state }) => state === 'awaiting_permission');
    expect(user.texts()).toEqual(['Lisbon', 'Porto']);
  });

  test.each([
    ['always', 'allowed', 'done'],
    ['deny', 'denied', 'denied'],
  ])(
    '"%s" is stored, and never asked again',
    async (answer, decision, status) => {
      const user = await newUser();
      plan(['research.web', 'news']);
      const run = await user.ask('News?');
      await user.reply(run, answer);
      expect(statusesOf(await user.settled(run))).toEqual([status]);
      expect(await decisionOn(user, 'research.web')).toBe(decision);

      expect(statusesOf(await user.answer('More news?'))).toEqual([status]);
      const uses = (await user.audit()).filter(e => e.action === 'tool.use');
      expect(uses.map(({ outcome }) => outcome)).toEqual([decision, decision]);
    },
  );

  test('prompts come one at a time while allowed steps carry on', async () => {
    const user = await newUser('journal.read');
    plan(['research.web', 'a'], ['weather.lookup', 'b'], ['journal.read', 'c']);
    const run = await user.ask('Three things');

    const waiting = await user.runWhen(
      run,
      ({ steps, prompt }) => prompt && steps[2]?.status === 'done',
    );
    expect(bodiesOf(waiting)).toEqual(['found c']);
    expect(await user.reply(run, 'deny')).toMatchObject({ outgoing: ['a'] });
    expect(await user.reply(run, 'once')).toMatchObject({ outgoing: ['b'] });

    const done = await user.settled(run);
    expect(done.state).toBe('completed');
    expect(statusesOf(done)).toEqual(['denied', 'done', 'done']);
    expect(bodiesOf(done)).toContain('You have denied Probe research.web.');
  });

  test('an answer reaches a run whose other steps are still working', async () => {
    const user = await newUser('journal.read');
    plan(['journal.read', 'hold slow'], ['research.web', 'quick']);
    const run = await user.ask('Two things');
    await user.reply(run, 'once');
    const partly = await user.runWhen(run, r => r.steps[1]?.status === 'done');
    expect(statusesOf(partly)).toEqual(['pending', 'done']);
    release('hold slow');
  });

  test('the first device to answer wins, and the other hears the prompt close', async () => {
    const user = await newUser();
    const other = await (await signIn(server(), user.email)).connect();
    plan(['research.web', 'news']);
    const run = await user.ask('News?');
    const { id: promptId } = await user.reply(run, 'once');

    await other.next(frame => frame.promptId === promptId);
    other.send({
      type: 'answer_permission',
      runId: run.id,
      promptId,
      answer: 'deny',
    });
    other.send({ type: 'ping' });
    await other.next(frame => frame.type === 'pong');

    expect(statusesOf(await user.settled(run))).toEqual(['done']);
    expect(await decisionOn(user, 'research.web')).toBe('unset');
  });

  test('a decision on the Permissions screen settles every open prompt', async () => {
    const user = await newUser('journal.read');
    plan(['research.web', 'parked']);
    const parked = await user.runWhen(await user.ask('One'), r => r.prompt);
    plan(['research.web', 'busy'], ['journal.read', 'hold meanwhile']);
    const busy = await user.runWhen(await user.ask('Two'), r => r.prompt);

    await user.allow('research.web');
    expect(statusesOf(await user.settled(parked))).toEqual(['done']);
    const resumed = await user.runWhen(
      busy,
      r => r.steps[0]?.status === 'done',
    );
    expect(resumed.prompt).toBeUndefined();
    release('hold meanwhile');
  });

  test('a denial in mid-run stops the next use, even after Allow once', async () => {
    const user = await newUser();
    plan(['research.web', 'hold first'], ['research.web', 'second', [1]]);
    const run = await user.ask('One, then another');
    await user.reply(run, 'once');
    await expect.poll(user.texts).toEqual(['hold first']);

    await user.decide('research.web', 'denied');
    release('hold first');
    expect(statusesOf(await user.settled(run))).toEqual(['done', 'denied']);
    expect(user.texts()).toEqual(['hold first']);
  });

  test('a waiting prompt holds no job, and fails the run after ten minutes', async () => {
    const user = await newUser();
    plan(['research.web', 'news']);
    const run = await user.runWhen(await user.ask('News?'), r => r.prompt);
    const lifetime = Date.parse(run.prompt!.expiresAt) - +server().clock.now();
    expect(Math.round(lifetime / 60_000)).toBe(10);
    await expect
      .poll(() => server().database.query('select 1 from graphile_worker.jobs'))
      .toEqual([]);

    server().clock.advance(lifetime);
    await user.reply(run, 'once');
    const failed = await user.settled(run);
    expect(failed).toMatchObject({
      state: 'failed',
      error: 'Permission not given',
    });
    expect(failed.prompt).toBeUndefined();
    expect(user.texts()).toEqual([]);
  });
});

describe('private data', () => {
  test.each([
    [true, 'confirmed', ['diary', 'derived text']],
    [false, 'rejected', ['diary']],
  ])(
    'a query drawn from it is confirmed first (%s)',
    async (yes, outcome, texts) => {
      const user = await newUser('journal.read', 'research.web');
      plan(['journal.read', 'diary'], ['research.web', 'the topic', [1]]);
      const run = await user.ask('Look up what I wrote about');

      expect(await user.reply(run, yes)).toMatchObject({
        kind: 'confirmation',
        outgoing: ['derived text'],
        action: { kind: 'disclose', derivedFrom: ['journal'] },
      });
      expect((await user.settled(run)).state).toBe('completed');
      expect(user.texts()).toEqual(texts);
      expect(await user.audit()).toContainEqual(
        expect.objectContaining({ tool: 'research.web', outcome }),
      );
    },
  );

  test('its origin follows it into later turns, and so does a denial', async () => {
    const user = await newUser('journal.read', 'journal.write', 'research.web');
    plan(['journal.read', 'secret']);
    const { conversationId } = await user.answer('Read my journal');
    plan(['journal.write', 'copy', [0]]);
    await user.answer('Copy that', { conversationId });
    plan(['research.web', 'that', [0]]);
    const run = await user.ask('Search for that', { conversationId });
    expect(await user.reply(run, true)).toMatchObject({ kind: 'confirmation' });
    await user.settled(run);

    await user.decide('journal.read', 'denied');
    const refused = await user.answer('And once more', { conversationId });
    expect(bodiesOf(refused)).toEqual(['You have denied Probe journal.read.']);

    const plans = server().model.requests.filter(({ name }) => name === 'plan');
    expect(plans.at(-1)?.input).toContain('Search for that');
    expect(plans.at(-1)?.input).not.toMatch(/found|derived text/);
  });
});
