import { sectionOf } from '@binnacle/protocol';
import { expect, test } from 'vitest';
import { planOf, PROBE_TOOLS } from '../probeTools';
import { bodiesOf, probeServer, statusesOf } from './probeServer';

const { plan, reply, newUser, release } = probeServer();
const packingList = {
  parts: [{ type: 'card', title: 'Packing list', body: 'A warm coat' }],
};

test('independent steps run side by side, and each shows when it is ready', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['weather.lookup', 'hold Lisbon'], ['weather.lookup', 'hold Porto']);
  const run = await user.ask('Lisbon or Porto?');
  await expect.poll(user.texts).toEqual(['hold Lisbon', 'hold Porto']);

  release('hold Porto');
  const partly = await user.runWhen(
    run,
    ({ steps, placeholders }) => steps[1]?.status === 'done' && placeholders[0],
  );
  expect(bodiesOf(partly)).toEqual(['early hold Lisbon', 'found hold Porto']);

  release('hold Lisbon');
  const { components } = await user.settled(run);
  expect(components[0]?.payload).toMatchObject({ tone: 'lead' });
  expect(components.map(({ order }) => sectionOf(order))).toEqual([
    'answer',
    'detail',
    'detail',
  ]);
  expect(partly.placeholders).toHaveLength(2);
  for (const placeholder of partly.placeholders) {
    expect(components).toContainEqual(expect.objectContaining(placeholder));
  }
});

test('a plan stops at twelve steps', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(
    ...Array.from({ length: 15 }, (_, n): [string, string] => [
      'weather.lookup',
      `town ${n}`,
    ]),
  );
  await user.answer('Everywhere');
  expect(user.calls()).toHaveLength(12);
});

test('a step takes an earlier step’s result', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['research.web', 'figure'], ['journal.write', 'save', [1]]);
  await user.answer('Find it and save it');
  expect(user.calls()[1]?.step.inputs).toMatchObject([
    { findings: [{ text: 'It found figure.' }] },
  ]);
});

test('a failure or denial is explained, and sinks only the steps that needed it', async () => {
  const user = await newUser(...PROBE_TOOLS);
  await user.decide('journal.read', 'denied');
  plan(
    ['research.web', 'failing search'],
    ['journal.write', 'save one', [1]],
    ['journal.read', 'diary'],
    ['journal.write', 'save two', [3]],
    ['weather.lookup', 'Oslo'],
  );
  const run = await user.answer('Five things');
  expect(run.state).toBe('completed');
  expect(bodiesOf(run)).toEqual([
    'found Oslo',
    'Because of failing search.',
    'It needed the result of Probe research.web, which failed.',
    'You have denied Probe journal.read.',
    'It needed the result of Probe journal.read, which was denied.',
  ]);
});

test('a run whose every step broke fails with the cause', async () => {
  const user = await newUser(...PROBE_TOOLS);
  plan(['research.web', 'failing alone']);
  expect(await user.answer('One thing')).toMatchObject({
    state: 'failed',
    error: 'Because of failing alone.',
  });
});

test('a request that needs no tool is answered, and marked unchecked', async () => {
  const user = await newUser();
  reply({ plan: { ...planOf(), write: true }, reply: packingList });
  const { components } = await user.answer('What should I pack?');
  expect(components).toMatchObject([
    { payload: { body: 'A warm coat', tone: 'unchecked' } },
  ]);
});

test('the model’s recollection never replaces a denied tool', async () => {
  const user = await newUser();
  await user.decide('weather.lookup', 'denied');
  const withWeather = planOf(['weather.lookup', 'Oslo']);
  reply({ plan: { ...withWeather, write: true }, reply: packingList });
  const run = await user.answer('What should I pack for the weather in Oslo?');
  expect(statusesOf(run)).toEqual(['denied']);
  expect(JSON.stringify(run)).not.toContain('warm coat');
});

test('a vague request gets one question back', async () => {
  const user = await newUser();
  reply({ plan: { ...planOf(), ask: 'Which town?' } });
  expect(bodiesOf(await user.answer('Weather?'))).toEqual(['Which town?']);
});

test('the plan names the conversation once, and never over the user’s title', async () => {
  const user = await newUser(...PROBE_TOOLS);
  const own = await user.post('/conversations', { title: 'Mine' });
  plan(['weather.lookup', 'Oslo']);
  const { conversationId } = await user.answer('Weather in Oslo');
  reply({ plan: { ...planOf(['weather.lookup', 'Bergen']), title: 'Later' } });
  await user.answer('And Bergen?', { conversationId });
  await user.answer('And Bergen?', { conversationId: own.id });

  const { items } = await user.get('/conversations');
  expect(items).toMatchObject([{ title: 'Mine' }, { title: 'Planned title' }]);
});
