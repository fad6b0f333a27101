import iconv from 'iconv-lite';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { createSourceIsolation } from '../../../dev/sourceIsolation';
import {
  article,
  content,
  stall,
  startLocalSite,
  status,
  type Route,
} from '../../../test/localSite';
import { makePdf } from '../../../test/makePdf';
import { createPageReader } from './pageReader';

const isolation = createSourceIsolation();
afterAll(() => isolation.close());

const { signal } = new AbortController();
const SENTENCE = 'The bridge is 412 m long.';
const PAGE = article('The bridge', SENTENCE);

async function allowedSite(routes: Record<string, Route>) {
  const site = await startLocalSite(routes);
  const reader = createPageReader({ allow: [site.host], isolation });
  return {
    ...site,
    reader,
    read: (path = '/') => reader.read(site.url + path, signal),
  };
}

const failure = (reading: Promise<unknown>) =>
  reading.catch(error => error.code);

describe('addresses', () => {
  test('a loopback server gets no connection, however its address is spelt', async () => {
    const site = await startLocalSite({ '/': PAGE });
    const reader = createPageReader({ allow: [], isolation });
    for (const host of [
      '127.0.0.1',
      'localhost',
      '2130706433',
      '[::ffff:127.0.0.1]',
    ]) {
      expect(
        await failure(reader.read(`http://${host}:${site.port}/`, signal)),
      ).toBe('page_private');
    }
    expect(site.connections()).toBe(0);
  });

  test('a redirect can’t leave the allow list, or the web', async () => {
    const inner = await startLocalSite({ '/': PAGE });
    const site = await allowedSite({
      '/inward': status(302, { location: inner.url }),
      '/data': status(302, { location: 'data:text/html,hello' }),
      '/loop': status(302, { location: '/loop' }),
    });
    const viaRobots = await allowedSite({
      '/robots.txt': status(302, { location: inner.url }),
    });
    expect(await failure(site.read('/inward'))).toBe('page_private');
    expect(await failure(viaRobots.read())).toBe('page_private');
    expect(await failure(site.read('/data'))).toBe('page_address');
    expect(await failure(site.read('/loop'))).toBe('page_redirects');
    expect(inner.connections()).toBe(0);
  });

  test('a source has its final address, and nothing that it links to is fetched', async () => {
    const site = await allowedSite({
      '/old': status(301, { location: '/new' }),
      '/new': `${PAGE}<img src="/pixel"><script src="/code"></script><meta http-equiv="refresh" content="0;url=/next">`,
    });
    expect(await site.read('/old')).toMatchObject({
      url: `${site.url}/new`,
      title: 'The bridge',
      parts: [{ text: SENTENCE }],
    });
    expect(site.paths()).toEqual(['/robots.txt', '/old', '/new']);
    await expect.poll(site.openConnections).toBe(0);
  });
});

describe('robots.txt', () => {
  test('is fetched once, and holds after a redirect too', async () => {
    const site = await allowedSite({
      '/robots.txt': content(
        'text/plain',
        'User-agent: *\nDisallow: /\n\nUser-agent: binnacle\nDisallow: /members',
      ),
      '/': PAGE,
      '/join': status(302, { location: '/members' }),
    });
    await site.read();
    expect(await failure(site.read('/members'))).toBe('page_robots');
    expect(await failure(site.read('/join'))).toBe('page_robots');
    expect(site.paths()).toEqual(['/robots.txt', '/', '/join']);
  });

  test('closes the site while it has a fault', async () => {
    const site = await allowedSite({ '/robots.txt': status(503), '/': PAGE });
    await expect(site.read()).rejects.toThrow('error 503');
    expect(site.paths()).toEqual(['/robots.txt']);
  });
});

describe('bodies', () => {
  test.each([
    ['windows-1252', 'Le café coûte 3 € – “cher”.'],
    ['shift_jis', '橋の長さは四百メートルです。'],
    ['koi8-r', 'Длина моста 412 метров.'],
  ])(
    '%s is read, named by the header or by the page',
    async (charset, text) => {
      const page = article('Title', text);
      const site = await allowedSite({
        '/header': content(
          `text/html; charset=${charset}`,
          iconv.encode(page, charset),
        ),
        '/meta': content(
          'text/html',
          iconv.encode(`<meta charset="${charset}">${page}`, charset),
        ),
      });
      expect((await site.read('/header')).parts).toEqual([{ text }]);
      expect((await site.read('/meta')).parts).toEqual([{ text }]);
    },
  );

  test.each([
    ['gzip', gzipSync],
    ['deflate', deflateSync],
    ['br', brotliCompressSync],
  ])('%s is unpacked', async (encoding, pack) => {
    const site = await allowedSite({
      '/': content('text/html', pack(PAGE), { 'content-encoding': encoding }),
    });
    expect((await site.read()).parts).toEqual([{ text: SENTENCE }]);
  });

  test('a gzip body without its trailer is read', async () => {
    const body = gzipSync(PAGE).subarray(0, -8);
    const site = await allowedSite({
      '/': content('text/html', body, { 'content-encoding': 'gzip' }),
    });
    expect((await site.read()).parts).toEqual([{ text: SENTENCE }]);
  });

  test('only the start of a huge page is read, counted after unpacking', async () => {
    const packed = gzipSync(
      `${PAGE}<!--${' '.repeat(9e6)}--><p>The very end.</p>`,
    );
    const site = await allowedSite({
      '/': content('text/html', packed, { 'content-encoding': 'gzip' }),
    });
    expect(await site.read()).toMatchObject({
      truncated: true,
      parts: [{ text: SENTENCE }],
    });
  });

  test('a PDF is read by page, and plain text as it is', async () => {
    const pdf = await makePdf(pages =>
      pages.text('Survey').addPage().addPage().text(SENTENCE),
    );
    const site = await allowedSite({
      '/pdf': content('application/octet-stream', pdf),
      '/text': content(
        'text/plain',
        'The <b> bridge\r\nis long.\r\n\r\nIt is old.',
      ),
    });
    expect((await site.read('/pdf')).parts).toEqual([
      { page: 1, text: 'Survey' },
      { page: 3, text: SENTENCE },
    ]);
    expect((await site.read('/text')).parts).toEqual([
      { text: 'The <b> bridge is long.\nIt is old.' },
    ]);
  });

  test.each<[string, Route]>([
    ["doesn't exist (error 404)", status(404)],
    ['refused to be read (error 403)', status(403)],
    ['neither a web page nor a PDF', content('video/mp4', 'frames')],
    [
      'neither a web page nor a PDF',
      content('application/octet-stream', 'bytes'),
    ],
    ['larger than 25 MB', content('application/pdf', '%PDF-'.padEnd(27e6))],
    ['no text to read', '<div id="app"></div><script>render()</script>'],
    ["couldn't be reached", response => response.destroy()],
  ])('a failure is named: %s', async (message, route) => {
    const site = await allowedSite({ '/': route });
    await expect(site.read()).rejects.toThrow(message);
  });
});

describe.each<[string, Route]>([
  ['before its headers', stall],
  ['in mid-body', response => response.writeHead(200).write('<p>The')],
])('a site that stalls %s', (_, route) => {
  test.each([
    ['the run is stopped', 'Stopped'],
    ['downloadSignal aborts', 'took too long'],
  ])('is hung up on when %s', async (cause, message) => {
    const site = await allowedSite({ '/': route });
    const ending = new AbortController();
    const reading =
      cause === 'the run is stopped'
        ? site.reader.read(site.url, ending.signal)
        : site.reader.read(site.url, signal, { downloadSignal: ending.signal });
    await expect.poll(site.paths).toContain('/');
    ending.abort(new Error('Stopped'));
    await expect(reading).rejects.toThrow(message);
    await expect.poll(site.openConnections).toBe(0);
  });
});
