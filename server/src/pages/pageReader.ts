import type { Source } from '../evidence/source';
import type { Reading } from '../formats/reading';
import type { Isolation } from '../isolation/isolation';
import { siteOf, webAddress } from './addressRules';
import type { Download, Downloader } from './download';
import { pageProblem } from './problems';

interface ReadOptions {
  /** Aborts only the download. A page that has already arrived is still parsed. */
  downloadSignal?: AbortSignal;
  /** How much of a PDF to read. */
  maxPages?: number;
}

export interface PageReader {
  /** Rejects with a Problem that says why the page couldn't be read. */
  read(
    url: string,
    signal: AbortSignal,
    options?: ReadOptions,
  ): Promise<Source>;
  /** Loads the parser ahead of `pageCount` reads. */
  warm(pageCount: number): void;
}

const MAX_PDF_PAGES = 500;
const PARSERS = {
  html: { task: 'readHtml', lane: 'quick', timeoutMs: 10_000 },
  text: { task: 'readWebText', lane: 'quick', timeoutMs: 10_000 },
  pdf: { task: 'readPdf', lane: 'long', timeoutMs: 30_000 },
} as const;

export function createPageReader({
  allow,
  isolation,
}: {
  allow: string[];
  isolation: Isolation;
}): PageReader {
  let downloader: Promise<Downloader> | undefined;

  async function download(url: URL, signal: AbortSignal): Promise<Download> {
    downloader ??= import('./download').then(({ createDownloader }) =>
      createDownloader(allow),
    );
    return (await downloader)(url, signal);
  }

  function warmParser(format: Download['format'], pageCount: number): void {
    isolation.warm(PARSERS[format].task, PARSERS[format].lane, pageCount);
  }

  function parse(
    { format, bytes, charset }: Download,
    maxPages: number,
    signal: AbortSignal,
  ): Promise<Reading> {
    const { task, ...limits } = PARSERS[format];
    return isolation.run(
      task,
      { bytes, charset, maxPages },
      { ...limits, signal },
    );
  }

  return {
    warm: pageCount => warmParser('html', pageCount),

    async read(
      address,
      signal,
      { downloadSignal, maxPages = MAX_PDF_PAGES } = {},
    ) {
      const url = webAddress(address);
      if (!url) {
        throw pageProblem('page_address');
      }
      warmParser(/\.pdf$/i.test(url.pathname) ? 'pdf' : 'html', 1);
      const page = await download(
        url,
        downloadSignal ? AbortSignal.any([signal, downloadSignal]) : signal,
      ).finally(() => signal.throwIfAborted());
      const reading = await parse(page, maxPages, signal);
      const parts = reading.parts.filter(part => part.text !== '');
      if (parts.length === 0) {
        throw pageProblem('page_empty');
      }
      return {
        url: page.url.href,
        source: siteOf(page.url),
        title: reading.title || siteOf(page.url),
        publishedAt: reading.publishedAt ?? null,
        parts,
        truncated: page.truncated || reading.truncated,
      };
    },
  };
}
