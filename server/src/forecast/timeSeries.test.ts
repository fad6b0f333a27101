import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveHorizon } from './horizon';
import { getPeriodStart, getPeriodUnit } from './spacing';
import { buildTimeSeries } from './timeSeries';

const DATE_STEPS = {
  day: { months: 0, days: 1 },
  week: { months: 0, days: 7 },
  month: { months: 1, days: 0 },
  quarter: { months: 3, days: 0 },
  year: { months: 12, days: 0 },
};

function formatDate(time) {
  return new Date(time).toISOString().slice(0, 10);
}

function createObservations({ unit, values, month = 0, day = 1 }) {
  const { months, days } = DATE_STEPS[unit];
  return values.map((sum, index) => ({
    label: formatDate(
      Date.UTC(2024, month + index * months, day + index * days),
    ),
    sum,
    count: 1,
  }));
}

function buildFromLabels(labels, aggregation = 'sum') {
  return buildTimeSeries(
    labels.map((label, index) => ({ label, sum: index + 1, count: 1 })),
    aggregation,
  );
}

function getValues({ periods }) {
  return periods.map(({ value }) => value);
}

const regularSeries = fc.record({
  unit: fc.constantFrom(...Object.keys(DATE_STEPS)),
  values: fc.array(fc.integer({ min: -1000, max: 1000 }), {
    minLength: 6,
    maxLength: 40,
    size: 'max',
  }),
  month: fc.nat(11),
  day: fc.integer({ min: 0, max: 28 }),
});

test('the spacing is detected from any start date, including month ends', () => {
  fc.assert(
    fc.property(regularSeries, input => {
      const { spacing } = buildTimeSeries(createObservations(input), 'sum');
      expect(getPeriodUnit(spacing)).toBe(input.unit);
    }),
  );
});

test('unsorted rows are put in date order', () => {
  fc.assert(
    fc.property(regularSeries, input => {
      const unsorted = createObservations(input).sort((a, b) => a.sum - b.sum);
      expect(getValues(buildTimeSeries(unsorted, 'sum'))).toEqual(input.values);
    }),
  );
});

test.each([
  ['sum', 2],
  ['average', 1],
])('repeated periods are merged by %s', (aggregation, factor) => {
  fc.assert(
    fc.property(regularSeries, input => {
      const observations = createObservations(input);
      const series = buildTimeSeries(
        [...observations, ...observations],
        aggregation,
      );
      expect(getValues(series)).toEqual(
        input.values.map(value => value * factor),
      );
    }),
  );
});

test('a missing period is interpolated and shifts no other period', () => {
  fc.assert(
    fc.property(regularSeries, fc.nat(), (input, seed) => {
      const { values } = input;
      const index = 1 + (seed % (values.length - 2));
      const series = buildTimeSeries(
        createObservations(input).toSpliced(index, 1),
        'sum',
      );
      expect(getValues(series)).toEqual(
        values.with(index, (values[index - 1] + values[index + 1]) / 2),
      );
    }),
  );
});

test('summing days into months keeps only complete months', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 31 }),
      fc.integer({ min: 200, max: 260 }),
      (day, dayCount) => {
        const observations = createObservations({
          unit: 'day',
          day,
          values: Array(dayCount).fill(1),
        });
        const { periods, spacing } = buildTimeSeries(
          observations,
          'sum',
          'month',
        );
        expect(periods.length).toBeGreaterThanOrEqual(5);
        for (const { index, value } of periods) {
          expect(value).toBe(
            new Date(getPeriodStart(index + 1, spacing) - 1).getUTCDate(),
          );
        }
      },
    ),
  );
});

test('a weekly series keeps its day of the week', () => {
  const { periods, spacing } = buildFromLabels([
    '2024-01-07',
    '2024-01-14',
    '2024-01-21',
  ]);
  expect(formatDate(getPeriodStart(periods.at(-1).index + 1, spacing))).toBe(
    '2024-01-28',
  );
});

test('a day without rows in an event log counts as zero', () => {
  const days = [1, 2, 2, 4, 4, 4, 5];
  expect(
    getValues(buildFromLabels(days.map(day => `2024-01-0${day}`))),
  ).toEqual([1, 5, 0, 15, 7]);
});

test.each([
  [
    'month names that cross a new year',
    ['Nov', 'Dec', 'Jan', 'Feb'],
    [1, 2, 3, 4],
  ],
  [
    'month names in alphabetical order',
    ['April', 'February', 'January', 'March'],
    [3, 2, 4, 1],
  ],
  ['month names in reverse order', ['Mar', 'Feb', 'Jan'], [3, 2, 1]],
  [
    'year and month columns',
    ['2025.0 Jan', '2024.0 Dez', '2025.0 Feb'],
    [2, 1, 3],
  ],
  [
    'year and quarter columns',
    ['2024.0 Q4', '2024.0 Q3', '2025.0 Q1'],
    [2, 1, 3],
  ],
  ['decades', ['2010.0', '1990.0', '2000.0'], [2, 3, 1]],
  ['week numbers', ['Week 10', 'Week 9', 'Week 11'], [2, 1, 3]],
])('%s are ordered chronologically', (_name, labels, expected) => {
  expect(getValues(buildFromLabels(labels))).toEqual(expected);
});

test('rows with an unreadable date are counted', () => {
  expect(
    buildFromLabels(['2024-01', 'soon', '2024-02', '']).unparsedRowCount,
  ).toBe(2);
});

test('a mistyped year does not create an unbounded series', () => {
  const series = buildFromLabels([
    '1924-01-01',
    '2024-01-02',
    '2024-01-03',
    '2024-01-04',
  ]);
  expect(series).toMatchObject({ isTruncated: true, periods: { length: 3 } });
});

test.each([
  ['', 6, undefined],
  ['3 months', 3, undefined],
  ['next six months', 6, undefined],
  ['next year', 12, undefined],
  ['2 quarters', 6, undefined],
  ['8 periods', 8, undefined],
  ['end of the year', 4, undefined],
  ['to 2025', 16, undefined],
  ['Q1 2025', 7, undefined],
  ['March', 7, undefined],
  ['until June 2025', 10, undefined],
  ['2020', 6, 'unreachable'],
  ['a while', 6, 'unreachable'],
  ['100 years', 366, 'capped'],
])(
  'the horizon "%s" after August 2024 is %i months',
  (text, periodCount, adjustment) => {
    const series = buildTimeSeries(
      createObservations({ unit: 'month', values: Array(8).fill(1) }),
      'sum',
    );
    const horizon = resolveHorizon(text, series);
    expect([horizon.periodCount, horizon.adjustment]).toEqual([
      periodCount,
      adjustment,
    ]);
  },
);
