import { expect, it } from 'vitest';
import { removeChangedFigures } from './changedFigures';

const SOURCE_TEXT = 'The tower is 412 metres tall.';

it('removes a sentence that changes an amount of the source', () => {
  expect(
    removeChangedFigures('It is **421 m** tall. Go early.', SOURCE_TEXT, 'en'),
  ).toBe('Go early.');
});

it.each(['It is 412 m tall.', 'Pack 3 shirts.', 'Allow 2 hours.'])(
  'keeps "%s"',
  text => {
    expect(removeChangedFigures(text, SOURCE_TEXT, 'en')).toBe(text);
  },
);
