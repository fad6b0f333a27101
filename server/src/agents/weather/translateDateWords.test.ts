import { expect, it } from 'vitest';
import { readPeriod, wholeDays } from './period';
import { translateDateWords } from './translateDateWords';

const THURSDAY = '2027-01-07T19:45';

it.each([
  ['morgen', 'de', '01-08', '01-08'],
  ['übermorgen', 'de', '01-09', '01-09'],
  ['am Wochenende', 'de', '01-09', '01-10'],
  ['nächste Woche', 'de', '01-11', '01-17'],
  ['12. März', 'de', '03-12', '03-12'],
  ['aujourd’hui', 'fr', '01-07', '01-07'],
  ['el sábado', 'es', '01-09', '01-09'],
  ['明日', 'ja', '01-08', '01-08'],
  ['tomorrow', 'de', '01-08', '01-08'],
])('reads "%s" (%s) as %s to %s', (text, language, firstDay, lastDay) => {
  expect(readPeriod(translateDateWords(text, language), THURSDAY)).toEqual(
    wholeDays(`2027-${firstDay}`, `2027-${lastDay}`),
  );
});

it('leaves a phrase with an unknown modifier untranslated', () => {
  expect(translateDateWords('nächstes Wochenende', 'de')).toBe(
    'nächstes Wochenende',
  );
});

it('does not read the morning in "heute Morgen" as tomorrow', () => {
  expect(translateDateWords('heute Morgen', 'de')).toBe('heute Morgen');
});
