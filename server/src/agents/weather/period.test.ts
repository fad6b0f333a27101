import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readPeriod, wholeDays } from './period';

const THURSDAY = '2027-01-07T19:45';

test.each([
  ['today', '01-07', '01-07'],
  ['Tomorrow', '01-08', '01-08'],
  ['the day after tomorrow', '01-09', '01-09'],
  ['yesterday', '01-06', '01-06'],
  ['on Thursday', '01-07', '01-07'],
  ['wednesday', '01-13', '01-13'],
  ['next Tuesday', '01-12', '01-12'],
  ['next Friday', '01-15', '01-15'],
  ['friday next week', '01-15', '01-15'],
  ['this weekend', '01-09', '01-10'],
  ['next_weekend', '01-16', '01-17'],
  ['this week', '01-07', '01-13'],
  ['next week', '01-11', '01-17'],
  ['the next 5 days', '01-07', '01-11'],
  ['10-day', '01-07', '01-16'],
  ['two weeks', '01-07', '01-20'],
  ['in 3 days', '01-10', '01-10'],
  ['in six months', '07-07', '07-07'],
  ['3 days ago', '01-04', '01-04'],
  ['the next 48 hours', '01-07', '01-09'],
  ['2027-01-12', '01-12', '01-12'],
  ['2027-01-12 to 2027-01-14', '01-12', '01-14'],
  ['12 March', '03-12', '03-12'],
  ['March 12th, 2027', '03-12', '03-12'],
  ['Sat 9 Jan', '01-09', '01-09'],
  ['12 to 14 March', '03-12', '03-14'],
  ['12-14 March', '03-12', '03-14'],
  ['March 12–14', '03-12', '03-14'],
  ['the 3rd', '02-03', '02-03'],
  ['in July', '07-01', '07-31'],
  ['today and tomorrow', '01-07', '01-08'],
  ['now until Sunday', '01-07', '01-10'],
  ['until Sunday', '01-07', '01-10'],
  ['monday to friday', '01-11', '01-15'],
  ['Monday-Friday', '01-11', '01-15'],
  ['at Christmas', '12-25', '12-25'],
  ["New Year's Eve", '12-31', '12-31'],
])('on a Thursday, "%s" is %s to %s', (when, first, last) => {
  expect(readPeriod(when, THURSDAY)).toEqual(
    wholeDays(`2027-${first}`, `2027-${last}`),
  );
});

test.each([
  ['', 'now', '07T19', '08T18'],
  ['right now', 'now', '07T19', '08T18'],
  ['3pm', 'now', '07T19', '08T18'],
  ['later', 'now', '07T19', '08T18'],
  ['hourly', 'now', '07T19', '08T18'],
  ['next 6 hours', 'now', '07T19', '08T18'],
  ['tonight', 'hours', '07T18', '08T05'],
  ['tomorrow morning', 'hours', '08T06', '08T11'],
  ['Saturday afternoon', 'hours', '09T12', '09T17'],
])('"%s" is a span of hours', (when, kind, from, to) => {
  expect(readPeriod(when, THURSDAY)).toEqual({
    kind,
    from: `2027-01-${from}:00`,
    to: `2027-01-${to}:00`,
  });
});

test('weekends and years turn over as people mean them', () => {
  expect(readPeriod('this weekend', '2027-01-10T09:00')).toEqual(
    wholeDays('2027-01-10', '2027-01-10'),
  );
  expect(readPeriod('next weekend', '2027-01-10T09:00')).toEqual(
    wholeDays('2027-01-16', '2027-01-17'),
  );
  expect(readPeriod('2 January', '2027-12-30T09:00')).toEqual(
    wholeDays('2028-01-02', '2028-01-02'),
  );
});

test.each(['30 February', '2027-13-01', 'my birthday', '03/04'])(
  '"%s" is not guessed at',
  when => {
    expect(readPeriod(when, THURSDAY)).toBeUndefined();
  },
);

test('any words give a period that runs forwards, or none', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'next last in to and ago days years hours weekend friday march night the'.split(
        ' ',
      ),
    ),
    fc.nat(9999).map(String),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word), words => {
      const period = readPeriod(words.join(' '), THURSDAY);
      return !period || period.from <= period.to;
    }),
    { numRuns: 1000 },
  );
});
