import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createReplyReader } from './replyReader';

function read(text: string, sizes: number[] = [1]) {
  const heard: unknown[] = [];
  const reader = createReplyReader((path, value) => heard.push([path, value]));
  for (let at = 0, turn = 0; at < text.length; turn += 1) {
    reader.write(text.slice(at, (at += sizes[turn % sizes.length])));
  }
  return { reader, heard };
}

function valuesOf(json: string) {
  return Object.entries(JSON.parse(json)).flatMap(([field, value]) => [
    ...(Array.isArray(value)
      ? value.map((item, index) => [[field, index], item])
      : []),
    [[field], value],
  ]);
}

const words = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('}', '{"', '```', '\\'),
);
const reply = fc
  .tuple(
    fc.record({
      title: words,
      size: fc.integer(),
      items: fc.array(fc.jsonValue({ maxDepth: 2 }), { maxLength: 4 }),
    }),
    fc.constantFrom(0, 2),
  )
  .map(([value, indent]) => JSON.stringify(value, null, indent));
const sizes = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1 });
const before = fc.constantFrom(
  '',
  '\n ',
  '```json\n',
  'Here it is: ',
  '<think>{"title":"no"}</think>',
  'So {"title":"no"}.</think>\n```\n',
);
const after = fc.constantFrom('', '\n```', ' Anything else? {}');

it('reads the same values however a reply is wrapped and split', () => {
  fc.assert(
    fc.property(reply, before, after, sizes, (json, opening, closing, cuts) => {
      const { reader, heard } = read(opening + json + closing, cuts);
      expect(reader.streamed() ?? reader.embedded()).toEqual(JSON.parse(json));
      expect(heard).toEqual(valuesOf(json));
    }),
    { numRuns: 300 },
  );
});

it('hears only whole values from a reply cut off anywhere', () => {
  fc.assert(
    fc.property(reply, fc.nat(), sizes, (json, end, cuts) => {
      const { reader, heard } = read(json.slice(0, end % json.length), cuts);
      expect(reader.streamed() ?? reader.embedded()).toBeUndefined();
      expect(heard).toEqual(valuesOf(json).slice(0, heard.length));
    }),
    { numRuns: 300 },
  );
});

it('hears an element before the next one begins', () => {
  expect(read('<think>Hm.</think>```json\n{"steps":[{"a":1}').heard).toEqual([
    [['steps', 0], { a: 1 }],
  ]);
});

it('leaves tags inside the answer alone', () => {
  const title = 'What <think> and </think> mean';
  expect(read(JSON.stringify({ title })).reader.streamed()).toEqual({ title });
});

it('drops characters that the database refuses', () => {
  const { title } = read('{"title":"a\\u0000b\\ud83dc"}').reader.streamed() as {
    title: string;
  };
  expect(title).toMatch(/^ab\uFFFD?c$/);
});

it("doesn't take a listener's error for bad JSON", () => {
  const reader = createReplyReader(() => {
    throw new RangeError('listener');
  });
  expect(() => reader.write('{"a":1}')).toThrow(RangeError);
});
