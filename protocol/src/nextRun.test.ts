import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, test } from 'vitest';
import { computeNextRun } from './nextRun';
import type { Schedule } from './schedules';

function listSlots(schedule: Schedule, after: string, count: number) {
  const slots: string[] = [];
  while (slots.length < count) {
    const previous = new Date(slots.at(-1) ?? after);
    slots.push(computeNextRun(schedule, previous)!.toISOString());
  }
  return slots;
}

const osloDaily: Schedule = {
  recurrence: 'daily',
  timeOfDay: '02:30',
  timezone: 'Europe/Oslo',
};

test('a local time that DST skips runs once, an hour later', () => {
  expect(listSlots(osloDaily, '2027-03-27T12:00Z', 2)).toEqual([
    '2027-03-28T01:30:00.000Z',
    '2027-03-29T00:30:00.000Z',
  ]);
});

test('a local time that DST repeats runs once, at its first occurrence', () => {
  expect(listSlots(osloDaily, '2027-10-30T12:00Z', 2)).toEqual([
    '2027-10-31T00:30:00.000Z',
    '2027-11-01T01:30:00.000Z',
  ]);
});

test.each([0, 7])('weekday %i is Sunday', weekday => {
  const weekly: Schedule = { ...osloDaily, recurrence: 'weekly', weekday };
  expect(listSlots(weekly, '2027-01-05T00:00Z', 1)).toEqual([
    '2027-01-10T01:30:00.000Z',
  ]);
});

describe('a once schedule', () => {
  const once: Schedule = {
    ...osloDaily,
    recurrence: 'once',
    date: '2029-07-01',
  };

  test('runs on its date', () => {
    expect(listSlots(once, '2027-01-05T00:00Z', 1)).toEqual([
      '2029-07-01T00:30:00.000Z',
    ]);
  });

  test.each(['0000-01-01', '0202-01-01', '1850-01-01', '2027-01-04'])(
    'on the past date %s has no slot',
    date => {
      const now = new Date('2027-01-05T00:00Z');
      expect(computeNextRun({ ...once, date }, now)).toBeNull();
    },
  );
});

describe('compared with Temporal', () => {
  function computeExpectedRun(schedule: Schedule, after: Date) {
    const { recurrence, timezone: timeZone, timeOfDay: plainTime } = schedule;
    const utcDate = Temporal.PlainDate.from(after.toISOString().slice(0, 10));
    for (let days = -2; ; days++) {
      const date = utcDate.add({ days });
      const matches =
        recurrence === 'daily' ||
        (recurrence === 'weekly' && date.dayOfWeek === schedule.weekday) ||
        (recurrence === 'monthly' && date.day === schedule.dayOfMonth);
      const slot = date.toZonedDateTime({ timeZone, plainTime });
      if (matches && slot.epochMilliseconds > after.getTime()) {
        return new Date(slot.epochMilliseconds);
      }
    }
  }

  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });

  test('any recurring schedule has the same next slot', () => {
    const schedules = fc.record({
      recurrence: fc.constantFrom('daily', 'weekly', 'monthly'),
      timeOfDay: instants.map(instant => instant.toISOString().slice(11, 16)),
      timezone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      weekday: fc.integer({ min: 1, max: 7 }),
      dayOfMonth: fc.integer({ min: 1, max: 28 }),
    });
    fc.assert(
      fc.property(schedules, instants, (schedule, after) => {
        expect(computeNextRun(schedule, after)).toEqual(
          computeExpectedRun(schedule, after),
        );
      }),
    );
  });

  test('a daily schedule near a DST transition has the same next slot', () => {
    // Transitions at 02:00, at midnight, at 23:00, of 30 minutes, and at offset +12:45.
    const timezones = fc.constantFrom(
      'Europe/Oslo',
      'America/Santiago',
      'America/Nuuk',
      'Australia/Lord_Howe',
      'Pacific/Chatham',
    );
    const minuteOffsets = fc.integer({ min: -150, max: 150 });
    const cases = fc.record({
      timezone: timezones,
      start: instants,
      slotOffset: minuteOffsets,
      nowOffset: minuteOffsets,
    });
    fc.assert(
      fc.property(cases, ({ timezone, start, slotOffset, nowOffset }) => {
        const transition = Temporal.Instant.from(start.toISOString())
          .toZonedDateTimeISO(timezone)
          .getTimeZoneTransition('next')!;
        const timeOfDay = transition
          .toPlainTime()
          .add({ minutes: slotOffset })
          .toString({ smallestUnit: 'minute' });
        const schedule: Schedule = { recurrence: 'daily', timeOfDay, timezone };
        const after = new Date(
          transition.epochMilliseconds + nowOffset * 60_000,
        );
        expect(computeNextRun(schedule, after)).toEqual(
          computeExpectedRun(schedule, after),
        );
      }),
      { numRuns: 500 },
    );
  });
});
