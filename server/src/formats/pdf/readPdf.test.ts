import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makePdf } from '../../../../test/makePdf';
import { unwrap, spellingOf } from './lineWraps';
import { readPdf } from './readPdf';

const FIRST =
  'The harbour was dredged in spring, and larger ships can now tie up at any state of the tide. Pilots in Aldermouth welcomed the change, though the ferry still leaves at dawn.';
const SECOND =
  'Fees for visiting yachts will stay as they are until the new pontoons have been paid for, which should take about 6 years.';

async function linesOf(draw: Parameters<typeof makePdf>[0]) {
  const { parts } = await readPdf({ bytes: await makePdf(draw), maxPages: 1 });
  return parts[0]?.text.split('\n');
}

test('mends line wraps into paragraphs, at any width and alignment', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 200, max: 460 }),
      fc.constantFrom('left', 'justify'),
      async (width, align) => {
        const lines = await linesOf(pdf => {
          pdf.fontSize(18).text('Harbour report').fontSize(11);
          pdf.text(`${FIRST}\n${SECOND}`, { width, align, paragraphGap: 10 });
        });
        expect(lines).toEqual(['Harbour report', FIRST, SECOND]);
      },
    ),
    { numRuns: 25 },
  );
});

test('reads down each column, although the file was written across them', async () => {
  const rows = [
    ['The harbour was dredged in the', 'the tide, and the pilots say that'],
    ['spring, so that much larger ships', 'their work has become far easier'],
    ['are able to tie up at any state of', 'than it was in earlier summers.'],
  ];
  const title = 'A title that runs right across both of the columns';
  const lines = await linesOf(pdf => {
    pdf.fontSize(16).text(title, 72, 70).fontSize(11).text('7', 72, 700);
    rows.forEach(([left, right], row) =>
      pdf.text(left!, 72, 120 + row * 14).text(right!, 260, 120 + row * 14),
    );
  });
  const inOrder = [0, 1].flatMap(column => rows.map(row => row[column]));
  expect(lines).toEqual([title, inOrder.join(' '), '7']);
});

test('reads a table across, and keeps a footnote’s mark out of its number', async () => {
  const lines = await linesOf(pdf => {
    pdf.text('Berth', 72, 100).text('Ships', 200, 100);
    pdf.text('North', 72, 120).text('412', 200, 120);
    pdf.fontSize(7).text('3', 220, 118);
  });
  expect(lines).toEqual(['Berth | Ships', 'North | 412³']);
});

test.each([
  [['an exam-', 'ple of it'], '', 'an example of it'],
  [['a well-', 'known port'], 'It is well-known.', 'a well-known port'],
  [
    ['the long-', 'term plan'],
    'A long wait, a new term.',
    'the long-term plan',
  ],
  [['with-', 'out it'], 'With or without, out it goes.', 'without it'],
  [['state-of-', 'the-art'], '', 'state-of-the-art'],
  [['the Anglo-', 'Dutch fleet'], '', 'the Anglo-Dutch fleet'],
  [['in 2019-', '2021'], '', 'in 2019-2021'],
  [['橋の長さは', '四百メートル'], '', '橋の長さは四百メートル'],
])('rejoins %j', (lines, elsewhere, text) => {
  expect(unwrap(lines, spellingOf([...lines, elsewhere])).trim()).toBe(text);
});

test('keeps the hyphen in a document that never splits its words', () => {
  const lines = ['a follow-', 'up'];
  const spelling = spellingOf([...lines, ...Array(40).fill('Another line.')]);
  expect(unwrap(lines, spelling).trim()).toBe('a follow-up');
});

test('gives the title and date, and says when pages were left unread', async () => {
  const bytes = await makePdf(
    pdf => pdf.text('One').addPage().addPage().text('Three'),
    {
      info: { Title: 'Survey', CreationDate: new Date('2024-03-09T12:00Z') },
    },
  );
  expect(await readPdf({ bytes, maxPages: 2 })).toEqual({
    title: 'Survey',
    publishedAt: '2024-03-09',
    parts: [
      { page: 1, text: 'One' },
      { page: 2, text: '' },
    ],
    truncated: true,
  });
});

test('names a locked file and a damaged one', async () => {
  const locked = await makePdf(pdf => pdf.text(FIRST), {
    userPassword: 'tide',
  });
  const cut = (await makePdf(pdf => pdf.text(FIRST))).subarray(0, 200);
  await expect(readPdf({ bytes: locked, maxPages: 1 })).rejects.toThrow(
    'password',
  );
  await expect(readPdf({ bytes: cut, maxPages: 1 })).rejects.toThrow('damaged');
});
