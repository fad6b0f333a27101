import { CITATION_MARK } from '@binnacle/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { withoutFalseClaims, withoutReferences } from './ownWords';

it.each([
  'Saved!',
  'I’ve just deleted that for you.',
  'Your list has been successfully saved.',
  'notes.txt has been deleted.',
  'The entry was deleted.',
  "I've added this to your journal.",
  'Ich habe die Liste gespeichert.',
  "J'ai supprimé le fichier.",
  'He guardado la nota.',
  '已为您保存。',
  '日記に保存しました。',
])('drops the claim "%s"', claim => {
  expect(withoutFalseClaims(`Pack light. ${claim}`)).toBe('Pack light.');
});

it.each([
  'Millions of lives have been saved by vaccines.',
  'Deleted files stay in the bin for 30 days.',
  'Variables are stored in memory.',
  '- Save your tickets\n- Delete old photos\n\n1. Go',
])('keeps "%s"', text => {
  expect(withoutFalseClaims(text)).toBe(text);
});

it.each([
  ['Warm [^a1] and dry.[2]', 'Warm and dry.'],
  [
    'See [the study](https://example.org/x) ![](https://example.org/i)',
    'See the study ',
  ],
  ['<https://example.org>', 'https://example.org'],
  [
    'Use `[^a-z]` on rows[1]:\n```\nsteps[0](x)\n```',
    'Use `[^a-z]` on rows[1]:\n```\nsteps[0](x)\n```',
  ],
])('takes references, but not code, out of "%s"', (written, shown) => {
  expect(withoutReferences(written)).toBe(shown);
});

it('leaves no mark or link in prose, however they are nested', () => {
  const prose = fc.string({
    unit: fc.constantFrom('[', '[^', '^', ']', '(', ')', 'a', '[^a]', '[](b)'),
    maxLength: 20,
  });
  fc.assert(
    fc.property(prose, text => {
      expect(withoutReferences(text).match(CITATION_MARK)).toBeNull();
      expect(withoutReferences(text)).not.toContain('](');
    }),
    { numRuns: 1000 },
  );
});
