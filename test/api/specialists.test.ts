import type { Run } from '@binnacle/protocol';
import { beforeEach, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let user: ApiClient;

beforeEach(async () => {
  user = await signIn(server);
  await user.allow('research.web', 'summarise.page', 'weather.lookup');
});

function getCitations(run: Run) {
  return getPayloads(run, 'citations').flat();
}

function expectAllCited(run: Run, citationIdLists: string[][]) {
  const quotedIds = getCitations(run)
    .filter(({ quotes }) => quotes.length > 0)
    .map(({ id }) => id);
  expect(citationIdLists).not.toEqual([]);
  for (const [citationId] of citationIdLists) {
    expect(quotedIds).toContain(citationId);
  }
}

test('a comparison gets a table with a citation on each row', async () => {
  const run = await user.answer('Compare the Wren, Heron and Pelican e-bikes');
  expectAllCited(run, getPayloads(run, 'table')[0].rowCitations);
});

test('a history gets a timeline with a citation on each event', async () => {
  const run = await user.answer(
    'What is the history of Skerry Point lighthouse?',
  );
  const [{ items }] = getPayloads(run, 'timeline');
  expectAllCited(
    run,
    items.map(({ citations }) => citations),
  );
});

test('a trend gets a cited chart', async () => {
  const run = await user.answer(
    'How have electric car sales grown over the years?',
  );
  expectAllCited(
    run,
    getPayloads(run, 'chart').map(({ citations }) => citations),
  );
});

test('the summary of a linked PDF cites page numbers', async () => {
  const run = await user.answer(
    `Summarise ${server.standIns.webUrl}/heat-pumps/running-costs.pdf`,
  );
  const pageNumbers = new Set(getCitations(run).map(({ page }) => page));
  expect(pageNumbers.size).toBeGreaterThan(1);
  expect(pageNumbers).not.toContain(undefined);
});

test('the lead card combines the findings of research and weather', async () => {
  const run = await user.answer(
    'What changed in heat pump grants? Will it rain in Oslo tomorrow?',
  );
  expect(run.components[0]?.payload).toMatchObject({
    tone: 'lead',
    body: expect.stringMatching(/\[\^\w+\].*Oslo/s),
  });
});

test('a follow-up keeps the tool and period of the previous question', async () => {
  const { conversationId } = await user.answer(
    'Will it rain in Oslo tomorrow?',
  );
  const followUpRun = await user.answer('and Bergen?', { conversationId });
  const explicitRun = await user.answer('Will it rain in Bergen tomorrow?');

  expect(getPayloads(followUpRun, 'table')).toEqual([
    getPayloads(explicitRun, 'table')[0],
  ]);
});

test('a research follow-up with a pronoun keeps the previous topic', async () => {
  const { conversationId } = await user.answer(
    'What is the history of Skerry Point lighthouse?',
  );
  const run = await user.answer('How tall is it?', { conversationId });
  expect(getPayloads(run, 'card')[0].body).toContain('41 metres');
});

test('"Paris, Texas" resolves to the United States', async () => {
  const run = await user.answer('Weather in Paris, Texas');
  expect(getPayloads(run, 'table')[0].caption).toContain(
    'Texas, United States',
  );
});

test('a client that reconnects in mid-run ends with each component once', async () => {
  let releaseAnswer = () => {};
  const answerReleased = new Promise<void>(
    resolve => (releaseAnswer = resolve),
  );
  server.scriptModel(({ name }) =>
    name === 'answer' ? answerReleased : undefined,
  );
  const droppedSocket = await user.connect();
  const run = await user.ask('What changed in heat pump grants?');
  await droppedSocket.next(frame => frame.component?.type === 'card');
  droppedSocket.close();

  const socket = await user.connect();
  const snapshot: Run = await user.get(`/runs/${run.id}`);
  releaseAnswer();
  await socket.next(frame => frame.type === 'completed');

  const receivedComponents = [
    ...snapshot.components,
    ...socket.frames.flatMap(frame => frame.component ?? []),
  ];
  const { components } = await user.settled(run);
  expect(new Set(receivedComponents.map(({ id }) => id))).toEqual(
    new Set(components.map(({ id }) => id)),
  );
});

test('a save after research is confirmed once, by code', async () => {
  await user.allow('journal.write');
  const run = await user.answer(
    'Research heat pump grants and save it to my journal',
  );
  expect(JSON.stringify(run.components).match(/Saved “/g)).toHaveLength(1);
});

async function summariseSecondSource() {
  const research = await user.answer('What changed in heat pump grants?');
  const summary = await user.answer('Summarise the second source', {
    conversationId: research.conversationId,
  });
  return { research, summary };
}

test('a follow-up summarises a source of the previous answer', async () => {
  const { research, summary } = await summariseSecondSource();
  const [, expectedTitle] = new Set(
    getCitations(research).map(({ title }) => title),
  );
  expect(getCitations(summary)[0].title).toBe(expectedTitle);
});

test('a derived URL that no earlier result cites is refused', async () => {
  const url = `${server.standIns.webUrl}/coffee/prices-rise`;
  server.scriptModel(({ name }) =>
    name === 'arguments' ? { url } : undefined,
  );
  const { summary } = await summariseSecondSource();
  expect(summary.steps).toMatchObject([{ status: 'denied' }]);
});
