import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import {
  planOf,
  shippedTool,
  shippedTools,
  taskFor,
} from '../../../test/planningFixtures';
import { scriptedClient } from '../../../test/scriptedClient';
import { PLAN_BUDGET_TOKENS } from '../evidence/answer/promptBudget';
import { MAX_STEPS } from './plan';
import { planTask } from './planTask';

const weather = (place: string, uses: number[] = []) => ({
  tool: 'weather.lookup',
  places: [place],
  when: '',
  units: 'local',
  uses,
});
const plan = (steps: object[], fields = {}) => ({
  language: 'en',
  steps,
  ask: null,
  write: false,
  title: 'Weather',
  ...fields,
});
const task = taskFor('How is the weather?');
const turn = (question: string) => ({
  question,
  steps: [{ tool: 'weather.lookup', args: { places: ['Oslo'] }, uses: [] }],
});

async function planFrom(...replies: object[]) {
  const { model } = await scriptedClient(() => replies.shift());
  const planned = await planOf(model, task);
  const calls = planned.steps.map(({ number, args, uses }) =>
    [number, String(args.places), ...uses].join(' '),
  );
  return { ...planned, calls };
}

describe('steps', () => {
  it('start while the rest of the plan is still being written', async () => {
    const { model, stop } = await scriptedClient(
      () => plan([weather('Köln'), weather('Bonn')], { language: 'de' }),
      { upTo: 'Bo', ending: 'stall' },
    );
    const onStep = vi.fn(() => stop.abort());
    await expect(
      planTask({ task, tools: shippedTools, model, onStep }),
    ).rejects.toThrow('aborted');
    const args = { places: ['Köln'], when: '', units: 'local' };
    expect(onStep.mock.calls).toEqual([
      [1, { tool: 'weather.lookup', args, uses: [] }, 'de'],
    ]);
  });

  it('lose their duplicates, and are still used by the right number', async () => {
    const steps = [
      weather('Oslo'),
      weather('Oslo'),
      weather('Bergen'),
      weather('there', [2, 3, 3, 4, 9, 0]),
    ];
    expect((await planFrom(plan(steps))).calls).toEqual([
      '1 Oslo',
      '2 Bergen',
      '3 there 1 2',
    ]);
  });

  it.each([
    ['repeats', [weather('Oslo'), weather('Bergen')]],
    ['reorders', [weather('Bergen'), weather('Oslo')]],
    ['rewords', [weather('Oslo, Norway'), weather('Bergen')]],
  ])('start once when a second try %s them', async (_, steps) => {
    const faulty = plan([
      weather('Oslo'),
      { tool: 'shell.run', uses: [] },
      weather('Bodø', [2]),
    ]);
    expect((await planFrom(faulty, plan(steps))).calls).toEqual([
      '1 Oslo',
      '2 Bergen',
    ]);
  });

  it('are numbered from 1, capped, and point only backwards in any plan', async () => {
    let written: object[] = [];
    const { model } = await scriptedClient(() => plan(written));
    const step = fc.tuple(
      fc.constantFrom(...'abcdefgh'),
      fc.array(fc.integer({ min: -2, max: 20 }), { maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { maxLength: 24, size: 'max' }),
        fc.boolean(),
        async (drawn, follows) => {
          written = drawn.map(([place, uses]) => weather(place, uses));
          const { steps } = await planOf(model, {
            ...task,
            earlier: follows ? [turn('Oslo?')] : [],
          });
          expect(steps.length).toBeLessThanOrEqual(MAX_STEPS);
          steps.forEach(({ number, uses }, index) => {
            expect(number).toBe(index + 1);
            expect(
              uses.filter(used => used >= number || used < (follows ? 0 : 1)),
            ).toEqual([]);
          });
        },
      ),
      { numRuns: 40 },
    );
  });
});

it.each([
  [
    'nothing at all',
    plan([], { title: ' ' }),
    { write: true, title: task.question },
  ],
  ['null in words', plan([], { ask: 'None' }), { write: true }],
  [
    'a question and writing',
    plan([], { ask: 'Where?', write: true }),
    { ask: 'Where?', write: false },
  ],
  [
    'a title that claims a save',
    plan([], { title: 'Saved to journal' }),
    { title: task.question },
  ],
  [
    'an endless title',
    plan([], { title: 'a'.repeat(500) }),
    { title: `${'a'.repeat(59)}…` },
  ],
  ['a regional language', plan([], { language: 'PT-br' }), { language: 'pt' }],
  ['an unknown language', plan([], { language: 'zz' }), { language: 'en' }],
])('makes sense of a plan with %s', async (_, reply, outline) => {
  expect(await planFrom(reply)).toMatchObject(outline);
});

describe('the prompt', () => {
  async function promptFor(asked = task, tools = shippedTools) {
    const { model, server } = await scriptedClient(() => plan([]));
    await planOf(model, asked, tools);
    return server.requests[0];
  }

  it("holds the user's time and words, and the earlier steps' arguments", async () => {
    const { input } = await promptFor(
      taskFor('and Bergen?', { earlier: [turn('Weather in Oslo?')] }),
    );
    expect(input.split('\n')).toEqual([
      'Now: Friday 2027-01-08 00:30, Europe/Oslo, locale en-GB',
      '',
      'Earlier:',
      'User: Weather in Oslo?',
      'Steps: [{"tool":"weather.lookup","places":["Oslo"]}]',
      '',
      'Message:',
      'and Bergen?',
    ]);
  });

  it("leaves out a tool that doesn't suit the task", async () => {
    const { body } = await promptFor(task, [
      shippedTool('research.web'),
      { ...shippedTool('weather.lookup'), suits: () => false },
    ]);
    expect(JSON.stringify(body)).not.toContain('weather.lookup');
  });

  it('fits its share of the prompt budget, schema included', async () => {
    const { instructions, input, schema } = await promptFor();
    expect(
      (instructions + input + JSON.stringify(schema)).length / 4,
    ).toBeLessThanOrEqual(PLAN_BUDGET_TOKENS);
  });

  it('keeps the longest English message whole, and drops the oldest turns', async () => {
    const question = 'Please tell me what the weather will be like. '
      .repeat(200)
      .slice(0, 8000);
    const earlier = ['Oldest', 'Older', 'Old', 'Recent', 'Newest'].map(word =>
      turn(`${word} ${question}`),
    );
    const { input } = await promptFor(taskFor(question, { earlier }));
    expect(input).toContain(`Message:\n${question}`);
    expect(input).toContain('Newest');
    expect(input).not.toContain('Oldest');
  });

  it("says how much would fit when a message can't, and asks nothing", async () => {
    const { model, server } = await scriptedClient(() => plan([]));
    const question = '明天北京天气如何'.repeat(1000);
    const { message } = await planOf(model, taskFor(question)).catch(
      error => error,
    );
    expect(server.requests).toEqual([]);
    const fitting = Number(
      /too long .* about (\d+) characters/.exec(message)?.[1],
    );
    expect(fitting).toBeGreaterThan(1000);
    await planOf(model, taskFor(question.slice(0, fitting)));
    expect(server.requests).toHaveLength(1);
  });
});
