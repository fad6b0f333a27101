import type { Run } from '@binnacle/protocol';
import { beforeAll, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let user: ApiClient;
let threeStepRun: Run;

beforeAll(async () => {
  user = await signIn(server);
  await user.allow('data.forecast', 'research.web', 'weather.lookup');
  threeStepRun = await user.answer(
    'Forecast 10, 12, 14, 16, 18, 20. What is the weather in Leeds this week? What changed in heat pump grants?',
  );
});

test('a weather dashboard starts with the answer in words', async () => {
  const run = await user.answer('Will it rain in Oslo tomorrow?');
  expect(run.components[0]).toMatchObject({
    type: 'card',
    payload: { body: expect.stringMatching(/precipitation .* chance/) },
  });
});

test('a lead card replaces the weather headline', () => {
  const leadCards = getPayloads(threeStepRun, 'card').filter(
    ({ tone }) => tone === 'lead',
  );
  expect(leadCards).toMatchObject([{ title: 'In short' }]);
});

test('a long lead card has one list item per claim', () => {
  const [{ body }] = getPayloads(threeStepRun, 'card');
  expect(body.match(/^- /gm)).toHaveLength(3);
});

test('with three steps, one metric of each precedes the first chart', () => {
  const types = threeStepRun.components.map(({ type }) => type);
  expect(types.slice(0, 5)).toEqual([
    'card',
    'metric',
    'metric',
    'metric',
    'chart',
  ]);
});
