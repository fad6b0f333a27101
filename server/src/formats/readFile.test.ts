import { expect, test } from 'vitest';
import {
  createDocx,
  createWorkbook,
  createZip,
  parseFile,
  parseTable,
  parseText,
} from '../../../test/formatFixtures';

const BINARY = Uint8Array.from(
  { length: 2000 },
  (_, index) => (index * 37 + 5) % 256,
);

test.each([
  ['walk.gpx', '<?xml version="1.0"?><gpx/>', 'application/gpx+xml'],
  ['WALK.GPX', '<gpx/>', 'application/gpx+xml'],
  [
    'film.srt',
    '1\n00:00:01,000 --> 00:00:02,000\nHello',
    'application/x-subrip',
  ],
  [
    'map.kmz',
    createZip({ 'doc.kml': '<kml/>' }),
    'application/vnd.google-earth.kmz',
  ],
  ['dive.divelog', 'depth=12', 'application/x-divelog'],
])('reports %s as unsupported', async (fileName, content, mimeType) => {
  expect(await parseFile(fileName, content)).toEqual({
    status: 'unsupported',
    mimeType,
  });
});

test.each([
  'csv',
  'json',
  'txt',
  'pdf',
  'docx',
  'epub',
  'xlsx',
  'xls',
  'ods',
  'png',
  'heic',
  'zip',
  'tar',
  'gz',
])('reports arbitrary bytes named .%s as damaged', async extension => {
  await expect(parseFile(`file.${extension}`, BINARY)).rejects.toMatchObject({
    code: 'file_damaged',
  });
});

test.each([
  ['zero.pdf', ''],
  ['blank.txt', ' \n\n'],
  ['blank.csv', ',,\n,,\n'],
  ['blank.docx', createDocx('<w:p/>')],
  ['blank.xlsx', createWorkbook({ Sheet: [] })],
  ['blank.zip', createZip({})],
])('reports %s as empty', async (fileName, content) => {
  await expect(parseFile(fileName, content)).rejects.toMatchObject({
    code: 'file_empty',
  });
});

test.each([
  ['letter.odt', { 'META-INF/manifest.xml': '<manifest:encryption-data/>' }],
  [
    'novel.epub',
    { 'META-INF/encryption.xml': '<CipherReference URI="one.xhtml"/>' },
  ],
])('reports an encrypted %s as locked', async (fileName, files) => {
  await expect(parseFile(fileName, createZip(files))).rejects.toMatchObject({
    code: 'file_locked',
  });
});

test('detects a workbook with the wrong extension', async () => {
  const bytes = createWorkbook({
    Data: [
      ['Item', 'Count'],
      ['Rope', 3],
    ],
  });
  expect((await parseTable(bytes, 'export.csv')).rows).toEqual([['Rope', 3]]);
});

test('does not mistake a CSV that starts with "BM" for a bitmap', async () => {
  expect((await parseTable('BMI,Age\n22.5,30')).rows).toEqual([[22.5, 30]]);
});

test('separates text at the tabs of a Word document', async () => {
  const bytes = createDocx(
    '<w:p><w:r><w:t>12</w:t><w:tab/><w:t>34</w:t></w:r></w:p>',
  );
  expect(await parseText('list.docx', bytes)).toBe('12 34');
});

test('keeps all visible text of an HTML file', async () => {
  const html =
    '<script>run()</script><h1>Invoice</h1><footer>Due in May</footer>';
  expect(await parseText('invoice.html', html)).toBe('Invoice\nDue in May');
});

test('converts nested JSON records to a table', async () => {
  const json =
    '{"orders": [{"id": 1, "buyer": {"name": "Ann"}}, {"id": 2, "paid": 9.5}]}';
  expect(await parseTable(json, 'shop.json')).toMatchObject({
    name: 'orders',
    names: ['id', 'buyer.name', 'paid'],
    rows: [
      [1, 'Ann', null],
      [2, null, 9.5],
    ],
  });
});

test('keeps every digit of a 64-bit id in JSON', async () => {
  expect(await parseText('post.json', '{"id": 1234567890123456789}')).toBe(
    'id: 1234567890123456789',
  );
});
