import type { Citation, Run } from '@binnacle/protocol';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { MOORING_AGREEMENT } from '../../dev/samples/mooringAgreement';
import { renderPdf } from '../../dev/sampleWeb/renderPdf';
import { signIn, type ApiClient } from '../apiClient';
import { uploadFile } from '../attachmentClient';
import { archiveSampleFiles } from '../sampleFiles';
import { startSharedServer } from './sharedServer';

const server = await startSharedServer();
let client: ApiClient;

beforeEach(async () => {
  server.model.requests.length = 0;
  client = await signIn(server);
  await client.allow('files.read', 'summarise.document', 'research.web');
});

function getCitations({ components }: Run) {
  return components.find(({ type }) => type === 'citations')
    ?.payload as Citation[];
}

const getDashboardJson = ({ components }: Run) => JSON.stringify(components);

function scriptPlan(steps: object[]) {
  const plan = {
    language: 'en',
    remember: [],
    steps,
    ask: null,
    write: false,
    title: 'Files',
  };
  server.scriptModel(({ name }) => (name === 'plan' ? plan : undefined));
}

async function uploadAgreement() {
  const pdf = await renderPdf(MOORING_AGREEMENT);
  return { attachmentIds: [(await uploadFile(client, 'mooring.pdf', pdf)).id] };
}

test('files.read cites the file, page and sentence', async () => {
  const { attachmentIds } = await uploadAgreement();
  const run = await client.answer('How much is the deposit?', {
    attachmentIds,
  });
  expect(getCitations(run)).toContainEqual(
    expect.objectContaining({
      attachmentId: attachmentIds[0],
      source: 'mooring.pdf',
      page: 2,
      quotes: [
        'The deposit is £400, and is returned within 21 days of the boat leaving.',
      ],
    }),
  );
});

test('a follow-up reads the file of an earlier message', async () => {
  const { conversationId } = await client.answer(
    'How much is the deposit?',
    await uploadAgreement(),
  );
  const run = await client.answer('What is the speed limit?', {
    conversationId,
  });
  expect(getDashboardJson(run)).toContain('4 knots');
});

test('files.read finds a sentence at the end of a long file', async () => {
  const lines = Array.from(
    { length: 8000 },
    (_, index) => `Berth ${index} was inspected and found sound.`,
  );
  const text = [...lines, 'The gate code is 7391.'].join('\n\n');
  const { id } = await uploadFile(client, 'log.txt', text);
  const run = await client.answer('What is the gate code?', {
    attachmentIds: [id],
  });
  expect(getCitations(run)[0]?.quotes).toEqual(['The gate code is 7391.']);
});

test('a summary of a table states its true row count', async () => {
  const rows = Array.from(
    { length: 159 },
    (_, index) => `boat ${index},${index}`,
  );
  const { id } = await uploadFile(
    client,
    'boats.csv',
    ['name,length', ...rows].join('\n'),
  );
  scriptPlan([{ tool: 'summarise.document', file: '', uses: [] }]);
  const run = await client.answer('Summarise this', { attachmentIds: [id] });
  expect(getDashboardJson(run)).toContain('Rows: 159');
});

test('summarise.document cites several pages', async () => {
  const run = await client.answer('Summarise this', await uploadAgreement());
  expect(run.steps).toMatchObject([
    { tool: 'summarise.document', status: 'done' },
  ]);
  expect(
    new Set(getCitations(run).map(({ page }) => page)).size,
  ).toBeGreaterThan(2);
});

test('the planner receives the file name and none of its text', async () => {
  await client.answer('How much is the deposit?', await uploadAgreement());
  const { input } = server.model.requests.find(({ name }) => name === 'plan')!;
  expect(input).toContain('Attached: "mooring.pdf"');
  expect(input).not.toContain('£400');
});

test('an unreadable file is reported beside the answer', async () => {
  const { attachmentIds } = await uploadAgreement();
  const { id } = await uploadFile(client, 'blank.txt', '');
  const run = await client.answer('How much is the deposit?', {
    attachmentIds: [id, ...attachmentIds],
  });
  expect(getDashboardJson(run)).toMatch(
    /£400.*blank.*empty|blank.*empty.*£400/,
  );
});

test.each(['How much is the deposit?', 'Summarise this'])(
  'with files.read denied, "%s" sends no file text to the model',
  async question => {
    await client.decide('files.read', 'denied');
    const run = await client.answer(question, await uploadAgreement());
    expect(run.steps).toMatchObject([{ status: 'denied' }]);
    expect(JSON.stringify(server.model.requests)).not.toContain('£400');
  },
);

test('a search derived from a file needs confirmation', async () => {
  scriptPlan([
    { tool: 'files.read', topic: 'deposit', file: '', uses: [] },
    {
      tool: 'research.web',
      queries: ['research that'],
      recent: 'no',
      uses: [1],
    },
  ]);
  const run = await client.ask(
    'Is the deposit typical?',
    await uploadAgreement(),
  );
  const { prompt } = await client.runWhen(run, current => current.prompt);
  expect(prompt).toMatchObject({
    action: { kind: 'disclose', derivedFrom: ['files'] },
    outgoing: [expect.stringContaining('400')],
  });
});

test('an archive member is cited by its path', async () => {
  const archive = await archiveSampleFiles([
    'committee-minutes.md',
    'safety-briefing.srt',
  ]);
  const { id } = await uploadFile(client, 'club.tar', archive);
  const run = await client.answer('How many members does the club have?', {
    attachmentIds: [id],
  });
  expect(getCitations(run)).toContainEqual(
    expect.objectContaining({
      source: 'committee-minutes.md',
      quotes: [expect.stringContaining('214 members')],
    }),
  );
});

describe('an image', () => {
  async function askAboutImage() {
    const create = {
      width: 64,
      height: 64,
      channels: 3,
      background: 'red',
    } as const;
    const png = await sharp({ create }).png().toBuffer();
    const { id } = await uploadFile(client, 'square.png', png);
    return client.answer('Which colour is the picture?', {
      attachmentIds: [id],
    });
  }

  test('is sent to the model as a JPEG', async () => {
    server.scriptModel(({ name }) =>
      name === 'image' ? { answer: 'It is red.' } : undefined,
    );
    await askAboutImage();
    const request = server.model.requests.find(({ name }) => name === 'image');
    expect(JSON.stringify(request?.body)).toContain(
      'data:image/jpeg;base64,/9j/',
    );
  });

  test('yields a card marked unchecked', async () => {
    server.scriptModel(({ name }) =>
      name === 'image' ? { answer: 'It is red' } : undefined,
    );
    const { components } = await askAboutImage();
    expect(components[0]?.payload).toMatchObject({
      tone: 'unchecked',
      body: expect.stringContaining('It is red'),
    });
  });

  test('reports a model without vision', async () => {
    server.scriptModel(({ name }) => {
      if (name === 'image') {
        throw new Error('image input is not supported');
      }
    });
    expect((await askAboutImage()).error).toContain(
      "This model can't see images.",
    );
  });
});
