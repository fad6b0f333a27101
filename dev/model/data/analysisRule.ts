import type { TitledQuery } from '../../../server/src/agents/data/overview';
import {
  isAdditive,
  listMeasures,
} from '../../../server/src/analysis/columnRoles';
import type { Rule } from '../rule';
import {
  buildAggregateQuery,
  createAggregate,
  type Aggregate,
} from './aggregateQuery';
import {
  appendFilterLabels,
  isUnderstood,
  parseFilteredQuestion,
  REAL_MODEL_NEEDED,
  type FilteredQuestion,
} from './filteredQuestion';
import {
  createColumnGroup,
  parseGroups,
  parseRanking,
  type Ranking,
} from './grouping';
import {
  parseQueryPrompt,
  type PromptColumn,
  type PromptTable,
} from './queryPrompt';
import { QuestionParser } from './questionParser';

const OVERVIEW =
  "what(?:'s| is) in|overview|summary|summari[sz]e|describe|analy[sz]e|analysis|explore|about|contains?|look";
const COUNT = 'how many|number of|count';
const ROW_NOUNS = 'rows?|records?|entry|entries|lines?|transactions?';
const QUANTITY_HEADER = /units|quantity|qty|count|\p{L}s$/iu;
const FUNCTIONS = [
  { label: 'Total', sqlName: 'sum', words: '(?:in )?totals?|sum|add up' },
  { label: 'Average', sqlName: 'avg', words: 'average|mean' },
  { label: 'Median', sqlName: 'median', words: 'median' },
] as const;

function parseCount({ parser }: FilteredQuestion): Aggregate {
  const measures = listMeasures(parser.table.columns);
  const countable = parser.table.columns.filter(
    column => !measures.includes(column) || QUANTITY_HEADER.test(column.name),
  );
  parser.consume('different|distinct|unique');
  const [marker] =
    parser.consume(ROW_NOUNS) ??
    parser.consume(parser.getColumnPattern(countable)) ??
    [];
  const column = parser.getColumn(marker);
  if (!column) {
    return { name: 'Rows', expression: 'count(*)' };
  }
  if (measures.includes(column)) {
    parser.consume('sell|sold');
    return createAggregate(FUNCTIONS[0], column);
  }
  return {
    name: `Distinct ${column.name}`,
    expression: `count(DISTINCT ${column.identifier})`,
  };
}

function buildExtremeQuery(
  { parser, source }: FilteredQuestion,
  measure: PromptColumn,
  { direction, limit }: Ranking,
): TitledQuery {
  const extreme =
    direction === 'DESC'
      ? { label: 'Highest', sqlName: 'max' }
      : { label: 'Lowest', sqlName: 'min' };
  const aggregate = createAggregate(extreme, measure);
  return parser.consume(ROW_NOUNS) || limit
    ? {
        title: aggregate.name,
        sql: `SELECT * ${source} ORDER BY ${measure.identifier} ${direction} LIMIT ${limit ?? 1}`,
      }
    : buildAggregateQuery(source, [aggregate], []);
}

function buildQuery(question: FilteredQuestion): TitledQuery | undefined {
  const { parser, filters, source } = question;
  const isCount = parser.consume(`(?:total )?(?:${COUNT})`);
  const ranking = parseRanking(parser);
  const groups = parseGroups(parser, ranking !== undefined);
  if (groups.length === 0) {
    groups.push(
      ...filters.flatMap(({ comparedColumn }) =>
        comparedColumn ? createColumnGroup(comparedColumn) : [],
      ),
    );
  }
  if (!groups.every(group => group !== undefined)) {
    return undefined;
  }
  if (groups.length > 0 || ranking) {
    [
      'which|who',
      'by',
      'compared?|versus|vs',
      'break ?down|broken down|split|grouped',
    ].forEach(words => parser.consume(words));
  }
  if (isCount) {
    parser.consume('in total');
    return buildAggregateQuery(source, [parseCount(question)], groups, ranking);
  }
  if (ranking && groups.length > 0 && parser.consume(ROW_NOUNS)) {
    return buildAggregateQuery(
      source,
      [{ name: 'Count', expression: 'count(*)' }],
      groups,
      ranking,
    );
  }
  if (
    !ranking &&
    groups.length === 0 &&
    parser.consume(
      `(?:list|which|show)(?: me| all| the)* (?:${ROW_NOUNS})|list`,
    )
  ) {
    return { title: 'Rows', sql: `SELECT * ${source}` };
  }

  parser.consume('how');
  const functions = FUNCTIONS.filter(({ words }) => parser.consume(words));
  const measures = parser.consumeMeasures(
    filters.find(({ measure }) => measure)?.measure,
  );
  const [firstMeasure] = measures;
  if (!firstMeasure) {
    return undefined;
  }
  if (ranking && groups.length === 0) {
    return functions.length === 0 && measures.length === 1
      ? buildExtremeQuery(question, firstMeasure, ranking)
      : undefined;
  }
  const aggregates = measures.flatMap(column =>
    (functions.length > 0
      ? functions
      : [FUNCTIONS[isAdditive(column) ? 0 : 1]]
    ).map(sqlFunction => createAggregate(sqlFunction, column)),
  );
  return buildAggregateQuery(source, aggregates, groups, ranking);
}

function asksForOverview(question: string, table: PromptTable): boolean {
  const parser = new QuestionParser(question, table);
  return parser.consume(OVERVIEW) !== undefined && parser.isComplete();
}

/** Writes SQL for the first table on which every word of the question is understood. */
export const analysisRule: Rule = ({ input }) => {
  const prompt = parseQueryPrompt(input);
  for (const table of prompt.tables) {
    if (asksForOverview(prompt.question, table)) {
      return { overview: true, results: [], problem: null };
    }
    const question = parseFilteredQuestion(prompt, table);
    // A refined overview, as in "only March?", becomes the filtered total.
    question?.parser.consume(OVERVIEW);
    const query = question && buildQuery(question);
    if (query && isUnderstood(question)) {
      const title = appendFilterLabels(query.title, question);
      return {
        overview: false,
        results: [{ title, sql: query.sql }],
        problem: null,
      };
    }
  }
  return { overview: false, results: [], problem: REAL_MODEL_NEEDED };
};
