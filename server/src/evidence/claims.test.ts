import { expect, it } from 'vitest';
import { settleClaim } from './claims';

it('names the source of a replacement sentence that starts with a pronoun', () => {
  const sentences = [
    { text: 'It costs $799.', language: 'en', headings: ['Alpha review'] },
  ];
  const [claim] = settleClaim(
    { ids: [1], text: 'The Alpha costs $649.' },
    { sentences, language: 'en' },
  );
  expect(claim.text).toBe('Alpha review: “It costs $799.”');
});
