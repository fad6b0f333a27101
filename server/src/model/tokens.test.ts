import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clipToTokens, countTokens } from './tokens';

/** Each with the highest of its counts under Llama 3.1, Qwen 3 and Gemma 3. */
const MEASURED: [string, number][] = [
  [
    'The council has doubled its grant for heat pumps, and most households can now apply online.',
    18,
  ],
  ['Mae hi wedi bod yn bwrw glaw drwy gydol yr wythnos yng Nghaerdydd.', 29],
  ['Huomenna sataa lunta koko päivän, joten pukeudu lämpimästi.', 25],
  ['Завтра у Львові буде холодно та вітряно.', 21],
  ['Αύριο θα βρέχει όλη μέρα στην Αθήνα.', 33],
  ['سيكون الطقس حارا غدا في القاهرة.', 14],
  ['מחר יהיה חם מאוד בחיפה.', 22],
  ['कल दिल्ली में बारिश होगी।', 23],
  ['Վաղը Երևանում անձրև է գալու։', 44],
  ['ነገ በአዲስ አበባ ዝናብ ይዘንባል።', 54],
  ['พรุ่งนี้ฝนจะตกที่กรุงเทพ', 14],
  ['臺灣明天會下雨，記得攜帶雨傘。', 16],
  ['明日の札幌は雪が降るでしょう。', 12],
  ['내일 부산에는 비가 옵니다.', 11],
  ['2027-01-07 14:00 1,204.50 99 3 7', 32],
  ['3f2b8c1e-9a4d-4e7f-b6c0-5d1a2e8f7c93', 36],
  ['🌦️🧭👩‍🔬', 14],
];

const anyText = fc.oneof(
  fc.string(),
  fc.lorem(),
  fc.string({ unit: 'grapheme' }),
);

it.each(MEASURED)('never undercounts "%s"', (text, tokens) => {
  expect(countTokens(text)).toBeGreaterThanOrEqual(tokens);
});

it('wastes little of the window on English', () => {
  const [text, tokens] = MEASURED[0];
  expect(countTokens(text)).toBeLessThan(tokens * 1.5);
});

it('lets lines be counted one by one', () => {
  fc.assert(
    fc.property(anyText, anyText, fc.constantFrom(' ', '\n'), (a, b, joint) => {
      expect(countTokens(a + joint + b)).toBeLessThanOrEqual(
        countTokens(a) + 1 + countTokens(b),
      );
    }),
    { numRuns: 500 },
  );
});

it('clips to a well-formed start that fits, and only when it must', () => {
  fc.assert(
    fc.property(anyText, fc.nat(30), (text, limit) => {
      const clipped = clipToTokens(text, limit);
      expect(text.startsWith(clipped) && clipped.isWellFormed()).toBe(true);
      expect(countTokens(clipped)).toBeLessThanOrEqual(limit);
      expect(clipped === text).toBe(countTokens(text) <= limit);
    }),
    { numRuns: 500 },
  );
});

it('never clips inside a number', () => {
  const clips = Array.from({ length: 20 }, (_, limit) =>
    clipToTokens('It is 1,412.5 m high', limit),
  );
  expect(new Set(clips.flatMap(clip => clip.match(/\d\S*/) ?? []))).toEqual(
    new Set(['1,412.5']),
  );
});
