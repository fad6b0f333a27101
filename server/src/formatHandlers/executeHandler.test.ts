import { describe, expect, test } from 'vitest';
import { executeHandler } from './executeHandler';

function executeBody(
  body: string,
  bytes = Buffer.from('Hello'),
  timeoutMs = 30_000,
) {
  return executeHandler({
    code: `function read(file) { ${body} }`,
    bytes,
    timeoutMs,
  });
}

async function evaluateExpression(
  expression: string,
  bytes?: Buffer<ArrayBuffer>,
) {
  const { parts } = await executeBody(
    `return { text: String(${expression}) };`,
    bytes,
  );
  return parts[0]?.text;
}

test('file.text is the decoded content', async () => {
  const bytes = Buffer.from('\ufeffGrüße', 'utf16le');
  expect(await evaluateExpression('file.text', bytes)).toBe('Grüße');
});

test("the buffer behind file.bytes holds only the file's bytes", async () => {
  const pooled = Buffer.from([1, 0, 255]);
  expect(
    await evaluateExpression('new Uint8Array(file.bytes.buffer)', pooled),
  ).toBe('1,0,255');
});

test.each(['fetch', 'require', 'process', 'XMLHttpRequest', 'std', 'os'])(
  '%s is undefined',
  async name => {
    expect(await evaluateExpression(`typeof ${name}`)).toBe('undefined');
  },
);

test('globals do not persist between executions', async () => {
  await evaluateExpression('globalThis.leaked = file.text');
  expect(await evaluateExpression('typeof leaked')).toBe('undefined');
});

test('rows with different keys become one typed table', async () => {
  const rows = [
    { city: 'Oslo', count: 2 },
    { city: 'Bergen', count: 3, note: 'wet' },
  ];
  const { tables } = await executeBody(
    `return ${JSON.stringify({ tables: [{ name: 'visits', rows }] })};`,
  );
  expect(tables).toMatchObject([
    {
      rowCount: 2,
      columns: [{ name: 'city' }, { name: 'count', sum: 5 }, { name: 'note' }],
    },
  ]);
});

describe('a handler fails', () => {
  test('on an infinite loop', async () => {
    await expect(executeBody('for (;;) {}', undefined, 200)).rejects.toThrow(
      'longer than 0.2 seconds',
    );
  });

  test.each([
    ['a thrown error', 'throw new Error("bad header");', 'Error: bad header'],
    ['a syntax error', 'return {;', 'SyntaxError'],
    ['infinite recursion', 'return read(file) + 1;', /stack/],
    [
      'unbounded allocation',
      'const all = []; for (;;) all.push(new Uint8Array(2 ** 27));',
      'more than 512 MB',
    ],
    ['a missing result', '', 'wrong shape'],
    [
      'a nested cell',
      'return { tables: [{ name: "a", rows: [{ b: {} }] }] };',
      'result.tables.0.rows.0.b',
    ],
    [
      'an empty result',
      'return { text: " ", tables: [] };',
      'no text and no rows',
    ],
  ])('on %s', async (_name, body, message) => {
    await expect(executeBody(body)).rejects.toThrow(message);
  });
});
