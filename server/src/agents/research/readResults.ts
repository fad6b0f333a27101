import type { Source } from '../../evidence/source';
import type { PageReader } from '../../pages/pageReader';
import { pageProblem } from '../../pages/problems';
import { Problem } from '../../problem';
import type { SearchResult } from './searchReply';

/** The attempt to read one result. While it lasts, it has neither page nor failure. */
export interface Visit {
  result: SearchResult;
  page?: Source;
  failure?: string;
}

const LONGEST_WAIT_MS = 8000;
// Once most pages are in, the others get this long to arrive, and to be parsed.
const LAST_CALL_MS = 1000;
const LAST_PARSE_MS = 4000;
/** Pages that arrive this close together are reported as one. */
const PROGRESS_MS = 100;
const MAX_PDF_PAGES = 60;

/** Reads the pages side by side. `onProgress` hears of the start, and of any wait. */
export async function readResults(
  pages: PageReader,
  results: SearchResult[],
  signal: AbortSignal,
  onProgress: (visits: Visit[]) => void,
): Promise<Visit[]> {
  const visits: Visit[] = results.map(result => ({ result }));
  const waiting = new AbortController();
  const parsing = new AbortController();
  const timers = [setTimeout(() => waiting.abort(), LONGEST_WAIT_MS)];

  async function read(visit: Visit): Promise<void> {
    try {
      visit.page = await pages.read(
        visit.result.url,
        AbortSignal.any([signal, parsing.signal]),
        { patience: waiting.signal, maxPages: MAX_PDF_PAGES },
      );
    } catch (error) {
      signal.throwIfAborted();
      const cause = parsing.signal.aborted ? 'page_slow' : 'page_malformed';
      visit.failure = (
        error instanceof Problem ? error : pageProblem(cause)
      ).message;
    }
    if (mostAreIn(visits)) {
      timers.push(
        setTimeout(() => waiting.abort(), LAST_CALL_MS),
        setTimeout(() => parsing.abort(), LAST_PARSE_MS),
      );
    }
  }

  const reads = new Set(
    visits.map(visit => {
      const reading: Promise<unknown> = read(visit).then(() =>
        reads.delete(reading),
      );
      return reading;
    }),
  );
  const all = Promise.all(reads);
  try {
    while (reads.size > 0) {
      onProgress(visits);
      await Promise.race([all, ...reads]);
      await Promise.race([
        all,
        new Promise(resolve => timers.push(setTimeout(resolve, PROGRESS_MS))),
      ]);
    }
    return visits;
  } finally {
    timers.forEach(clearTimeout);
  }
}

/** What there is to cite so far. Results that led to the same page count once. */
export function sourcesOf(visits: Visit[]): Source[] {
  const sources = visits.flatMap(sourceOf);
  return sources.filter(
    (source, index) =>
      sources.findIndex(({ url }) => url === source.url) === index,
  );
}

function sourceOf({ result, page, failure }: Visit): Source[] {
  const { snippet, ...identity } = result;
  if (page) {
    const title = page.title === page.source ? result.title : page.title;
    return [
      { ...page, title, publishedAt: page.publishedAt ?? result.publishedAt },
    ];
  }
  if (!failure) {
    return [{ ...identity, parts: [] }];
  }
  return snippet
    ? [{ ...identity, parts: [{ text: snippet }], snippetOnly: true }]
    : [];
}

function mostAreIn(visits: Visit[]): boolean {
  const hopeful = visits.filter(visit => !visit.failure);
  return hopeful.filter(visit => visit.page).length * 2 >= hopeful.length;
}
