import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMessageSeries } from './messageSeries';

function formatSeries(message, language = 'en') {
  return parseMessageSeries(message, language)
    .observations.map(({ label, sum }) => `${label}=${sum}`)
    .join(' ');
}

test.each([
  ['Forecast the next 3 months: 120, 135 and 150.', '1=120 2=135 3=150'],
  ['Forecast 4 weeks ahead from 1.5 2.5 -3', '1=1.5 2=2.5 3=-3'],
  ['Forecast 10, 20, 30 for 3 months', '1=10 2=20 3=30'],
  ['Forecast 6 months, 10, 20, 30', '1=10 2=20 3=30'],
  ['Forecast 10, 20, 30 to 2030', '1=10 2=20 3=30'],
  ['We had 10 guests, 20 guests and then 30 guests', '1=10 2=20 3=30'],
  ['Jan 1, Feb 2, Mar 3 to June 2027', 'jan=1 feb=2 mar=3'],
  [
    '5 in Dec 2025, 6 in Jan 2026, 7 in Feb 2026',
    'dec 2025=5 jan 2026=6 feb 2026=7',
  ],
  [
    '2023: 1, 2024: 2, 2025: 3. Forecast to 2030 with an 80% range',
    '2023=1 2024=2 2025=3',
  ],
  ['What comes next? 100,110,120', '1=100 2=110 3=120'],
  ['Forecast 1,200, 1,350, 1,500', '1=1200 2=1350 3=1500'],
  ['Forecast 1900, 1950, 2010, 2050', '1=1900 2=1950 3=2010 4=2050'],
  ['Forecast 1900 1950 2010 2050', '1=1900 2=1950 3=2010 4=2050'],
  ['Forecast:\n1900\n1950\n2010\n2050', '1=1900 2=1950 3=2010 4=2050'],
  ['Forecast 1.2k, 1.5k, 2 million', '1=1200 2=1500 3=2000000'],
  ['Jan 120, Feb 135, Mar 150. Forecast to June', 'jan=120 feb=135 mar=150'],
  ['Jan 2000, Feb 2050, Mar 2100', 'jan=2000 feb=2050 mar=2100'],
  [
    'Nov 2025: 12, Dec 2025: 14, Jan 2026: 15',
    'nov 2025=12 dec 2025=14 jan 2026=15',
  ],
  ['Q1 2025 12, Q2 2025 14, Q3 2025 15', 'q1 2025=12 q2 2025=14 q3 2025=15'],
  ['Q1 1200, Q2 1400, Q3 1500', 'q1=1200 q2=1400 q3=1500'],
  [
    'Forecast to 2030: 90 in 2023, 120 in 2024 and 150 in 2025',
    '2023=90 2024=120 2025=150',
  ],
  [
    'Forecast\nyear,sales\n2023,100\n2024,120\n2025,150',
    '2023=100 2024=120 2025=150',
  ],
  ['2023: 2000, 2024: 2050, 2025: 2100', '2023=2000 2024=2050 2025=2100'],
  ['2025-01, 7\n2025-02, 8\n2025-03, 9', '2025-01=7 2025-02=8 2025-03=9'],
])('parses %j', (message, expected) => {
  expect(formatSeries(message)).toBe(expected);
});

test('the decimal separator follows the language', () => {
  expect(formatSeries('Prognose: 1,5; 2,25; 1.200', 'de')).toBe(
    '1=1.5 2=2.25 3=1200',
  );
});

test.each([
  ['£10, £12, £15', '£'],
  ['310 kWh, 290 kWh and 250 kWh', 'kWh'],
  ['3%, 4%, 6%', '%'],
])('the unit of %j is kept', (message, unit) => {
  expect(parseMessageSeries(message, 'en')).toMatchObject({
    unit,
    observations: { length: 3 },
  });
});

test('any list of integers is parsed to the same values', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -5000, max: 5000 }), { minLength: 3 }),
      fc.constantFrom(', ', '; ', ' ', '\n', ','),
      (values, separator) => {
        const { observations } = parseMessageSeries(
          `Forecast these: ${values.join(separator)}`,
          'en',
        );
        expect(observations.map(({ sum }) => sum)).toEqual(values);
      },
    ),
  );
});
