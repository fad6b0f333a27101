import type {
  ChartReply,
  EventReply,
} from '../../../server/src/evidence/replies';
import { toWallDate } from '../../../server/src/evidence/text/dates';
import { readFigures } from '../../../server/src/evidence/text/figures';
import { capitalise, trimPunctuation } from '../words';
import type { Line } from './evidencePrompt';
import { AMOUNT, extractMeasures } from './measures';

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
  const [measure] = extractMeasures(
    lines.filter(({ id }) => points.some(point => point.id === id)),
  );
  return { title: measure?.subject ?? lines[0]?.title ?? '', points };
}

/** Returns up to `maxCount` events, each labelled with the clause that contains its date. */
export function extractEvents(lines: Line[], maxCount: number): EventReply[] {
  return lines
    .flatMap(({ id, text }) => {
      const [, dateText, year] = WHEN.exec(text) ?? [];
      if (!dateText || !year) {
        return [];
      }
      const date = readFigures(dateText, 'en').dates[0]?.[0];
      const clause = text
        .replace(WHEN, phrase => (/^[a-z].*,$/.test(phrase) ? '\n,' : '\n'))
        .split(', ')
        .find(each => each.includes('\n'));
      return {
        id,
        date: date ? toWallDate(date) : year,
        label: capitalise(
          trimPunctuation(clause ?? text).replace(/^(?:and|but) /, ''),
        ),
      };
    })
    .slice(0, maxCount);
}
