import { describe, expect, it } from 'vitest';
import {
  findPayload,
  startStep,
  createWebSource,
} from '../../../test/evidenceStep';
import { summarise } from './summarise';

const FACTS = {
  1: 'The harbour opened on 3 May 1998.',
  50: 'Dredging the harbour cost £4.2 million.',
  100: 'The harbour will close in 2031.',
};

/** 100 pages, and over 30,000 words. */
const report = {
  ...createWebSource('port.example', 'Port report'),
  parts: Array.from({ length: 100 }, (_, index) => {
    const page = index + 1;
    const filler = Array.from(
      { length: 20 },
      (__, itemIndex) =>
        `Members discussed item ${page}-${itemIndex} at some length and then agreed to look at it again.`,
    );
    return { page, text: filler.toSpliced(10, 0, FACTS[page] ?? '').join(' ') };
  }),
};

function replyWithFacts(findId, { name, input }) {
  const facts = Object.values(FACTS).filter(fact => input.includes(fact));
  return name === 'summary_notes'
    ? {
        claims: facts.map(text => ({ ids: [findId(text)], text })),
        figures: [
          { id: findId('£4.2'), label: 'Dredging cost', value: '£4.2 million' },
        ],
        events: [
          { id: findId('1998'), date: '1998-05-03', label: 'Harbour opened' },
          { id: findId('2031'), date: '2031', label: 'Harbour will close' },
        ],
      }
    : {
        claims: [
          {
            ids: [findId('1998'), findId('2031')],
            text: 'The harbour opened in 1998 and will close in 2031.',
          },
        ],
      };
}

const QUESTION = 'Summarise this';

describe('a 30,000-word source with a 4,096-token window', () => {
  async function summariseReport() {
    const { step, requests, progressReports } = await startStep(
      QUESTION,
      replyWithFacts,
    );
    const summary = await summarise([report], step);
    const noteRequests = requests.filter(
      ({ name }) => name === 'summary_notes',
    );
    return { summary, noteRequests, progressReports };
  }

  it('sends every sentence to the model', async () => {
    const { noteRequests } = await summariseReport();
    const items = noteRequests.flatMap(({ input }) =>
      input.match(/item \d+-\d+/g),
    );
    expect(new Set(items).size).toBe(2000);
  });

  it('reports progress for each window', async () => {
    const { noteRequests, progressReports } = await summariseReport();
    expect(progressReports.map(({ summary }) => summary)).toEqual(
      noteRequests.map(
        (_, index) => `Part ${index + 1} of ${noteRequests.length}`,
      ),
    );
  });

  it('cites facts from the start, middle and end by page', async () => {
    const { summary } = await summariseReport();
    for (const [page, fact] of Object.entries(FACTS)) {
      expect(summary.citations).toContainEqual(
        expect.objectContaining({ page: Number(page), quotes: [fact] }),
      );
    }
  });

  it('returns an overview, key figures and key dates', async () => {
    const { summary } = await summariseReport();
    expect(findPayload(summary, 'answer').body).toContain(
      'opened in 1998 and will close in 2031',
    );
    expect(findPayload(summary, 'metric').value).toBe(4_200_000);
    expect(findPayload(summary, 'timeline').items).toHaveLength(2);
  });
});

it('names the page range of a window whose request failed', async () => {
  const { step } = await startStep(
    QUESTION,
    (_, { input }) =>
      input.includes('Dredging') ? 'not an object' : undefined,
    { concurrency: 4 },
  );
  const { body } = findPayload(await summarise([report], step), 'unread');
  const [, firstPage, lastPage] = /Pages (\d+) to (\d+)/.exec(body).map(Number);
  expect(firstPage).toBeLessThanOrEqual(50);
  expect(lastPage).toBeGreaterThanOrEqual(50);
  expect(lastPage - firstPage).toBeLessThan(5);
});

it('names the last page read of a truncated source', async () => {
  const { step } = await startStep(QUESTION);
  const source = {
    ...report,
    parts: report.parts.slice(0, 3),
    truncated: true,
  };
  const { body } = findPayload(await summarise([source], step), 'unread');
  expect(body).toContain('Everything after page 3');
});

it('stops after two consecutive windows fail', async () => {
  const { step, requests } = await startStep(QUESTION, () => 'not an object');
  await expect(summarise([report], step)).rejects.toMatchObject({
    code: 'model_wrong_shape',
  });
  // Each window is retried once.
  expect(requests).toHaveLength(4);
});
