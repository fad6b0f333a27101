import type {
  ChartReply,
  EventReply,
} from '../../../server/src/evidence/replies';
import { toWallDate } from '../../../server/src/evidence/text/dates';
import { readFigures } from '../../../server/src/evidence/text/figures';
import { capitalise, tidy } from '../words';
import type { Line } from './brief';
import { AMOUNT, measuresIn } from './measures';

const WHEN =
  /\b(?:[Ii]n|[Oo]n|[Ff]rom|[Bb]y) ((?:\d\d? )?(?:[A-Z][a-z]+ (?:\d\d?, )?)?([12]\d{3}))\b,?/;
const FIGURE = new RegExp(AMOUNT, 'giu');
const MIN_POINTS = 3;

function pointsIn(lines: Line[]): ChartReply['points'] {
  return lines.flatMap(({ id, text }) => {
    const [, date, year] = WHEN.exec(text) ?? [];
    const [y, another] = text.replace(WHEN, '').match(FIGURE) ?? [];
    return date && date === year && y && !another ? { id, x: date, y } : [];
  });
}

/** From the first source that gives one figure for each of several years. */
export function seriesFrom(sources: Line[][]): ChartReply | null {
  const lines = sources.find(each => pointsIn(each).length >= MIN_POINTS);
  if (!lines) {
    return null;
  }
  const points = pointsIn(lines).slice(0, 24);
  const [measure] = measuresIn(
    lines.filter(({ id }) => points.some(point => point.id === id)),
  );
  return { title: measure?.subject ?? lines[0]?.title ?? '', points };
}

/** Each dated sentence, as its date and the clause that holds it. */
export function eventsFrom(lines: Line[], count: number): EventReply[] {
  return lines
    .flatMap(({ id, text }) => {
      const [, written, year] = WHEN.exec(text) ?? [];
      if (!written || !year) {
        return [];
      }
      const date = readFigures(written, 'en').dates[0]?.[0];
      const clause = text
        .replace(WHEN, phrase => (/^[a-z].*,$/.test(phrase) ? '\n,' : '\n'))
        .split(', ')
        .find(each => each.includes('\n'));
      return {
        id,
        date: date ? toWallDate(date) : year,
        label: capitalise(tidy(clause ?? text)),
      };
    })
    .slice(0, count);
}
