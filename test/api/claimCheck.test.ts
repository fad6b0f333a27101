import type { Run } from '@binnacle/protocol';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { signIn, type ApiClient } from '../apiClient';
import {
  createSentenceIdFinder,
  EMPTY_ANSWER,
  type SentenceIdFinder,
} from '../evidenceStep';
import { article, json, openLocalSite } from '../localSite';
import { getPayloads } from './runPayloads';
import { startSharedServer } from './sharedServer';

const QUESTION = 'How long is the Varde bridge?';
const LENGTH_SENTENCE = 'The Varde bridge is 412 m long.';
const FERRY_SENTENCE = 'The Holm ferry carries 90 cars.';

let user: ApiClient;

const site = await openLocalSite({
  '/bridge': article(
    'Bridge facts',
    LENGTH_SENTENCE,
    'It opened on 3 May 1998.',
    'Tolls were dropped in 2004.',
  ),
  '/ferry': article('Ferry facts', FERRY_SENTENCE),
  '/search': (response, { origin, searchParams }) => {
    const path = searchParams.get('q')?.includes('ferry')
      ? '/ferry'
      : '/bridge';
    json({ results: [{ url: origin + path }] })(response);
  },
});
afterAll(site.close);
const server = await startSharedServer({
  env: { SEARCH_URL: site.url, FETCH_ALLOW: site.host },
});

beforeEach(async () => {
  user = await signIn(server);
  await user.allow('research.web', 'weather.lookup');
});

function scriptAnswer(
  createFields: (findId: SentenceIdFinder) => object,
  language = 'en',
) {
  const steps = [
    { tool: 'research.web', queries: ['Varde bridge'], recent: 'no', uses: [] },
  ];
  server.scriptModel(request => {
    const replies = {
      plan: { language, steps, ask: null, write: false, title: 'Varde' },
      answer: {
        ...EMPTY_ANSWER,
        ...createFields(createSentenceIdFinder(request)),
      },
    };
    return replies[request.name];
  });
}

/** Serialises every payload that was streamed or stored for `question`. */
async function collectPayloadJson(question: string) {
  const socket = await user.connect();
  const run = await user.answer(question);
  await socket.next(frame => frame.type === 'completed');
  const streamedComponents = socket.frames.flatMap(
    frame => frame.component ?? [],
  );
  expect(streamedComponents).not.toEqual([]);
  return JSON.stringify(
    [...streamedComponents, ...run.components].map(({ payload }) => payload),
  );
}

function getFirstCardCitation(run: Run) {
  const [citationId] = getPayloads(run, 'card')[0].citations;
  return getPayloads(run, 'citations')
    .flat()
    .find(({ id }) => id === citationId);
}

test('421 appears nowhere when the source says 412 m and the model says 421 m', async () => {
  scriptAnswer(findId => {
    const id = findId('412');
    const cardLines = ['# A 421 m bridge', `It is 421 m long.[${id}]`];
    return {
      lines: [...cardLines, ...cardLines],
      figures: [
        { id, label: 'Length', value: '421 m' },
        { id, label: 'Length of 421 m', value: '412 m' },
      ],
      events: [
        {
          id: findId('1998'),
          date: '1998-05-03',
          label: '421 m bridge opened',
        },
        { id: findId('2004'), date: '2004', label: 'Tolls dropped' },
      ],
      table: {
        title: '421 m',
        columns: ['421', 'Length'],
        rows: [
          { ids: [id], cells: ['Varde bridge', '421 m'] },
          { ids: [id], cells: ['421', '412 m'] },
        ],
      },
      chart: {
        title: '421 m',
        points: ['Varde', 'bridge'].map(x => ({ id, x, y: '421 m' })),
      },
    };
  });
  const payloadJson = await collectPayloadJson(QUESTION);

  // Word boundaries exclude the digits of ports and citation hashes.
  expect(payloadJson).not.toMatch(/\b421\b/);
  expect(payloadJson).toContain(`"body":"${LENGTH_SENTENCE}`);
});

test('a claim that cites an invented sentence id appears nowhere', async () => {
  scriptAnswer(findId => ({
    lines: [
      'An invented source says so.[77]',
      `It is 412 m long.[${findId('412')}][77]`,
    ],
  }));
  const payloadJson = await collectPayloadJson(QUESTION);

  expect(payloadJson).not.toMatch(/invented|\b77\b/);
  expect(payloadJson).toContain('It is 412 m long.');
});

test('an invented URL appears nowhere', async () => {
  scriptAnswer(findId => ({
    lines: [
      '# See invented.example',
      `It is [412 m](https://invented.example) long.[${findId('412')}]`,
    ],
  }));
  expect(await collectPayloadJson(QUESTION)).not.toContain('invented');
});

test('a wrong number in the lead card appears nowhere', async () => {
  server.scriptModel(({ name }) =>
    name === 'lead'
      ? { claims: [{ ids: [1], text: 'The Varde bridge is 421 m long.' }] }
      : undefined,
  );
  const payloadJson = await collectPayloadJson(
    `${QUESTION} What is the weather in Oslo?`,
  );

  expect(payloadJson).toContain('"tone":"lead"');
  expect(payloadJson).not.toMatch(/\b421\b/);
});

test('a German answer from an English source passes the check', async () => {
  const text =
    'Die Brücke ist 412 Meter lang und wurde am 3. Mai 1998 eröffnet.';
  scriptAnswer(
    findId => ({
      lines: [
        '# Länge der Brücke',
        `${text}[${findId('412')}][${findId('1998')}]`,
      ],
    }),
    'de',
  );
  const run = await user.answer('Wie lang ist die Varde-Brücke?');

  expect(getPayloads(run, 'card')).toMatchObject([
    { title: 'Länge der Brücke', body: expect.stringContaining(text) },
  ]);
});

test('citations resolve to their own source after a second search and a reload', async () => {
  const { id: bridgeRunId, conversationId } = await user.answer(QUESTION);
  const { id: ferryRunId } = await user.answer(
    'How many cars does the Holm ferry carry?',
    { conversationId },
  );
  await server.restart();
  const reloadedClient = await signIn(server, user.email);

  expect(
    getFirstCardCitation(await reloadedClient.get(`/runs/${bridgeRunId}`)),
  ).toMatchObject({
    quotes: [LENGTH_SENTENCE],
    url: `${site.url}/bridge#:~:text=${encodeURIComponent(LENGTH_SENTENCE)}`,
  });
  expect(
    getFirstCardCitation(await reloadedClient.get(`/runs/${ferryRunId}`)),
  ).toMatchObject({
    quotes: [FERRY_SENTENCE],
    url: `${site.url}/ferry#:~:text=${encodeURIComponent(FERRY_SENTENCE)}`,
  });
});
