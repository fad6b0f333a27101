import { once } from 'node:events';
import type { PageReader } from '../../pages/pageReader';
import { pageProblem } from '../../pages/problems';
import { Problem } from '../../problem';
import type { SearchResult } from './searchReply';
import type { Visit } from './visits';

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
  const downloadController = new AbortController();
  const parseController = new AbortController();
  const timers = [
    setTimeout(() => downloadController.abort(), LONGEST_WAIT_MS),
  ];
  // A late parse is left to end by itself: aborting would cost the next read its parser.
  const parseTimeout = once(parseController.signal, 'abort').then(() => {
    throw pageProblem('page_slow');
  });

  async function readPage(visit: Visit): Promise<void> {
    const options = {
      downloadSignal: downloadController.signal,
      maxPages: MAX_PDF_PAGES,
    };
    try {
      visit.page = await Promise.race([
        pages.read(visit.result.url, signal, options),
        parseTimeout,
      ]);
    } catch (error) {
      signal.throwIfAborted();
      const problem =
        error instanceof Problem ? error : pageProblem('page_malformed');
      visit.failure = problem.message;
    }
    if (mostAreIn(visits)) {
      timers.push(
        setTimeout(() => downloadController.abort(), LAST_CALL_MS),
        setTimeout(() => parseController.abort(), LAST_PARSE_MS),
      );
    }
  }

  const reads = new Set(
    visits.map(visit => {
      const reading: Promise<unknown> = readPage(visit).then(() =>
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

function mostAreIn(visits: Visit[]): boolean {
  const hopeful = visits.filter(visit => !visit.failure);
  return hopeful.filter(visit => visit.page).length * 2 >= hopeful.length;
}
