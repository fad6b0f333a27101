import { expect, test } from 'vitest';
import { readHtml } from '../../server/src/formats/html/readHtml';
import { readPdf } from '../../server/src/formats/pdf/readPdf';
import { linesOf } from './page';
import { renderHtml } from './renderHtml';
import { renderPdf } from './renderPdf';
import { ABOUT_PAGE, TOPICS } from './topics';

test.each([ABOUT_PAGE, ...TOPICS.flatMap(topic => topic.pages)])(
  '$path is read back as it was written, without its notice',
  async page => {
    const written = [page.lead, ...page.body].flatMap(linesOf).join('\n');
    const isPdf = page.path.endsWith('.pdf');
    const { title, parts } = isPdf
      ? await readPdf({ bytes: await renderPdf(page), maxPages: 10 })
      : readHtml({ bytes: Buffer.from(renderHtml(page, '/web')) });
    const text = parts.map(part => part.text).join('\n');
    expect(title).toBe(page.title);
    expect(isPdf ? text.split(`${title}\n`)[1] : text).toBe(written);
  },
);
