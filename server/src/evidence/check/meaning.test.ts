import { expect, it } from 'vitest';
import { checkClaim } from './checkClaim';

const PRICES = 'The Wren costs £1,350, while the Heron costs £1,900.';
const RUNNING_COSTS =
  'A heat pump costs £870 a year to run, against £1,020 for a gas boiler.';
const TOWER = 'Work began in 1887 and the tower opened in 1889.';
const FORECAST = 'Lisbon: light rain, high 14 °C, low 7 °C, top wind 16 mph.';
const VISITORS =
  'It had 1.2 million visitors in 2024, down from 1.5 million in 2023.';
const MATCH = 'Argentina beat France in the final.';
const TRIAL = 'Smith was charged, but not convicted.';

it.each([
  ['The Heron costs £1,900.', PRICES],
  ['A gas boiler costs £1,020 a year to run.', RUNNING_COSTS],
  ['A heat pump costs £870 per year.', RUNNING_COSTS],
  ['The tower opened in 1889.', TOWER],
  ['France was beaten by Argentina in the final.', MATCH],
  ['Smith was charged.', TRIAL],
  ['Lisbon has a high of 14 °C and a low of 7 °C.', FORECAST],
  ['It had 1.5 million visitors in 2023.', VISITORS],
  ['Coffee can cause headaches.', 'Coffee may cause headaches.'],
  ['Visitors must book in advance.', 'Tickets must be booked in advance.'],
])('accepts "%s"', (claim, text) => {
  expect(checkClaim(claim, [{ text, language: 'en' }], 'en')).toBeUndefined();
});

it.each([
  ['The Wren costs £1,900.', 'number', PRICES],
  ['The Wren costs £1,900 and the Heron costs £1,350.', 'number', PRICES],
  ['Lisbon has a high of 7 °C and a low of 14 °C.', 'number', FORECAST],
  ['It had 1.5 million visitors in 2024.', 'number', VISITORS],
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

const TWO_PLACES = [
  { text: 'Lisbon will be warm, with a high of 17 °C.', language: 'en' },
  { text: 'Porto will be mild, with a high of 13 °C.', language: 'en' },
];
const TWO_REVIEWS = [
  {
    text: 'Its battery lasts 14 hours.',
    language: 'en',
    headings: ['Alpha 9 review'],
  },
  {
    text: 'Its battery lasts 17 hours.',
    language: 'en',
    headings: ['Beta X review'],
  },
];

it.each([
  ['Porto will have a high of 13 °C.', TWO_PLACES],
  ['Lisbon will be warmer than Porto.', TWO_PLACES],
  ['The Beta X battery lasts longer than the Alpha 9.', TWO_REVIEWS],
])('accepts "%s" from two quotes', (claim, quotes) => {
  expect(checkClaim(claim, quotes, 'en')).toBeUndefined();
});

it.each([
  ['Porto will have a high of 17 °C.', 'number', TWO_PLACES],
  ['Porto will be warmer than Lisbon.', 'negation', TWO_PLACES],
  [
    'The Alpha 9 battery lasts longer than the Beta X.',
    'negation',
    TWO_REVIEWS,
  ],
])('rejects "%s" (%s) from two quotes', (claim, expectedFault, quotes) => {
  expect(checkClaim(claim, quotes, 'en')).toBe(expectedFault);
});
