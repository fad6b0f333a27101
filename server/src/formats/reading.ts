import type { SourcePart } from '../evidence/source';

/** What a parser found in a page or file. */
export interface Reading {
  title?: string;
  /** A calendar date, such as 2027-01-04. */
  publishedAt?: string;
  parts: SourcePart[];
  truncated?: boolean;
}

const MAX_TITLE_LENGTH = 200;

/** Text on one line, without the characters that are unseen or can't be stored. */
export function oneLine(text: string): string {
  return text
    .toWellFormed()
    .replace(/[\u00ad\u200b\u202a-\u202e\u2060\ufeff\p{Co}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Applies `oneLine` to each line of `text`, and removes empty lines. */
export function normalizeLines(text: string): string {
  return text.split('\n').map(oneLine).filter(Boolean).join('\n');
}

/** Set on the line, a power or a footnote's mark would change the number before it. */
export function raised(text: string): string {
  return text.replace(/\d/g, digit => '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit)));
}

export function tidyTitle(text: string): string {
  return oneLine(oneLine(text).slice(0, MAX_TITLE_LENGTH));
}

/** The day that a machine-written date names, in its publisher's own time zone. */
export function calendarDate(text?: string | null): string | undefined {
  const numeric = text?.match(/^\s*(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)/);
  const spelt = text?.match(
    /\b(\d\d? [a-z]{3,9}|[a-z]{3,9}\.? \d\d?),? \d{4}/i,
  );
  const date = new Date(
    numeric ? numeric.slice(1).join('-') : `${spelt?.[0]} UTC`,
  );
  // Publishing systems write year 1 or 1970 when they have no date.
  return date.getUTCFullYear() > 1970
    ? date.toISOString().slice(0, 10)
    : undefined;
}
