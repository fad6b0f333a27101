import { expect, it } from 'vitest';
import { checkClaim } from './checkClaim';

const PRICES = 'The Wren costs £1,350, while the Heron costs £1,900.';
const RUNNING_COSTS =
  'A heat pump costs £870 a year to run, against £1,020 for a gas boiler.';
const TOWER = 'Work began in 1887 and the tower opened in 1889.';
const MATCH = 'Argentina beat France in the final.';
const TRIAL = 'Smith was charged, but not convicted.';

it.each([
  ['The Heron costs £1,900.', PRICES],
  ['A gas boiler costs £1,020 a year to run.', RUNNING_COSTS],
  ['A heat pump costs £870 per year.', RUNNING_COSTS],
  ['The tower opened in 1889.', TOWER],
  ['France was beaten by Argentina in the final.', MATCH],
  ['Smith was charged.', TRIAL],
  ['Coffee can cause headaches.', 'Coffee may cause headaches.'],
  ['Visitors must book in advance.', 'Tickets must be booked in advance.'],
])('accepts "%s"', (claim, text) => {
  expect(checkClaim(claim, [{ text, language: 'en' }], 'en')).toBeUndefined();
});

it.each([
  ['The Wren costs £1,900.', 'number', PRICES],
  ['The tower opened in 1887.', 'number', TOWER],
  ['A heat pump costs £870 a month.', 'number', RUNNING_COSTS],
  ['Inflation rose to 2%.', 'number', 'Inflation rose by 2%.'],
  ['A quarter of homes qualify.', 'number', 'A third of homes qualify.'],
  ['France beat Argentina in the final.', 'name', MATCH],
  ['Smith was convicted.', 'negation', TRIAL],
  ['Coffee causes headaches.', 'wording', 'Coffee may cause headaches.'],
  ['All homes qualify.', 'wording', 'Some homes qualify.'],
])('rejects "%s" (%s)', (claim, expectedFault, text) => {
  expect(checkClaim(claim, [{ text, language: 'en' }], 'en')).toBe(
    expectedFault,
  );
});
