import { expect, it } from 'vitest';
import { outputOf, shippedTool, taskFor } from '../../../test/planningFixtures';
import { scriptedClient } from '../../../test/scriptedClient';
import { deriveArguments } from './deriveArguments';

const args = { places: ['there'], when: 'tomorrow', units: 'local' };
const derived = { ...args, places: ['Turin'] };
const call = {
  tool: shippedTool('weather.lookup'),
  args,
  task: taskFor('Where is the final, and will it rain there?'),
};

it("gives only the tool's own arguments, whatever else the model writes", async () => {
  const { model, server } = await scriptedClient(() => ({
    ...derived,
    tool: 'device.files',
  }));
  const inputs = [outputOf('The final is in Turin.')];
  expect(await deriveArguments({ ...call, inputs, model })).toEqual(derived);
  expect(server.requests[0].input).toMatch(/"there"[^]*The final is in Turin/);
});

it('shows the start of every input, however large they are', async () => {
  const { model, server } = await scriptedClient(() => derived);
  const rows = Array.from({ length: 50_000 }, (_, index) => [
    `Town ${index}`,
    index,
  ]);
  const inputs = [
    outputOf('決勝は'.repeat(5000)),
    {
      findings: [],
      tables: [{ name: 'Towns', columns: ['Town', 'Visits'], rows }],
    },
    outputOf('The final is in Turin.'),
  ];
  await deriveArguments({ ...call, inputs, model });
  expect(server.requests[0].input).toMatch(
    /決勝は[^]*Towns \(50000 rows\)[^]*Town 0 \| 0[^]*Turin/,
  );
});

it("doesn't let the model guess when the earlier step found nothing", async () => {
  const { model, server } = await scriptedClient(() => derived);
  await expect(
    deriveArguments({ ...call, inputs: [outputOf()], model }),
  ).rejects.toThrow('empty');
  expect(server.requests).toEqual([]);
});

it('shows the cited URLs to a tool that takes a URL', async () => {
  const url = 'https://chess.example/final';
  const { model } = await scriptedClient();
  const citation = {
    id: 'c1',
    title: 'Final',
    source: 'chess.example',
    url: `${url}#:~:text=Turin`,
    publishedAt: null,
    quotes: [],
  };
  const derivedArguments = await deriveArguments({
    tool: shippedTool('summarise.page'),
    args: { url: 'first source' },
    task: taskFor('Summarise the first source'),
    inputs: [
      { findings: [{ text: 'It is in Turin.', citations: [citation] }] },
    ],
    model,
  });
  expect(derivedArguments).toEqual({ url });
});
