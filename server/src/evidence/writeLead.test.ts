import { expect, it } from 'vitest';
import { findPayload, startStep } from '../../../test/evidenceStep';
import { writeLead } from './writeLead';

const citation = {
  id: 'c1',
  title: 'Grants',
  source: 'a.example',
  publishedAt: null,
  quotes: ['…'],
};
const outputs = [
  {
    findings: [
      { text: 'The grant rises to £8,200 in April.', citations: [citation] },
    ],
  },
  { findings: [{ text: 'Leeds has a high of 4 °C today.', citations: [] }] },
];
const FALLBACK_BODY =
  'The grant rises to £8,200 in April. [^c1] Leeds has a high of 4 °C today.';

async function writeScriptedLead(script, stepOutputs = outputs) {
  const { step } = await startStep('Grants, and the weather in Leeds?', script);
  return writeLead({ ...step, outputs: stepOutputs });
}

it('joins the findings, with their citations', async () => {
  const text = 'The grant rises to £8,200, and Leeds has a high of 4 °C.';
  expect(
    await writeScriptedLead(() => ({ claims: [{ ids: [1, 2], text }] })),
  ).toEqual({
    tiles: [
      {
        key: 'lead',
        section: 'answer',
        type: 'card',
        payload: {
          title: 'In short',
          tone: 'lead',
          body: `${text} [^c1]`,
          citations: ['c1'],
        },
      },
    ],
    citations: [citation],
  });
});

it.each([
  [
    'changes a number and leaves a step out',
    { claims: [{ ids: [1], text: 'The grant rises to £9,200.' }] },
  ],
  [
    'cites nothing that exists',
    { claims: [{ ids: [9], text: 'All is well.' }] },
  ],
  ['fails', 'not an object'],
])('falls back to the findings when the model %s', async (_, reply) => {
  expect(findPayload(await writeScriptedLead(() => reply), 'lead').body).toBe(
    FALLBACK_BODY,
  );
});

it('returns no card without findings', async () => {
  expect(await writeScriptedLead(undefined, [{ findings: [] }])).toEqual({
    tiles: [],
  });
});
