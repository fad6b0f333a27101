import {
  containsDates,
  containsMonthNames,
  containsYears,
  listMeasures,
} from '../../../server/src/analysis/columnRoles';
import { capitalise } from '../words';
import type { PromptColumn } from './queryPrompt';
import type { QuestionParser } from './questionParser';

export interface Group {
  name: string;
  selection: string;
  /** The ORDER BY expression of a period. Categories are ordered by value instead. */
  chronologicalOrder?: string;
}

export interface Ranking {
  direction: 'ASC' | 'DESC';
  limit?: number;
}

const PERIOD = 'day|week|month|quarter|year';
const DESCENDING =
  'top|most|highest|largest|biggest|best(?:-selling)?|busiest|maximum|max';
const ASCENDING = 'bottom|least|fewest|lowest|smallest|worst|minimum|min';
const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];
const COUNT = `(\\d+|${NUMBER_WORDS.join('|')})`;

export function createColumnGroup(
  column: PromptColumn,
  unit: string = 'day',
): Group {
  const { name, identifier } = column;
  if (containsDates(column)) {
    const expression = `date_trunc('${unit}', ${identifier})`;
    const alias = unit === 'day' ? identifier : `"${capitalise(unit)}"`;
    return {
      name: alias.slice(1, -1),
      selection: `${expression} AS ${alias}`,
      chronologicalOrder: alias,
    };
  }
  if (containsMonthNames(column)) {
    return { name, selection: identifier, chronologicalOrder: 'min(rowid)' };
  }
  return {
    name,
    selection: identifier,
    chronologicalOrder: containsYears(column) ? identifier : undefined,
  };
}

function createPeriodGroup(
  { table: { columns } }: QuestionParser,
  unit?: string,
): Group | undefined {
  const candidates = [
    columns.find(containsDates),
    (unit ?? 'year') === 'year' && columns.find(containsYears),
    (unit ?? 'month') === 'month' && columns.find(containsMonthNames),
  ];
  const column = candidates.find(Boolean);
  return column ? createColumnGroup(column, unit ?? 'month') : undefined;
}

/** Consumes "top 5", "the three largest" or "lowest". */
export function parseRanking(parser: QuestionParser): Ranking | undefined {
  const [countBefore, word, countAfter] =
    parser.consume(
      `(?:${COUNT} )?(${DESCENDING}|${ASCENDING})(?: ${COUNT})?`,
    ) ?? [];
  if (!word) {
    return undefined;
  }
  const count =
    countBefore ?? countAfter ?? (/^(top|bottom)$/.test(word) ? 'ten' : '');
  return {
    direction: ASCENDING.split('|').includes(word) ? 'ASC' : 'DESC',
    limit: NUMBER_WORDS.indexOf(count) + 1 || Number(count) || undefined,
  };
}

/** Consumes "by region", "monthly" or "over time". An undefined element is a period that the table lacks. */
export function parseGroups(
  parser: QuestionParser,
  isRanked: boolean,
): (Group | undefined)[] {
  const { columns } = parser.table;
  const measures = listMeasures(columns);
  const dimension = parser.getColumnPattern(
    columns.filter(column => !measures.includes(column)),
  );
  const groups: (Group | undefined)[] = [];
  const [adjective] = parser.consume('(dai|week|month|quarter|year)ly') ?? [];
  if (adjective) {
    groups.push(createPeriodGroup(parser, adjective.replace('dai', 'day')));
  }
  for (;;) {
    const prefix = `(?:by|per|each|every|across|compare${groups.length > 0 ? '|and' : ''}) (?:the )?`;
    const [marker, unit] =
      parser.consume(
        `(?:${prefix})${isRanked ? '?' : ''}(?:${dimension}|(${PERIOD})s?)`,
      ) ?? [];
    const column = parser.getColumn(marker);
    if (!column && !unit) {
      break;
    }
    groups.push(
      column ? createColumnGroup(column) : createPeriodGroup(parser, unit),
    );
  }
  const asksForTrend = parser.consume(
    '(?:trends?|changed?) over time|trends?|over time',
  );
  if (asksForTrend && !groups.some(group => group?.chronologicalOrder)) {
    groups.unshift(createPeriodGroup(parser));
  }
  return groups;
}
