import fc from 'fast-check';
import { expect, test } from 'vitest';
import { taskFor } from '../../../test/planningFixtures';
import { verifyFacts } from './statedFacts';

function verifyTexts(question: string, text: string) {
  const task = taskFor(question, { deviceId: 'phone' });
  return verifyFacts([{ text, replaces: null }], task, 'en').map(
    fact => fact.text,
  );
}

test('a paraphrase is replaced by the user’s sentence', () => {
  expect(
    verifyTexts('Hi! I never eat red meat. Any ideas?', 'Eats red meat'),
  ).toEqual(['I never eat red meat.']);
});

test('a fact longer than a memory is dropped', () => {
  const text = `I like ${'very '.repeat(100)}long walks`;
  expect(verifyTexts(text, text)).toEqual([]);
});

test('whatever the model writes, a fact is a span of the message', () => {
  const text = fc
    .array(
      fc.constantFrom('I', 'live', 'in', 'Oslo', 'Bergen.', 'not', '42', '?'),
    )
    .map(words => words.join(' '));
  fc.assert(
    fc.property(text, text, (question, planned) =>
      verifyTexts(question, planned).every(fact =>
        question.toLowerCase().includes(fact.toLowerCase()),
      ),
    ),
  );
});
