import { expect, test } from 'vitest';
import { sampleFile } from '../../../server/src/formatHandlers/sampleFile';
import { evaluateHandler } from '../../../server/src/formatHandlers/sandbox';
import type { RuleRequest } from '../rule';
import { generateHandler } from './handlerRule';

async function readWithGeneratedHandler(text: string) {
  const bytes = Buffer.from(text);
  const request = { input: sampleFile(bytes) } as RuleRequest;
  const { code } = (await generateHandler(request)) as { code: string };
  return evaluateHandler({ code, text, bytes, timeoutMs: 30_000 });
}

test('repeated XML elements become rows', async () => {
  const xml = `<?xml version="1.0"?><shop>
    <item id="1"><name>Salt &amp; pepper</name></item>
    <item id="2"><name><![CDATA[<Oil>]]></name></item></shop>`;
  const rows = [
    { id: '1', name: 'Salt & pepper' },
    { id: '2', name: '<Oil>' },
  ];
  expect(await readWithGeneratedHandler(xml)).toEqual({
    text: '',
    tables: [{ name: 'item', rows }],
  });
});

test('key-value records become rows', async () => {
  const cards = ['Ada', 'Bo'].map(
    name => `BEGIN:VCARD\r\nFN:${name}\r\nTEL;CELL:1\r\nEND:VCARD\r\n`,
  );
  expect(await readWithGeneratedHandler(cards.join(''))).toMatchObject({
    tables: [
      {
        rows: [
          { FN: 'Ada', TEL: '1' },
          { FN: 'Bo', TEL: '1' },
        ],
      },
    ],
  });
});

test('wrapped lines of a record are joined', async () => {
  const subtitles = '1\n00:00:01,000 --> 00:00:02,000\nMind\nthe gap.\n';
  expect(await readWithGeneratedHandler(subtitles)).toMatchObject({
    text: expect.stringContaining('\nMind the gap.'),
  });
});

test('a binary format reports that it needs a real model', async () => {
  await expect(
    readWithGeneratedHandler('\u0003\u0001\u0002 binary header'),
  ).rejects.toThrow('needs a real model');
});
