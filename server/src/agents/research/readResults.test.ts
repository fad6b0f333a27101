import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { PageReader } from '../../pages/pageReader';
import { pageProblem } from '../../pages/problems';
import { readResults } from './readResults';
import { listSources } from './visits';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
});
afterEach(() => vi.useRealTimers());

const NEVER = 1e6;

/** Each page arrives after its time. A slow parser ignores downloadSignal. */
async function read(times: number[], { slowParser = false } = {}) {
  const results = times.map((_, index) => ({
    url: String(index),
    title: 'Title',
    source: 'a.example',
    publishedAt: null,
    snippet: 'Snippet.',
  }));
  const pages: PageReader = {
    warm() {},
    read: (url, signal, options) =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, times[+url], {
          ...results[+url]!,
          parts: [{ text: 'Page.' }],
        });
        (slowParser ? signal : options!.downloadSignal!).addEventListener(
          'abort',
          () => reject(pageProblem('page_slow')),
        );
      }),
  };
  const reports: number[] = [];
  const [outcome] = await Promise.all([
    readResults(pages, results, new AbortController().signal, () =>
      reports.push(Date.now()),
    ).then(visits => ({
      endedAt: Date.now(),
      snippets: listSources(visits).filter(source => source.snippetOnly).length,
    })),
    vi.runAllTimersAsync(),
  ]);
  return { ...outcome, reports };
}

test('reads side by side, and reports only the start when all arrive together', async () => {
  expect(await read([300, 310, 320])).toEqual({
    endedAt: 320,
    snippets: 0,
    reports: [0],
  });
});

test('shows what has been read, gives a slow site one more second, then uses its snippet', async () => {
  expect(await read([NEVER, 300, 300])).toEqual({
    endedAt: 1300,
    snippets: 1,
    reports: [0, 400],
  });
});

test('one quick site doesn’t hurry the others', async () => {
  expect(await read([50, 3000, 3200, 3400])).toMatchObject({
    endedAt: 3400,
    snippets: 0,
  });
});

test('gives up when every site is slow', async () => {
  expect(await read([NEVER, NEVER])).toMatchObject({
    endedAt: 8000,
    snippets: 2,
  });
});

test('a page that is slow to parse is left behind too', async () => {
  expect(await read([300, NEVER], { slowParser: true })).toMatchObject({
    endedAt: 4300,
    snippets: 1,
  });
});
