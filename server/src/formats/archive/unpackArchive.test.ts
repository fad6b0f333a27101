import { gzipSync } from 'node:zlib';
import { Header } from 'tar';
import { expect, test } from 'vitest';
import { createZip, parseFile } from '../../../../test/formatFixtures';

function createTar(path: string, text: string) {
  const tar = Buffer.alloc(2048);
  new Header({ path, size: text.length, type: 'File' }).encode(tar);
  tar.write(text, 512);
  return tar;
}

function createZipWithFiles(fileCount: number) {
  return createZip(
    Object.fromEntries(
      Array.from({ length: fileCount }, (_, index) => [`${index}.bin`, 'x']),
    ),
  );
}

test('flattens nested archives', async () => {
  const bytes = createZip({
    'inner.tgz': gzipSync(createTar('./log/day.txt', 'Calm sea.')),
  });
  expect((await parseFile('outer.zip', bytes)).members).toMatchObject([
    { path: 'inner.tgz/log/day.txt', parts: [{ text: 'Calm sea.' }] },
  ]);
});

test('names the content of a gzip file after the file', async () => {
  const { members } = await parseFile('sales.csv.gz', gzipSync('a,b\n1,2'));
  expect(members).toMatchObject([
    { path: 'sales.csv', tables: [{ rowCount: 1 }] },
  ]);
});

test('gives each member its own status', async () => {
  const bytes = createZip({
    'a.txt': 'Calm sea.',
    'b.gpx': '<gpx/>',
    'c.zip': 'broken',
    '__MACOSX/._a.txt': 'x',
  });
  const { members } = await parseFile('mixed.zip', bytes);
  expect(members.map(member => member.status)).toEqual([
    'ready',
    'unsupported',
    'failed',
  ]);
});

test('accepts 200 files', async () => {
  expect(
    (await parseFile('full.zip', createZipWithFiles(200))).members,
  ).toHaveLength(200);
});

test('counts the files of nested archives towards the limit', async () => {
  const bytes = createZip({
    'a.zip': createZipWithFiles(101),
    'b.zip': createZipWithFiles(100),
  });
  await expect(parseFile('outer.zip', bytes)).rejects.toThrow(
    'more than 200 files',
  );
});

test('counts the bytes of nested archives towards the limit', async () => {
  const inner = gzipSync(Buffer.alloc(51 * 2 ** 20), { level: 1 });
  await expect(
    parseFile('outer.zip', createZip({ 'a.bin.gz': inner, 'b.bin.gz': inner })),
  ).rejects.toThrow('100 MB');
});

test('reports an encrypted archive as locked', async () => {
  const bytes = createZip({ 'a.txt': 'Calm sea.' });
  const flagsOffset = bytes.indexOf('PK\x01\x02') + 8;
  bytes.writeUInt16LE(1, flagsOffset);
  await expect(parseFile('secret.zip', bytes)).rejects.toThrow('password');
});

test.each([
  ['cut.zip', createZipWithFiles(3).subarray(0, 100)],
  ['cut.tar', createTar('a.txt', 'x'.repeat(400)).subarray(0, 700)],
  ['cut.gz', gzipSync('Calm sea.').subarray(0, 15)],
])('reports %s as damaged', async (fileName, bytes) => {
  await expect(parseFile(fileName, bytes)).rejects.toThrow('damaged');
});
