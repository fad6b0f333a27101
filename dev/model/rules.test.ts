import { expect, it } from 'vitest';
import { deriveArguments } from '../../server/src/planning/deriveArguments';
import type { EarlierTurn } from '../../server/src/planning/plan';
import { writeReply } from '../../server/src/planning/writeReply';
import {
  outputOf,
  planOf,
  shippedTool,
  taskFor,
} from '../../test/planningFixtures';
import { scriptedClient } from '../../test/scriptedClient';

/** The plan for the last of these messages, a line for each step. */
async function planned(...messages: string[]) {
  const { model } = await scriptedClient();
  const earlier: EarlierTurn[] = [];
  let lines: string[] = [];
  for (const question of messages) {
    const { steps, ask, write } = await planOf(
      model,
      taskFor(question, { earlier }),
    );
    earlier.push({ question, steps, ask });
    const calls = steps.map(({ tool, args, uses }) =>
      [tool, ...Object.values(args).flat(), ...uses].join('|'),
    );
    lines = [...calls, ...(ask ? ['ask'] : []), ...(write ? ['write'] : [])];
  }
  return lines;
}

it.each([
  ['What changed in heat pump grants?', 'research.web|heat pump grants|no'],
  ['Delete "Shopping list.txt"', 'device.files|delete|Shopping list.txt|'],
  ['What’s in the news?', 'research.web|news|week'],
  ['Any recent news about bees and wasps?', 'research.web|bees and wasps|week'],
  [
    'Why does it rain more on mountains?',
    'research.web|rain more on mountains|no',
  ],
  [
    'weather in paris, texas in fahrenheit',
    'weather.lookup|paris, texas||fahrenheit',
  ],
  [
    'Will it snow in The Hague on Friday evening?',
    'weather.lookup|The Hague|friday evening|local',
  ],
  [
    'Lisbon or Porto next weekend?',
    'weather.lookup|Lisbon|Porto|next weekend|local',
  ],
  [
    'Compare Oslo, Bergen and Lisbon weather for the next 5 days',
    'weather.lookup|Oslo|Bergen|Lisbon|5 days|local',
  ],
  [
    'Hi! Latest on e-bikes, and will it rain in Oslo tomorrow?',
    'research.web|e-bikes|week',
    'weather.lookup|Oslo|tomorrow|local',
  ],
  [
    'Weather in Oslo and Bergen and ferry news',
    'weather.lookup|Oslo|Bergen||local',
    'research.web|ferry|week',
  ],
  [
    'Where is the chess final and what is the weather there?',
    'research.web|chess final|no',
    'weather.lookup|there||local|1',
  ],
  [
    'Summarise https://example.org/a and https://example.org/news.',
    'summarise.page|https://example.org/a',
    'summarise.page|https://example.org/news',
  ],
  [
    'Check the weather in Rome, then write a packing list',
    'weather.lookup|Rome||local',
    'write',
  ],
  ['Weather in London yesterday', 'weather.lookup|London|yesterday|local'],
  [
    'Weather in Sydney the day after tomorrow',
    'weather.lookup|Sydney|day after tomorrow|local',
  ],
  [
    'Will it snow in Oslo at 3pm tomorrow?',
    'weather.lookup|Oslo|tomorrow|local',
  ],
  ['Weather in Rome in July', 'weather.lookup|Rome|july|local'],
  [
    'Weather in Rome in three weeks',
    'weather.lookup|Rome|in three weeks|local',
  ],
  [
    'Research bike sales and then forecast the next 3 years',
    'research.web|bike sales|no',
    'data.forecast||3 years|false|1',
  ],
  ['Summarise', 'ask'],
  ["What's the weather like?", 'ask'],
  ['Can you sort it out?', 'ask'],
  ['More on the second one', 'ask'],
  ['Hello there!', 'write'],
  ['Book a table for two', 'write'],
  ['明天北京天气如何？', 'write'],
])('plans "%s"', async (message, ...lines) => {
  expect(await planned(message)).toEqual(lines);
});

it.each([
  [
    'Weather in Oslo tomorrow',
    'and Bergen?',
    'weather.lookup|Bergen|tomorrow|local',
  ],
  [
    'Weather in Oslo tomorrow',
    'What about next week?',
    'weather.lookup|Oslo|next week|local',
  ],
  [
    'Weather in Oslo tomorrow',
    'Will it be windy on Sunday?',
    'weather.lookup|Oslo|sunday|local',
  ],
  [
    'Weather in Oslo tomorrow',
    'What about heat pumps?',
    'research.web|heat pumps|no',
  ],
  ['Will it rain tomorrow?', 'In Porto', 'weather.lookup|Porto|tomorrow|local'],
  [
    'Weather in Oslo tomorrow',
    'in Fahrenheit',
    'weather.lookup|Oslo|tomorrow|fahrenheit',
  ],
  ['Research grants', 'How do I apply?', 'research.web|grants apply|no'],
  ['News about bees', 'and wasps?', 'research.web|wasps|week'],
  [
    'News about bees',
    'More on the second one',
    'research.web|More on the second one|no|0',
  ],
])('follows "%s" with "%s"', async (first, second, line) => {
  expect(await planned(first, second)).toEqual([line]);
});

it.each([
  [
    'research.web',
    { queries: ['the second one'], recent: 'no' },
    { queries: ['final is in Turin'] },
  ],
  [
    'weather.lookup',
    { places: ['there'], when: '', units: 'local' },
    { places: ['Turin'] },
  ],
])('completes the arguments of %s from findings', async (id, args, derived) => {
  const { model } = await scriptedClient();
  const inputs = [
    outputOf('Tickets sold out in March.', 'The final is in Turin.'),
  ];
  const task = taskFor('And that?');
  expect(
    await deriveArguments({ tool: shippedTool(id), args, inputs, task, model }),
  ).toMatchObject(derived);
});

it.each([
  ['Hello', { title: 'Hello' }],
  [
    'Make a packing list: map, tent and boots',
    { title: 'Packing list', rows: [['Map'], ['Tent'], ['Boots']] },
  ],
  [
    'Plan my week: gym on Monday, dentist tomorrow',
    {
      items: [
        { at: '2027-01-11', label: 'Gym' },
        { at: '2027-01-09', label: 'Dentist' },
      ],
    },
  ],
  [
    'Draft a note to Sam saying I am late',
    { body: expect.stringMatching(/Sam[^]*I am late/) },
  ],
  ['Make it shorter', { body: 'Bees dance.' }],
  ['Write a poem about rain', { title: 'This needs a real model' }],
])('replies to "%s"', async (message, payload) => {
  const { model } = await scriptedClient();
  const inputs = [outputOf('Bees dance.', 'Wasps do not.')];
  const { tiles } = await writeReply({
    task: taskFor(message),
    language: 'en',
    inputs,
    model,
  });
  expect(tiles).toMatchObject([{ payload }]);
});
