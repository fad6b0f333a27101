import { expect, test } from 'vitest';
import { countTokens } from '../model/tokens';
import { describeMemories, selectMemories } from './recall';

const memories = [
  ...Array.from({ length: 500 }, (_, index) => `I own stamp number ${index}`),
  'I am allergic to peanuts',
  'I live in Bergen',
].map(text => ({ id: text, revision: text, text }));

const selectTexts = (question: string) =>
  selectMemories(memories, question).map(({ text }) => text);

test('an old memory that shares a word with the question is recalled', () => {
  expect(selectTexts('Find a peanut sauce recipe')).toContain(
    'I am allergic to peanuts',
  );
});

test('an old home town is recalled without a shared word', () => {
  expect(selectTexts('What is the weather?')).toContain('I live in Bergen');
});

test('many memories stay within the token budget', () => {
  const lines = describeMemories(selectMemories(memories, 'stamps'));
  expect(countTokens(lines.join('\n'))).toBeLessThanOrEqual(300);
});
