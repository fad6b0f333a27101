import { definePhrases } from '../../model/phrases';

export const loadForecastLabels = definePhrases({
  yourNumbers: 'Your numbers',
  yourMessage: 'your message',
  values: 'Values',
  actual: 'Actual',
  forecast: 'Forecast',
  forecastAndRange: 'Forecast and likely range',
  low: 'Low',
  high: 'High',
  method: 'Method',
  forecastFor: 'Forecast for {period}',
  comparedWith: 'from {period}',
  totalIn: 'Total in {period}',
  averageIn: 'Average in {period}',
  latest: 'Latest value',
  forecastTotal: 'Forecast total',
  valuesInSource: '{count} of {total} values from {source}',
  periodNumber: 'period {number}',
  laterYear: '{month} (year {number})',
  expectation:
    'Expect about {value} for {period}, most likely between {low} and {high}.',
  exactExpectation: 'Expect about {value} for {period}.',
  rangeMeaning: 'Expect 8 in 10 real values to fall between Low and High.',
  linear:
    'This extends the straight line that best fits the {count} past values.',
  trend:
    'This follows the level and trend of the {count} past values, counting recent ones more.',
  seasonal:
    'This follows the trend and the repeating seasonal pattern of the {count} past values, counting recent ones more.',
  tooShortForSeasons:
    'Finding a seasonal pattern takes at least {count} values.',
  summed: 'Rows in the same period were added up.',
  averaged: 'Rows in the same period were averaged.',
  interpolation:
    'Missing, and estimated from the values on either side: {list}.',
  zero: 'Without rows, and counted as zero: {list}.',
  incomplete: 'Left out because the data covers only part of it: {list}.',
  emptyRows: 'Left out for having no value: {rows}.',
  unparsedRows: 'Left out for having no readable date: {rows}.',
  truncated: 'Only the latest {count} periods were used.',
  yearless:
    'The months have no year, so they were taken to follow one another.',
  capped:
    'A forecast reaches at most {count} periods ahead, so this one stops early.',
  unreachable:
    '“{horizon}” could not be read as a time after {period}, so this looks {count} periods ahead.',
  tooFewPoints: 'Not enough data to forecast',
  tooFewPointsText:
    'A forecast needs values for at least 3 points in time, and this has {count}. Attach a table with more history, or type the numbers in your message.',
});

export type ForecastLabels = Awaited<ReturnType<typeof loadForecastLabels>>;
