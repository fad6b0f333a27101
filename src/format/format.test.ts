import '../../test/app/britishLocale';
import fc from 'fast-check';
import {
  formatDuration,
  formatNumber,
  formatRecency,
  formatWallDate,
  parseWallTime,
} from '.';

test.each([
  [4661, '4,661'],
  [0.1 + 0.2, '0.3'],
  [41.333333, '41.33'],
  [1e12, '1,000,000,000,000'],
  [1e-6, '0.000001'],
  [6.0221e23, '6.022e23'],
  [-0, '0'],
])('writes %d as %s', (value, text) => {
  expect(formatNumber(value)).toBe(text);
});

test('keeps four significant digits of any number', () => {
  fc.assert(
    fc.property(fc.double({ min: -1e308, max: 1e308, noNaN: true }), value => {
      const read = Number(formatNumber(value).replaceAll(',', ''));
      expect(Math.abs(read - value)).toBeLessThanOrEqual(
        Math.abs(value) / 1999,
      );
    }),
  );
});

test.each([
  [40, '40 ms'],
  [1234, '1.2 s'],
  [119_800, '2 min 0 s'],
])('writes %d milliseconds as %s', (value, text) => {
  expect(formatDuration(value)).toBe(text);
});

test.each([
  ['2027', '2027'],
  ['2027-01', 'Jan 2027'],
  ['2027-01-01', '1 Jan 2027'],
  ['2027-03-28T01:30', '28 Mar 2027, 01:30'],
  ['2027-02-30', '2027-02-30'],
  ['2027-13', '2027-13'],
  ['soon', 'soon'],
])('shows the wall date %s as %s', (date, text) => {
  expect(formatWallDate(date)).toBe(text);
});

test.each(['2012-13', '2027-02-30', '0001-13-13', '2027-01-07T24:00'])(
  '%s is out of range',
  date => {
    expect(parseWallTime(date)).toBeNaN();
  },
);

test('reads a wall date on a clock with no time zone', () => {
  expect(parseWallTime('1970-01-02')).toBe(86_400_000);
});

test.each([
  [new Date(2027, 0, 7, 8, 59, 30), 'Just now'],
  [new Date(2027, 0, 7, 7), '07:00'],
  [new Date(2027, 0, 6, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), 'Monday'],
  [new Date(2026, 11, 31, 12), '31 Dec'],
  [new Date(2026, 0, 2), '2 Jan 2026'],
])('lists %s as %s', (date, text) => {
  expect(formatRecency(date.toISOString(), new Date(2027, 0, 7, 9))).toBe(text);
});
