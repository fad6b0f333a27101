import type { AnswerReply } from '../../../server/src/evidence/answer/prompts';
import { anyWord } from '../words';
import type { EvidencePrompt } from './evidencePrompt';
import { barsFrom, tableFrom } from './comparison';
import { extractEvents, seriesFrom } from './history';
import { extractFigures } from './measures';
import { rankByRelevance } from './ranking';

const COMPARES = anyWord(
  'compar\\w+ versus vs or differ\\w* better best cheape\\w+ which',
);
const ASKS_HISTORY = anyWord(
  'history timeline when dates? happened story schedule chang\\w+',
);
const ASKS_TREND = anyWord(
  'trends? grow\\w* grew ris\\w+ rose fall\\w* fell years sales prices? many figures numbers statistics chart forecast',
);

/** Selects component types from the question's keywords, and fills them from the top two sources. */
export function selectVisuals(prompt: EvidencePrompt): AnswerReply {
  const { lines } = prompt;
  const question = `${prompt.question} ${prompt.topic}`;
  const ranked = rankByRelevance(prompt).slice(0, 2);
  const sources = ranked.map(([first]) =>
    lines.filter(({ group }) => group === first?.group),
  );
  const table = COMPARES.test(question) ? tableFrom(sources) : null;
  const series =
    !table && ASKS_TREND.test(question) ? seriesFrom(sources) : null;
  const eventSources = ASKS_HISTORY.test(question)
    ? sources
    : sources.slice(0, 1);
  const eventLines = eventSources.filter(each => !seriesFrom([each])).flat();
  return {
    disagree: [],
    figures: table ? [] : extractFigures(ranked[0] ?? []),
    events: table || series ? [] : extractEvents(eventLines, 10),
    table,
    chart: table ? barsFrom(table) : series,
  };
}
