import type { Labels } from './labels';
import type { Period } from './period';
import type { Units } from './units';

/** Puts weather into the user's language, units and locale. */
export interface Wording {
  say: Labels;
  units: Units;
  /** Rounded as a forecaster would, and alike wherever it is shown. */
  rounded(quantity: keyof Units, value: number | null): number | null;
  /** Such as "Low -3 °C", or nothing when the value is missing. */
  measure(label: string, quantity: keyof Units, value: number | null): string;
  chance(percent: number | null): string;
  dates(period: Period, year?: 'numeric'): string;
  /** The same, with labels that don't start with a capital. */
  midSentence(): Wording;
}

const DECIMALS: Record<string, number> = { mm: 1, in: 2 };

/** Leaves out the parts that are missing. */
export function joined(
  parts: (string | null | undefined)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

function formatDates(
  { kind, from, to }: Period,
  locale: Intl.Locale,
  year?: 'numeric',
): string {
  const start = new Date(`${from}Z`);
  const end = new Date(
    Date.parse(`${to}Z`) + (kind === 'days' ? 0 : 3_600_000),
  );
  return new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year,
    ...(kind === 'hours' && { hour: 'numeric', minute: '2-digit' }),
  }).formatRange(start, end);
}

export function createWording(
  say: Labels,
  units: Units,
  language: string,
  userLocale: string,
): Wording {
  const locale = new Intl.Locale(userLocale, { language });
  const number = new Intl.NumberFormat(locale);
  const rounded: Wording['rounded'] = (quantity, value) =>
    // Adding zero turns -0 into 0.
    value === null
      ? null
      : Number(value.toFixed(DECIMALS[units[quantity]])) + 0;
  const inLowerCase: Labels = (key, values) =>
    say(key, values).toLocaleLowerCase(locale);
  return {
    say,
    units,
    rounded,
    measure(label, quantity, exact) {
      const value = rounded(quantity, exact);
      return value === null
        ? ''
        : `${label} ${number.format(value)} ${units[quantity]}`;
    },
    chance: percent => (percent === null ? '' : say('chanceOf', { percent })),
    dates: (period, year) =>
      period.kind === 'now'
        ? say('next24Hours')
        : formatDates(period, locale, year),
    // German nouns keep their capitals.
    midSentence: () =>
      createWording(
        language === 'de' ? say : inLowerCase,
        units,
        language,
        userLocale,
      ),
  };
}
