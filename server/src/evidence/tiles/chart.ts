import type { ChartPayload } from '@binnacle/protocol';
import { figuresOf } from '../check/evidence';
import { citeSentences, idsOf } from '../citation';
import { settleLabel, tidy, type Grounds } from '../claims';
import { distinctBy } from '../lists';
import type { ChartReply } from '../replies';
import type { Sentence } from '../sentences';
import { isYear, yearsOf } from '../text/figures';
import type { Piece } from '../view';
import { namesSubject, narrowToColumn, narrowToSubject } from './subjects';
import { findQuotedAmount, findQuotedDate, type QuotedAmount } from './values';

interface Point {
  x: string;
  y: number;
  unit?: string;
  isDated: boolean;
  sentence: Sentence;
}

const MIN_POINTS = 2;
const MIN_LINE_POINTS = 4;

/** In "from 90 in 2020 to 120 in 2021", the nth year goes with the nth figure. */
function goesWithYear(
  amount: QuotedAmount,
  year: number,
  sentence: Sentence,
): boolean {
  const figures = figuresOf(sentence);
  const years = yearsOf(figures);
  const alike = figures.quantities.filter(
    each =>
      !isYear(each) &&
      each.readings[0].unit === amount.quantity.readings[0].unit,
  );
  return (
    years.length !== alike.length ||
    years.some(
      (each, index) =>
        each === year &&
        alike[index]?.readings.some(({ value }) => value === amount.value),
    )
  );
}

function verifyPoints(
  { points }: ChartReply,
  { sentences, language }: Grounds,
): Point[] {
  const labels = points.map(({ x }) => tidy(x));
  return points.flatMap(({ id, x, y }) => {
    const sentence = sentences[id - 1];
    if (!sentence) {
      return [];
    }
    const label = tidy(x);
    const date = findQuotedDate(sentence, label, language);
    const [part] = date
      ? [narrowToColumn(sentence, label)]
      : narrowToSubject(sentence, label, labels);
    const amount = part && findQuotedAmount(part, y, language);
    if (!amount) {
      return [];
    }
    const isSupported = date
      ? goesWithYear(amount, parseInt(date, 10), sentence)
      : namesSubject(label, [sentence], language);
    const { value, unit } = amount;
    return isSupported
      ? { x: date ?? label, y: value, unit, isDated: Boolean(date), sentence }
      : [];
  });
}

/** One chart has one unit and one kind of axis: those of most of its points. */
function comparable(points: Point[]): Point[] {
  const groups = points.map(({ unit, isDated }) =>
    points.filter(other => other.unit === unit && other.isDated === isDated),
  );
  const [largest = []] = groups.sort((a, b) => b.length - a.length);
  const distinct = distinctBy(largest, ({ x, y }) => `${x} ${y}`);
  return distinct.sort((a, b) => (a.isDated ? a.x.localeCompare(b.x) : 0));
}

/** Where sources give different values for one x, each has a series of its own. */
function seriesOf(points: Point[], title: string): ChartPayload['series'] {
  const disagree = new Set(points.map(({ x }) => x)).size < points.length;
  const nameOf = (point: Point): string =>
    disagree ? point.sentence.source.source : title;
  return [...new Set(points.map(nameOf))].map(name => {
    const own = points.filter(point => nameOf(point) === name);
    const firsts = distinctBy(own, ({ x }) => x);
    return { name, points: firsts.map(({ x, y }) => ({ x, y })) };
  });
}

export function buildChartTile(reply: ChartReply, grounds: Grounds): Piece[] {
  const points = comparable(verifyPoints(reply, grounds));
  const [first] = points;
  if (!first || new Set(points.map(({ x }) => x)).size < MIN_POINTS) {
    return [];
  }
  const sentences = points.map(({ sentence }) => sentence);
  const citations = citeSentences(sentences);
  const title =
    settleLabel(reply.title, sentences, grounds) ?? grounds.say('figures');
  const payload: ChartPayload = {
    title,
    kind: first.isDated && points.length >= MIN_LINE_POINTS ? 'line' : 'bar',
    axis: first.isDated ? 'time' : 'category',
    unit: first.unit,
    series: seriesOf(points, title),
    citations: idsOf(citations),
  };
  const columns = [
    grounds.say(first.isDated ? 'date' : 'name'),
    first.unit ? `${title} (${first.unit})` : title,
  ];
  return [
    {
      tiles: [{ key: 'chart', type: 'chart', section: 'data', payload }],
      citations,
      tables: payload.series.map(series => ({
        name: series.name,
        columns,
        rows: series.points.map(({ x, y }) => [x, y]),
        citations,
      })),
    },
  ];
}
