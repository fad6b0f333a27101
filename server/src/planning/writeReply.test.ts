import { expect, it } from 'vitest';
import { outputOf, taskFor } from '../../../test/planningFixtures';
import { scriptedClient } from '../../../test/scriptedClient';
import { writeReply } from './writeReply';

const card = (body: string) => ({ type: 'card', title: 'Tips', body });
const table = {
  type: 'table',
  title: 'Packing',
  columns: ['Item', 'Count'],
  rows: [['Socks', '3'], ['Hat']],
};
const timeline = (at: string) => ({
  type: 'timeline',
  title: 'Trip',
  items: [{ at, label: 'Leave' }],
});
const asked = { task: taskFor('Help me pack'), language: 'en', inputs: [] };
const caption = expect.stringContaining('not checked');

async function replyOf(...tries: object[][]) {
  const { model } = await scriptedClient(() => ({ parts: tries.shift() }));
  return writeReply({ ...asked, model });
}

it('marks cards, tables and timelines as unchecked', async () => {
  const { tiles } = await replyOf([
    card('Roll your shirts.'),
    table,
    timeline('2027-03-28T02:30'),
  ]);
  expect(tiles).toMatchObject([
    { type: 'card', payload: { body: 'Roll your shirts.', tone: 'unchecked' } },
    {
      type: 'table',
      payload: {
        rows: [
          ['Socks', '3'],
          ['Hat', null],
        ],
        caption,
      },
    },
    {
      type: 'timeline',
      payload: { items: [{ at: '2027-03-28T02:30' }], caption },
    },
  ]);
  expect(new Set(tiles.map(({ key }) => key)).size).toBe(3);
});

it("asks again about a date that doesn't exist", async () => {
  const { findings } = await replyOf(
    [timeline('2027-02-30')],
    [timeline('2027-02')],
  );
  expect(findings).toEqual([{ text: '2027-02: Leave', citations: [] }]);
});

it('hands all that it wrote to the next turn', async () => {
  const previous = await replyOf([
    card('Dear Sam,\n\nSee you soon.'),
    table,
    timeline('2027-03-01'),
  ]);
  const { model, server } = await scriptedClient(() => ({
    parts: [card('Soon!')],
  }));
  await writeReply({
    ...asked,
    task: taskFor('Make it shorter'),
    inputs: [previous],
    model,
  });
  expect(server.requests[0].input).toMatch(
    /Dear Sam,\n\nSee you soon[^]*Leave[^]*Socks \| 3/,
  );
});

it('shows neither forged citations nor a claim to have saved', async () => {
  const { tiles } = await replyOf([
    card("Wool is warm[^s1]. I've saved this to your journal."),
  ]);
  expect(tiles).toMatchObject([{ payload: { body: 'Wool is warm.' } }]);
});

it.each([{ type: 'cannot' }, card('I have deleted the file.')])(
  'says in its own words that nothing was done',
  async part => {
    const { tiles } = await replyOf([part]);
    expect(tiles).toMatchObject([
      { payload: { title: 'This reply changed nothing', tone: 'notice' } },
    ]);
  },
);

it('lets a draft, labelled as one, speak for the user', async () => {
  const body = 'Tom, I have deleted the old backups.';
  const { tiles } = await replyOf([{ type: 'draft', title: 'Backups', body }]);
  expect(tiles).toMatchObject([{ payload: { title: 'Draft: Backups', body } }]);
});

it("writes, and labels, in the question's language", async () => {
  const { model, server } = await scriptedClient(({ name, input }) =>
    name === 'reply'
      ? { parts: [table] }
      : { ...JSON.parse(input), unchecked: 'Ungeprüft.' },
  );
  const { tiles } = await writeReply({ ...asked, language: 'de', model });
  expect(tiles).toMatchObject([{ payload: { caption: 'Ungeprüft.' } }]);
  expect(server.requests[0].input).toContain('Write in German');
});

async function writeReplyAfterResearch(body: string) {
  const { model } = await scriptedClient(() => ({ parts: [card(body)] }));
  const inputs = [outputOf('The tower is 412 m tall.')];
  return writeReply({ ...asked, inputs, preservesFigures: true, model });
}

it('removes a sentence that changes a researched figure', async () => {
  const { tiles } = await writeReplyAfterResearch(
    'It is 421 m tall. Go early.',
  );
  expect(tiles).toMatchObject([{ payload: { body: 'Go early.' } }]);
});

it('shows no card when every sentence changes a researched figure', async () => {
  const { tiles } = await writeReplyAfterResearch('It is 421 m tall.');
  expect(tiles).toEqual([]);
});

it('removes a sentence with an invented URL after research', async () => {
  const { tiles } = await writeReplyAfterResearch(
    'Go early. See https://tower.example/info.',
  );
  expect(tiles).toMatchObject([{ payload: { body: 'Go early.' } }]);
});
