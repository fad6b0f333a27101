import { describe, expect, it } from 'vitest';
import {
  createWebSource,
  EMPTY_ANSWER,
  findPayload,
  startStep,
} from '../../../test/evidenceStep';
import { writeAnswer } from './writeAnswer';

const QUESTION = 'How long is the Alder Bridge?';
const bridgeSource = createWebSource(
  'bridges.example',
  'Crossings',
  'The Alder Bridge is 412 m long. It opened on 3 May 1998. Tolls were dropped in 2004.',
);
const ferrySource = createWebSource(
  'ferries.example',
  'Ferries',
  'The ferry runs all year.',
);
const inquiry = {
  topic: 'Alder Bridge length',
  sources: [ferrySource, bridgeSource],
};

function createLongSource(createLine: (index: number) => string) {
  const lines = Array.from({ length: 900 }, (_, index) => createLine(index));
  return createWebSource('long.example', 'Minutes', ...lines);
}

function replyWithLength(findId) {
  return {
    ...EMPTY_ANSWER,
    lines: ['# A 412 m bridge', `It is 412 metres long [${findId('412')}].`],
  };
}

it('shows the top passage before the model replies', async () => {
  const { step, views } = await startStep(QUESTION, replyWithLength);
  await writeAnswer(inquiry, step);
  expect(findPayload(views[0], 'answer').body).toMatch(
    /^“The Alder Bridge is.*\[\^\w+\]$/,
  );
});

it('replaces the passage with the checked claim and its citation', async () => {
  const { step } = await startStep(QUESTION, replyWithLength);
  const answer = await writeAnswer(inquiry, step);
  const [citation] = answer.citations;
  expect(findPayload(answer, 'answer')).toEqual({
    title: 'A 412 m bridge',
    body: `It is 412 metres long. [^${citation.id}]`,
    citations: [citation.id],
  });
  expect(citation.quotes).toEqual(['The Alder Bridge is 412 m long.']);
});

it('lists an uncited source last, without quotes', async () => {
  const { step } = await startStep(QUESTION, replyWithLength);
  const { citations } = await writeAnswer(inquiry, step);
  expect(citations.at(-1)).toMatchObject({ url: ferrySource.url, quotes: [] });
});

it('escapes Markdown in source text', async () => {
  const text = 'The bridge has ![a view](x) and [^notes].';
  const { step } = await startStep(QUESTION, () => ({
    ...EMPTY_ANSWER,
    lines: [`${text}[1]`],
  }));
  const sources = [createWebSource('a.example', 'Page', text)];
  const answer = await writeAnswer({ ...inquiry, sources }, step);
  expect(findPayload(answer, 'answer').body).toContain(
    '!\\[a view\\](x) and \\[^notes\\]',
  );
});

it('shows a claim while the reply is still streaming', async () => {
  const { step, views, abortStep } = await startStep(
    QUESTION,
    replyWithLength,
    { quirks: { ending: 'stall' } },
  );
  const pendingAnswer = writeAnswer(inquiry, step);
  await expect
    .poll(() => findPayload(views.at(-1), 'answer').body)
    .toMatch(/^It is 412/);
  abortStep();
  await expect(pendingAnswer).rejects.toThrow(/abort/i);
});

it('shows only a notice when the reply has detail cards but no direct answer', async () => {
  const { step } = await startStep('Who painted the bridge?', findId => ({
    ...EMPTY_ANSWER,
    lines: [
      '# Painter',
      'The sources do not say.',
      '# Ferry',
      `The ferry runs all year.[${findId('ferry')}]`,
    ],
  }));
  expect(await writeAnswer(inquiry, step)).toMatchObject({
    tiles: [{ payload: { title: 'No answer in the sources', tone: 'notice' } }],
    findings: [],
  });
});

it('quotes both sources when their figures conflict', async () => {
  const conflictingSource = createWebSource(
    'spans.example',
    'Spans',
    'The Alder Bridge is 430 m long.',
    'The Birch Bridge is 90 m long.',
  );
  const { step } = await startStep(QUESTION, replyWithLength);
  const answer = await writeAnswer(
    { ...inquiry, sources: [bridgeSource, conflictingSource] },
    step,
  );
  expect(findPayload(answer, 'disagreement').body).toMatch(
    /^- bridges.example: .*412 m.*\n- spans.example: .*430 m[^\n]*$/,
  );
});

it('rejects with the model failure when no reply is valid', async () => {
  const { step } = await startStep(QUESTION, () => 'not an object');
  await expect(writeAnswer(inquiry, step)).rejects.toMatchObject({
    code: 'model_wrong_shape',
  });
});

describe('passage selection', () => {
  const irrelevantSource = createLongSource(
    index =>
      `Report ${index} was read. ${'Council members talked about harbour traffic during the winter season. '.repeat(5)}`,
  );

  async function getPromptInput(context: number) {
    const { step, requests } = await startStep(QUESTION, undefined, {
      context,
    });
    await writeAnswer(
      { ...inquiry, sources: [irrelevantSource, bridgeSource] },
      step,
    );
    return requests[0].input;
  }

  it.each([2048, 4096])(
    'fits the relevant passage and others into a %i-token window',
    async context => {
      const input = await getPromptInput(context);
      expect(input).toContain('412 m');
      expect(input).toContain('Report 0');
    },
  );

  it('sends more passages with a larger window', async () => {
    const defaultInput = await getPromptInput(4096);
    const largeInput = await getPromptInput(16_384);
    expect(largeInput.length).toBeGreaterThan(3 * defaultInput.length);
  });

  it('ranks text in a script without spaces', async () => {
    const source = createLongSource(index =>
      index === 700 ? '桤木大桥全长412米。' : `委员会讨论了第${index}项议案。`,
    );
    const { step, views } = await startStep('桤木大桥有多长？', undefined, {
      language: 'zh',
    });
    await writeAnswer({ topic: '桤木大桥', sources: [source] }, step);
    expect(findPayload(views[0], 'answer').body).toContain('412米');
  });
});

describe('with concurrency 4', () => {
  const sources = ['a', 'b', 'c', 'd'].map(name =>
    createWebSource(
      `${name}.example`,
      name,
      `The Alder Bridge is 412 m long. Lane ${name} is for buses.`,
    ),
  );

  it('sends four requests before any reply arrives', async () => {
    const { step, requests, abortStep } = await startStep(
      QUESTION,
      () => new Promise(() => {}),
      { concurrency: 4 },
    );
    const pendingAnswer = writeAnswer({ ...inquiry, sources }, step);
    await expect.poll(() => requests).toHaveLength(4);
    abortStep();
    await expect(pendingAnswer).rejects.toThrow(/abort/i);
  });

  it('deduplicates a claim that several requests return', async () => {
    const { step } = await startStep(QUESTION, replyWithLength, {
      concurrency: 4,
    });
    const { findings } = await writeAnswer({ ...inquiry, sources }, step);
    expect(findings.map(({ text }) => text)).toEqual([
      'It is 412 metres long.',
    ]);
  });

  it('keeps the answer, with a notice, when the visuals request fails', async () => {
    const { step } = await startStep(
      QUESTION,
      (_, { name }) =>
        name === 'answer_visuals' ? 'not an object' : undefined,
      { concurrency: 4 },
    );
    const answer = await writeAnswer(inquiry, step);
    expect(findPayload(answer, 'answer').body).toContain('412 m');
    expect(findPayload(answer, 'unfinished').tone).toBe('notice');
  });
});
