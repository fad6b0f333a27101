import type { AnswerReply } from '../../../server/src/evidence/answer/prompts';
import { anyWord } from '../words';
import { groupBy, type Brief } from './brief';
import { barsFrom, tableFrom } from './comparison';
import { eventsFrom, seriesFrom } from './history';
import { figuresFrom } from './measures';
import { byRelevance } from './picking';

const COMPARES = anyWord(
  'compar\\w+ versus vs or differ\\w* better best cheape\\w+ which',
);
const ASKS_HISTORY = anyWord(
  'history timeline when dates? happened story schedule chang\\w+',
);
const ASKS_TREND = anyWord(
  'trends? grow\\w* grew ris\\w+ rose fall\\w* fell years sales prices? many figures numbers statistics chart forecast',
);

/** What the question calls for, out of the two sources that suit it best. */
export function visualsFor(brief: Brief): AnswerReply {
  const { lines, question } = brief;
  const ranked = groupBy(byRelevance(brief), ({ group }) => group).slice(0, 2);
  const sources = ranked.map(([first]) =>
    lines.filter(({ group }) => group === first?.group),
  );
  const table = COMPARES.test(question) ? tableFrom(sources) : null;
  const series =
    !table && ASKS_TREND.test(question) ? seriesFrom(sources) : null;
  const dated = ASKS_HISTORY.test(question) ? sources : sources.slice(0, 1);
  const happenings = dated.filter(each => !seriesFrom([each])).flat();
  return {
    disagree: [],
    figures: table ? [] : figuresFrom(ranked[0] ?? []),
    events: table || series ? [] : eventsFrom(happenings, 10),
    table,
    chart: table ? barsFrom(table) : series,
  };
}
