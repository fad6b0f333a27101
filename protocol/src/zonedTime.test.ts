import { afterEach, expect, test, vi } from 'vitest';
import { toLocalTime } from './zonedTime';

afterEach(() => vi.restoreAllMocks());

test.each([
  ['07/01/2027, 12:05 am', '2027-01-07T00:05Z'],
  ['07/01/2027, 12:05 pm', '2027-01-07T12:05Z'],
  ['07/01/2027, 9:05\u202fPM', '2027-01-07T21:05Z'],
])('toLocalTime parses the 12-hour output %s of iOS', (formatted, expected) => {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(
    () => formatted,
  );
  expect(toLocalTime(0, 'Europe/London')).toBe(Date.parse(expected));
});
