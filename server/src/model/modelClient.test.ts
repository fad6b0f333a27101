import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import type { Quirks } from '../../../test/modelQuirks';
import { scriptedClient } from '../../../test/scriptedClient';
import { startScriptedModel } from '../../../test/scriptedModel';
import { clipToTokens, countTokens } from './tokens';

const REPLY = { title: 'Tårn 🗼', heights: [300, 412] };
const DRAFT =
  'Perhaps {"title":"Draft","heights":[1,2,3,4,5,6,7,8,9]} will do.';
const request = {
  name: 'towers',
  instructions: 'List the heights.',
  input: 'Two towers.',
  schema: z.object({ title: z.string(), heights: z.array(z.number()) }),
  maxTokens: 100,
};
const answer = () => REPLY;
const firstOnly = (quirks: Quirks) => (_: unknown, index: number) =>
  index === 0 ? quirks : {};

function listening() {
  const heard: unknown[] = [];
  return { heard, onValue: (_: unknown, value: unknown) => heard.push(value) };
}

it('sends what all three servers need, and shows the model the shape', async () => {
  const { model, server } = await scriptedClient(
    answer,
    {},
    { apiKey: 'key-1' },
  );
  await model.ask(request);
  const [sent] = server.requests;
  expect(sent.authorization).toBe('Bearer key-1');
  expect(JSON.stringify(sent.body)).not.toContain('key-1');
  expect(sent.instructions).toContain('{"title":string,"heights":[number]}');
  expect(sent.body).toMatchObject({
    model: 'small',
    messages: [{ role: 'system' }, { role: 'user', content: 'Two towers.' }],
    response_format: { type: 'json_schema', json_schema: { name: 'towers' } },
    stream: true,
    max_tokens: 100,
    temperature: 0.2,
    reasoning_effort: 'none',
  });
});

describe.each(['ollama', 'llama.cpp', 'vllm'] as const)('from %s', kind => {
  it.each<[string, Quirks]>([
    ['a clean reply', {}],
    ['reasoning in its own field', { reasoning: DRAFT }],
    ['reasoning in tags', { reasoning: DRAFT, reasoningAs: 'tags' }],
    [
      'reasoning with no opening tag',
      { reasoning: DRAFT, reasoningAs: 'unopened' },
    ],
    ['fences', { rewrite: json => `\`\`\`json\n${json}\n\`\`\`` }],
    ['prose', { rewrite: json => `Like {"a":1}, {roughly}: ${json} Enjoy!` }],
    [
      'endless padding',
      { rewrite: json => json + '\n'.repeat(99), ending: 'length' },
    ],
  ])('hears only the answer in %s', async (_, quirks) => {
    const { model, server } = await scriptedClient(answer, {
      server: kind,
      ...quirks,
    });
    const { heard, onValue } = listening();
    expect(await model.ask({ ...request, onValue })).toEqual(REPLY);
    expect(heard).toEqual([REPLY.title, 300, 412, [300, 412]]);
    expect(server.requests).toHaveLength(1);
  });

  it.each([
    ['length', 'model_cut_off'],
    ['silence', 'model_interrupted'],
    ['reset', 'model_interrupted'],
    ['breakdown', kind === 'ollama' ? 'model_interrupted' : 'model_failed'],
  ] as const)(
    'never passes on a number cut off by %s',
    async (ending, code) => {
      const { model, server } = await scriptedClient(answer, {
        server: kind,
        upTo: '41',
        ending,
      });
      const { heard, onValue } = listening();
      await expect(model.ask({ ...request, onValue })).rejects.toMatchObject({
        code,
      });
      expect(heard).not.toContain(41);
      expect(server.requests).toHaveLength(2);
    },
  );

  it.each([
    ['unknown model', 'MODEL_NAME'],
    ['wrong key', 'MODEL_API_KEY'],
    ['overflow', 'MODEL_CONTEXT'],
    ['no images', "can't see images"],
  ] as const)(
    'names the cause for %s, and asks only once',
    async (refuse, advice) => {
      const { model, server } = await scriptedClient(answer, {
        server: kind,
        refuse,
      });
      await expect(model.ask(request)).rejects.toThrow(advice);
      expect(server.requests).toHaveLength(1);
    },
  );
});

describe('a second try', () => {
  it('carries the validation error', async () => {
    const replies = [{ ...REPLY, heights: ['tall'] }, REPLY];
    const { model, server } = await scriptedClient(() => replies.shift());
    expect(await model.ask(request)).toEqual(REPLY);
    expect(server.requests[1].input).toMatch(/expected number[^]*heights\[0\]/);
  });

  it.each<[string, Quirks]>([
    ['model_wrong_shape', { rewrite: () => '{"title":7}' }],
    ['model_wrong_shape', { rewrite: () => 'I would rather not.' }],
    ['model_empty', { rewrite: () => '' }],
    ['model_empty', { reasoning: DRAFT, reasoningAs: 'unclosed' }],
    [
      'model_cut_off',
      { rewrite: () => `{"title":"${'a'.repeat(20_000)}`, ending: 'stall' },
    ],
  ])('is the last, and ends as %s', async (code, quirks) => {
    const { model, server } = await scriptedClient(answer, quirks, {
      context: 400,
    });
    await expect(model.ask(request)).rejects.toMatchObject({ code });
    expect(server.requests).toHaveLength(2);
    await expect.poll(server.openConnections).toBe(0);
  });

  it('gives a model that must reason more room, from then on', async () => {
    const spent = firstOnly({
      reasoning: DRAFT,
      rewrite: () => '',
      ending: 'length',
    });
    const { model, server } = await scriptedClient(answer, spent);
    await model.ask(request);
    await model.ask(request);
    expect(
      server.requests.map(({ body }) => Number(body.max_tokens) > 3000),
    ).toEqual([false, true, true]);
  });

  it('asks for little reasoning where none is refused, from then on', async () => {
    const { model, server } = await scriptedClient(
      answer,
      firstOnly({ refuse: 'reasoning effort' }),
    );
    await model.ask(request);
    await model.ask(request);
    expect(server.requests.map(({ body }) => body.reasoning_effort)).toEqual([
      'none',
      'low',
      'low',
    ]);
  });
});

describe('waiting', () => {
  it('outlasts a model that is loading', async () => {
    const { model } = await scriptedClient(
      answer,
      (_, index) => (index < 5 ? { server: 'llama.cpp', refuse: 'busy' } : {}),
      { timeouts: { retryDelayMs: 1 } },
    );
    expect(await model.ask(request)).toEqual(REPLY);
  });

  it.each([
    [
      'model_silent',
      { server: 'llama.cpp', rewrite: () => '', ending: 'stall' },
      { startMs: 20 },
    ],
    ['model_stalled', { upTo: '300', ending: 'stall' }, { stallMs: 20 }],
    [
      'model_(busy|silent)',
      { refuse: 'busy' },
      { startMs: 50, retryDelayMs: 1 },
    ],
  ] as const)(
    'ends as %s, and closes the connection',
    async (code, quirks, timeouts) => {
      const { model, server } = await scriptedClient(answer, quirks, {
        timeouts,
      });
      await expect(model.ask(request)).rejects.toMatchObject({
        code: expect.stringMatching(code),
      });
      await expect.poll(server.openConnections).toBe(0);
    },
  );

  it('names a refused connection', async () => {
    const gone = await startScriptedModel();
    await gone.close();
    const { model } = await scriptedClient(answer, {}, { url: gone.url });
    await expect(model.ask(request)).rejects.toThrow('MODEL_URL');
  });

  it('stops on abort: the connection closes and queued calls never start', async () => {
    const { model, client, server, stop } = await scriptedClient(
      answer,
      firstOnly({ upTo: '300', ending: 'stall' }),
    );
    const calls = [
      model.ask({ ...request, onValue: () => stop.abort() }),
      model.ask(request),
    ];
    const results = await Promise.allSettled(calls);
    expect(results).toEqual(
      Array(2).fill({ status: 'rejected', reason: stop.signal.reason }),
    );
    await expect.poll(server.openConnections).toBe(0);
    expect(server.requests).toHaveLength(1);
    expect(
      await client.for('ada', new AbortController().signal).ask(request),
    ).toEqual(REPLY);
  });
});

describe('the window', () => {
  it('is never exceeded, on a second try either', async () => {
    const context = 700;
    const { model, server } = await scriptedClient(
      () => ({ heights: Array(50).fill('x') }),
      { reasoning: 'Hm.' },
      { context },
    );
    const text = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
    await fc.assert(
      fc.asyncProperty(
        text,
        fc.integer({ min: 20, max: 400 }),
        async (input, maxTokens) => {
          const asked = { ...request, input, maxTokens };
          const { code } = await model.ask(asked).catch(error => error);
          const sent = server.requests.splice(0);
          expect(sent).toHaveLength(code === 'model_too_long' ? 0 : 2);
          expect(code === 'model_too_long' && model.room(asked) >= 0).toBe(
            false,
          );
          for (const each of sent) {
            const used =
              countTokens(each.instructions) + countTokens(each.input);
            expect(used + Number(each.body.max_tokens)).toBeLessThan(context);
          }
        },
      ),
      { numRuns: 50 },
    );
  });

  it('has room for exactly what `room` says', async () => {
    const { model } = await scriptedClient(answer);
    const input = clipToTokens(
      '塔の高さ412 '.repeat(2000),
      model.room({ ...request, input: '' }),
    );
    expect(model.room({ ...request, input })).toBeLessThan(10);
    expect(await model.ask({ ...request, input })).toEqual(REPLY);
  });

  it('counts pictures, and sends them before the text', async () => {
    const { model, server } = await scriptedClient(answer);
    const url = 'data:image/png;base64,AAAA';
    await model.ask({ ...request, images: [url] });
    expect(server.requests[0].body.messages).toContainEqual({
      role: 'user',
      content: [
        { type: 'image_url', image_url: { url } },
        { type: 'text', text: request.input },
      ],
    });
    await expect(
      model.ask({ ...request, images: Array(4).fill(url) }),
    ).rejects.toMatchObject({ code: 'model_too_long' });
  });
});
