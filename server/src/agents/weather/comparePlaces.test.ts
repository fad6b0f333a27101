import { expect, test } from 'vitest';
import { comparePlaces } from './comparePlaces';
import { labelsIn } from './labels';
import { unitsFor } from './units';
import { createWording } from './wording';

const wording = createWording(
  await labelsIn('en'),
  unitsFor('celsius', 'en-IE'),
  'en',
  'en-IE',
);
const LISBON_READING = { high: 17.2, precipitation: 3.4, wind: 20 };

function compareWithLisbon(portoReading) {
  const outlooks = [
    { name: 'Lisbon', overall: LISBON_READING },
    { name: 'Porto', overall: { ...LISBON_READING, ...portoReading } },
  ];
  return comparePlaces(outlooks, wording).map(({ text }) => text);
}

test('names the warmest, driest and least windy place', () => {
  expect(compareWithLisbon({ high: 14, precipitation: 0, wind: 31 })).toEqual([
    'Warmest: Lisbon, high 17 °C.',
    'Driest: Porto, precipitation 0 mm.',
    'Least windy: Lisbon, top wind 20 km/h.',
  ]);
});

test('treats values that round alike as a tie', () => {
  expect(compareWithLisbon({ high: 16.8 })).toContain(
    'Warmest: Lisbon / Porto, high 17 °C.',
  );
});

test('omits a criterion for which one place has no value', () => {
  expect(compareWithLisbon({ precipitation: null }).join()).not.toContain(
    'Driest',
  );
});
