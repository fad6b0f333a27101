import fc from 'fast-check';
import { splitAtPhrases } from './search';

test('a phrase is matched literally', () => {
  expect(splitAtPhrases('Is C++ (or C) fast?', ['C++', '(or'])).toEqual([
    'Is ',
    'C++',
    ' ',
    '(or',
    ' C) fast?',
  ]);
});

test('ignoreCase matches another letter case', () => {
  expect(splitAtPhrases('In Porto', ['porto'], { ignoreCase: true })).toEqual([
    'In ',
    'Porto',
    '',
  ]);
});

test('a phrase takes precedence over its prefix', () => {
  expect(splitAtPhrases('A rental car', ['rent', 'rental'])).toEqual([
    'A ',
    'rental',
    ' car',
  ]);
});

test('splitting loses no text', () => {
  fc.assert(
    fc.property(fc.string(), fc.array(fc.string()), (prefix, phrases) => {
      const text = prefix + phrases.join(' ');
      expect(splitAtPhrases(text, phrases).join('')).toBe(text);
    }),
  );
});
