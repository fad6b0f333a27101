import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readHtml } from './readHtml';

const PROSE =
  'The harbour was dredged in spring, and larger ships can now tie up at any state of the tide. '
    .repeat(7)
    .trim();

const read = (html: string) => readHtml({ bytes: Buffer.from(html) });
const linesAfterProse = (html: string) =>
  read(`<article><p>${PROSE}</p>${html}</article>`)
    .parts[0]?.text.split('\n')
    .slice(1);

test('keeps the article and drops what surrounds it', () => {
  const page =
    read(`<html><head><title>Harbour opens to much larger ships | Coast News</title></head><body>
    <nav><a href="/">Home</a></nav><div id="cookieBar">We use cookies.</div>
    <article>
      <p>${PROSE}</p>
      <figure><img src="a.jpg"><figcaption>A ship</figcaption></figure>
      <p>Also: <a href="/other">Ten more harbours that you must see this year</a></p>
      <p style="display: none">Unseen words.</p>
      <p>Work ends in <a href="/may">May</a>.</p>
    </article>
    <aside>Most read</aside><footer>All rights reserved.</footer></body></html>`);
  expect(page.title).toBe('Harbour opens to much larger ships');
  expect(page.parts).toEqual([{ text: `${PROSE}\nWork ends in May.` }]);
});

test('gives each heading, list item and table row a line', () => {
  expect(
    linesAfterProse(`<h2>Fees</h2><ul><li>Yachts <b>pay</b>\n less</li><li>Ferries pay more</li></ul>
      <figure><table><tr><th>Berth</th><th>Day</th><th>Week</th></tr>
      <tr><td><p>North</p></td><td></td><td>£90</td></tr></table></figure>`),
  ).toEqual([
    'Fees',
    'Yachts pay less',
    'Ferries pay more',
    'Berth | Day | Week',
    'North | | £90',
  ]);
});

test('a power or a footnote never changes the number before it', () => {
  expect(
    linesAfterProse(
      '<p>It moved 10<sup>6</sup> tonnes in 2019<sup><a href="#n4">4</a></sup>.</p>',
    ),
  ).toEqual(['It moved 10⁶ tonnes in 2019.']);
});

test('reads a page that omits its html, head and body tags', () => {
  expect(
    read(
      '<!doctype html><title>Tides</title><p>High water is at noon.<p>Low water is at six.',
    ),
  ).toMatchObject({
    title: 'Tides',
    parts: [{ text: 'High water is at noon.\nLow water is at six.' }],
  });
});

test.each([
  '<meta property="article:published_time" content="2024-03-09T23:30:00-08:00">',
  '<meta name="DC.date" content="2024/03/09">',
  '<meta name="pubdate" content="Sat, 9 Mar 2024 10:00:00 GMT">',
  '<script type="application/ld+json">{"@graph":[{"datePublished":"2024-03-09"}]}</script>',
  '<span itemprop="datePublished">March 9, 2024</span>',
  '<link rel="canonical" href="https://example.org/2024/03/09/harbour">',
  '<article><header><time datetime="2024-03-09T08:00">Saturday</time></header></article>',
])('finds the date in %s', markup => {
  expect(read(`${markup}<p>${PROSE}</p>`).publishedAt).toBe('2024-03-09');
});

test.each([
  '<meta name="date" content="0001-01-01T00:00:00Z">',
  '<meta name="date" content="03/09/2024">',
  '<meta name="publisher" content="Channel 4">',
  '<meta name="publisher-id" content="20240309417">',
  '<p>The regatta is on <time datetime="2024-08-01">1 August</time>.</p>',
])('takes no date from %s', markup => {
  expect(read(`${markup}<p>${PROSE}</p>`).publishedAt).toBeUndefined();
});

test('refuses a page nested deeper than a browser would go', () => {
  expect(() => read('<div>'.repeat(5000))).toThrow('nested too deeply');
});

test('any soup of tags gives text that can be stored', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '<p>',
      '</p>',
      '<div>',
      '</div>',
      '<table>',
      '<tr>',
      '<td>',
      '</body>',
      '<html>',
      '<title>',
      '<svg>',
      '<br><br>',
      '<!--',
      '&#0;',
      '&#xD800;',
      '\0',
    ),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), pieces => {
      const { title, parts } = read(pieces.join(''));
      expect(`${title}${parts[0]?.text}`).not.toMatch(/\0|\p{Surrogate}/u);
    }),
  );
});
