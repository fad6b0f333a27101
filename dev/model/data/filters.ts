import {
  containsDates,
  containsMonthNames,
  containsYears,
  listMeasures,
} from '../../../server/src/analysis/columnRoles';
import { parseMonthIndex } from '../../../server/src/forecast/periodLabels';
import { capitalise } from '../words';
import type { PromptColumn } from './queryPrompt';
import type { QuestionParser } from './questionParser';

export interface Filter {
  /** A follow-up's filter replaces earlier filters with the same key. */
  key: string;
  sql: string;
  label: string;
  /** The number column that is compared. */
  measure?: PromptColumn;
  /** The text column of which several values are named. */
  comparedColumn?: PromptColumn;
}

const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! i )|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|q[1-4])';
const NUMBER = '\\p{Sc}?(-?\\d+(?:,\\d{3})*(?:\\.\\d+)?)%?';
const COMPARISONS = {
  '>=': 'at least|>=',
  '<=': 'at most|<=',
  '>': 'over|above|exceed(?:s|ed|ing)?|(?:more|greater|higher|larger) than|>',
  '<': 'under|below|(?:less|fewer|lower|smaller) than|<',
  '=': 'equals?(?: to)?|exactly|=',
};
const YEAR_OPERATORS: Record<string, string> = {
  since: '>=',
  after: '>',
  before: '<',
};

function quoteString(value: string): string {
  return `'${value.replaceAll("'", "''")}'`;
}

function parseYearFilter(parser: QuestionParser, today: string): Filter[] {
  const { columns } = parser.table;
  const dateColumn = columns.find(containsDates);
  const expression =
    columns.find(containsYears)?.identifier ??
    (dateColumn && `year(${dateColumn.identifier})`);
  const match =
    expression &&
    parser.consume(
      '(?:(since|after|before) )?(?:(?<!(?:over|above|under|below|than|least|most|exceeds?) |\\p{Sc})((?:19|20)\\d\\d)|(this|last) year)',
    );
  if (!match) {
    return [];
  }
  const [preposition = '', digits, relative] = match;
  const year = digits ?? parseInt(today, 10) - Number(relative === 'last');
  const sql = `${expression} ${YEAR_OPERATORS[preposition] ?? '='} ${year}`;
  return [{ key: 'year', sql, label: `${preposition} ${year}`.trim() }];
}

function parseMonthFilter(parser: QuestionParser): Filter[] {
  const column = parser.table.columns.find(
    candidate => containsDates(candidate) || containsMonthNames(candidate),
  );
  const [name] =
    (column && parser.consume(`(?<!since |after |before )${MONTH}`)) ?? [];
  if (!column || !name) {
    return [];
  }
  const first = parseMonthIndex(name) ?? 0;
  const monthIndexes = name.startsWith('q')
    ? [first, first + 1, first + 2]
    : [first];
  const names = column.frequentValues.filter(value =>
    monthIndexes.includes(parseMonthIndex(value) ?? -1),
  );
  const sql = containsDates(column)
    ? `month(${column.identifier}) IN (${monthIndexes.map(index => index + 1).join(', ')})`
    : `${column.identifier} IN (${names.map(quoteString).join(', ') || 'NULL'})`;
  return [{ key: 'month', sql, label: capitalise(name) }];
}

function parseValueFilters(parser: QuestionParser): Filter[] {
  return parser.table.columns.flatMap(column => {
    const values = containsMonthNames(column)
      ? []
      : column.frequentValues
          .toSorted((a, b) => b.length - a.length)
          .filter(value => parser.consumeValue(value));
    if (values.length === 0) {
      return [];
    }
    return {
      key: column.identifier,
      sql: `${column.identifier} IN (${values.map(quoteString).join(', ')})`,
      label: values.join(' and '),
      comparedColumn: values.length > 1 ? column : undefined,
    };
  });
}

/** A comparison without a column applies to the only measure, and is left unconsumed if there are several. */
function parseNumberFilters(parser: QuestionParser): Filter[] {
  const measures = listMeasures(parser.table.columns);
  const columnPattern = parser.getColumnPattern(
    parser.table.columns.filter(({ type }) => type === 'number'),
  );
  const filters: Filter[] = [];
  const getImplicitMeasure = (): PromptColumn | undefined =>
    filters.at(-1)?.measure ??
    (measures.length === 1 ? measures[0] : undefined);

  const [parity, parityMarker] =
    parser.consume(`(even|odd) ${columnPattern}`) ?? [];
  const parityColumn = parser.getColumn(parityMarker);
  if (parity && parityColumn) {
    const sql = `abs(${parityColumn.identifier}) % 2 = ${Number(parity === 'odd')}`;
    filters.push({
      key: 'parity',
      sql,
      label: `${parity} ${parityColumn.name}`,
      measure: parityColumn,
    });
  }
  for (const [operator, words] of Object.entries(COMPARISONS)) {
    const subject = `(?:${columnPattern} (?:(?:that|is|are|was|were|of) )*)${getImplicitMeasure() ? '?' : ''}`;
    const [marker, number] =
      parser.consume(`${subject}(?:${words}) ?${NUMBER}`) ?? [];
    const measure = parser.getColumn(marker) ?? getImplicitMeasure();
    if (number && measure) {
      const sql = `${measure.identifier} ${operator} ${number.replaceAll(',', '')}`;
      filters.push({
        key: measure.identifier + operator,
        sql,
        label: `${measure.name} ${operator} ${number}`,
        measure,
      });
    }
  }
  return filters;
}

/** Consumes the conditions in the question, and marks its column names. */
export function parseFilters(parser: QuestionParser, today: string): Filter[] {
  const filters = [
    ...parseValueFilters(parser),
    ...parseMonthFilter(parser),
    ...parseYearFilter(parser, today),
  ];
  parser.markColumns();
  return [...filters, ...parseNumberFilters(parser)];
}
