import { contentSchema } from '@binnacle/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signIn } from '../apiClient';
import type { Quirks } from '../modelQuirks';
import { startSharedServer } from './sharedServer';

const PINO_ERROR_LEVEL = 50;

const server = await startSharedServer();

async function signInWithAllTools() {
  const user = await signIn(server);
  await user.allow(...server.context.tools.keys());
  return user;
}

test.each<[string, Quirks]>([
  ['MODEL_NAME', { refuse: 'unknown model' }],
  ['empty reply', { rewrite: () => '' }],
  ['broke off', { upTo: '"ask"', ending: 'breakdown' }],
])(
  'a model failure fails the run with an error containing "%s"',
  async (expectedCause, quirks) => {
    const user = await signInWithAllTools();
    server.scriptModel(undefined, quirks);
    expect(await user.answer('Weather in Oslo')).toMatchObject({
      state: 'failed',
      error: expect.stringContaining(expectedCause),
      placeholders: [],
    });
  },
);

test('a retry in the same conversation succeeds once the model recovers', async () => {
  const user = await signInWithAllTools();
  server.scriptModel(undefined, { refuse: 'unknown model' });
  const { conversationId } = await user.answer('Weather in Oslo');

  server.scriptModel();
  const retriedRun = await user.answer('Weather in Oslo', { conversationId });
  expect(retriedRun.state).toBe('completed');
});

test.each(['field', 'tags', 'unopened'] as const)(
  'reasoning text (%s) reaches no query, title or card',
  async reasoningAs => {
    const user = await signInWithAllTools();
    const marker = 'reasoningMarker';
    const step = {
      tool: 'research.web',
      queries: [marker],
      recent: 'no',
      uses: [],
    };
    const reasoning = `Maybe ${JSON.stringify({ language: 'en', steps: [step], title: marker })}`;
    server.scriptModel(undefined, { reasoning, reasoningAs });
    const run = await user.answer('What changed in heat pump grants?');
    expect(run).toMatchObject({
      state: 'completed',
      steps: [{ status: 'done' }],
    });
    expect(
      JSON.stringify([run, await user.get('/conversations')]),
    ).not.toContain(marker);
  },
);

test('a random plan ends with valid components or an error, and logs no exception', async () => {
  const textArbitrary = fc.string({ unit: 'binary', minLength: 1 });
  const usesArbitrary = fc.array(fc.integer({ min: -1, max: 5 }), {
    maxLength: 2,
  });
  const stepArbitrary = fc
    .tuple(textArbitrary, usesArbitrary)
    .chain(([text, uses]) =>
      fc.constantFrom(
        { tool: 'research.web', queries: [text], recent: 'day', uses },
        {
          tool: 'weather.lookup',
          places: [text],
          when: text,
          units: 'local',
          uses,
        },
        { tool: 'summarise.page', url: text, uses },
      ),
    );
  const planArbitrary = fc.record({
    language: textArbitrary,
    steps: fc.array(stepArbitrary, { maxLength: 4 }),
    ask: fc.option(textArbitrary),
    write: fc.boolean(),
    title: textArbitrary,
  });
  await fc.assert(
    fc.asyncProperty(planArbitrary, async plan => {
      server.scriptModel(({ name }) => (name === 'plan' ? plan : undefined));
      const user = await signInWithAllTools();
      const run = await user.answer('Anything');
      expect(run.placeholders).toEqual([]);
      expect(run.error ?? run.components[0]).toBeDefined();
      run.components.forEach(component => contentSchema.parse(component));
    }),
    { numRuns: 15 },
  );
  expect(
    server.logs.filter(line => JSON.parse(line).level >= PINO_ERROR_LEVEL),
  ).toEqual([]);
});
