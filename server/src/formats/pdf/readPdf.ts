import { Readable } from 'node:stream';
import type {
  PDFDocumentProxy,
  PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { calendarDate, oneLine, tidyTitle, type Reading } from '../reading';
import { blocksInOrder } from './columns';
import { unwrap, spellingOf } from './lineWraps';
import { withPdf } from './openPdf';
import { paragraphsOf } from './paragraphs';
import { spansByDirection } from './spans';

interface PdfInfo {
  Title?: string;
  CreationDate?: string;
}

/** Pages are decompressed on other threads while one is parsed. */
const CONCURRENT_PAGES = 4;

/** One part for each page. A scanned page's text is empty. */
export function readPdf({
  bytes,
  maxPages,
}: {
  bytes: Uint8Array;
  maxPages: number;
}): Promise<Reading> {
  return withPdf(bytes, pdf => readTextLayer(pdf, maxPages));
}

export async function readTextLayer(
  pdf: PDFDocumentProxy,
  maxPages: number,
): Promise<Reading> {
  const pageNumbers = Array.from(
    { length: Math.min(pdf.numPages, maxPages) },
    (_, index) => index + 1,
  );
  const pages: string[][][] = await Readable.from(pageNumbers)
    .map(async pageNumber => readParagraphs(await pdf.getPage(pageNumber)), {
      concurrency: CONCURRENT_PAGES,
    })
    .toArray();
  const spelling = spellingOf(pages.flat(2));
  const parts = pages.map((paragraphs, index) => ({
    page: index + 1,
    text: paragraphs.map(lines => oneLine(unwrap(lines, spelling))).join('\n'),
  }));
  const info: PdfInfo = (await pdf.getMetadata()).info;
  return {
    title: tidyTitle(info.Title || (parts[0]?.text.split('\n')[0] ?? '')),
    publishedAt: calendarDate(info.CreationDate?.replace('D:', '')),
    parts,
    truncated: pdf.numPages > maxPages,
  };
}

async function readParagraphs(page: PDFPageProxy): Promise<string[][]> {
  const { items } = await page.getTextContent();
  page.cleanup();
  return spansByDirection(items.filter(item => 'str' in item)).flatMap(spans =>
    paragraphsOf(blocksInOrder(spans)),
  );
}
