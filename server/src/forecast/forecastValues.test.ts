import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forecastValues } from './forecastValues';

function generateValues(length, getValue) {
  return Array.from({ length }, (_, index) => getValue(index));
}

function forecastMonthly(values, horizon = 6) {
  return forecastValues({ values, seasonLength: 12, horizon });
}

test('a short series gets the least-squares line and its t interval', () => {
  expect(forecastMonthly([10, 14, 15], 1)).toEqual({
    method: 'linear',
    points: [
      { value: 18, low: expect.closeTo(11.12), high: expect.closeTo(24.88) },
    ],
  });
});

test('a straight series is extended exactly', () => {
  const { points } = forecastMonthly(
    generateValues(12, index => 100 + 10 * index),
    2,
  );
  expect(points.map(({ value }) => value)).toEqual([220, 230]);
});

test('two seasons of history reproduce the seasonal pattern', () => {
  const getValue = index => 400 + 200 * Math.cos((index * Math.PI) / 6);
  const { points } = forecastMonthly(generateValues(24, getValue), 12);
  expect(points.map(({ value }) => value)).toEqual(
    generateValues(12, index => expect.closeTo(getValue(index))),
  );
});

test('a falling series of non-negative values stops at zero', () => {
  expect(forecastMonthly([30, 20, 10], 3).points.at(-1).value).toBe(0);
});

test('a series with negative values may stay negative', () => {
  expect(forecastMonthly([1, 0, -1], 1).points[0].value).toBe(-2);
});

test('every forecast is finite and inside its interval', () => {
  const value = fc.oneof(fc.constant(0), fc.nat(5), fc.nat(1e9));
  fc.assert(
    fc.property(
      fc.array(value, { minLength: 3, maxLength: 50, size: 'max' }),
      fc.constantFrom(1, 2, 4, 7, 12),
      fc.constantFrom(1, -1, 1e-6),
      (values, seasonLength, scale) => {
        const { points } = forecastValues({
          values: values.map(each => each * scale),
          seasonLength,
          horizon: 24,
        });
        for (const point of points) {
          expect(point.low).toBeLessThanOrEqual(point.value);
          expect(point.value).toBeLessThanOrEqual(point.high);
          expect(point.high - point.low).toBeLessThan(Infinity);
        }
      },
    ),
    { numRuns: 200 },
  );
});
