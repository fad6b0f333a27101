import { getZonedDate } from '@binnacle/protocol';
import type { ColumnProfile } from '../../analysis/profileTables';
import type { QueryFailure } from '../../analysis/query';
import { inTurns } from '../../evidence/lists';
import { createOverlapScorer } from '../../evidence/text/terms';
import { languageName } from '../../model/language';
import type { ModelRequest } from '../../model/model';
import { clipToTokens, countTokens } from '../../model/tokens';
import type { StepContext } from '../tool';
import { getDisplayName, type Dataset, type DatasetTable } from './dataset';

export interface QueryPrompt<Reply> {
  request: ModelRequest<Reply>;
  /** The number of columns in the prompt, if some did not fit. */
  truncatedColumnCount?: number;
}

const SQL_TYPES = {
  number: 'DOUBLE',
  date: 'DATE',
  datetime: 'TIMESTAMP',
  text: 'VARCHAR',
};
const MAX_VALUE_LENGTH = 40;
const MAX_EXAMPLES = 3;
const MAX_SCHEMA_TOKENS = 6000;
const EARLIER_QUESTION_TOKENS = 80;
const FAILED_QUERY_TOKENS = 250;
const ERROR_TOKENS = 150;
/** Reserved for the repair attempt, and for the lines on omitted columns. */
const RESERVED_TOKENS = FAILED_QUERY_TOKENS + ERROR_TOKENS + 120;

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

function describeType({ name, type }: ColumnProfile): string {
  return `${quoteIdentifier(name)} ${SQL_TYPES[type]}`;
}

function describeValues(column: ColumnProfile): string {
  const {
    minimum,
    maximum,
    unit,
    distinctCount,
    frequentValues,
    mentionedValues,
  } = column;
  if (minimum !== null) {
    return `: ${minimum} to ${maximum}${unit ? ` (${unit})` : ''}`;
  }
  const isComplete = distinctCount <= frequentValues.length;
  const examples = frequentValues
    .filter(value => value.length <= MAX_VALUE_LENGTH)
    .slice(0, isComplete ? undefined : MAX_EXAMPLES);
  const values = JSON.stringify([
    ...new Set([...mentionedValues, ...examples]),
  ]);
  return examples.length >= distinctCount
    ? `: ${values}`
    : `: such as ${values}`;
}

function describeHeading(table: DatasetTable): string {
  const { rowCount, unpivotedFrom } = table.summary;
  const duplicate = unpivotedFrom
    ? `, the values of ${JSON.stringify(unpivotedFrom)} as one row per period`
    : '';
  const unitColumn = table.columns.find(({ role }) => role === 'unit');
  const grouping = unitColumn
    ? `, amounts of different ${quoteIdentifier(unitColumn.name)} must not be added`
    : '';
  const origin = table.fileName ? '' : ', an earlier result';
  return `Table ${quoteIdentifier(table.name)} (${JSON.stringify(getDisplayName(table))}, ${rowCount} rows${origin}${duplicate}${grouping})`;
}

/** Spends `tokenBudget` on the columns that the question names, a date column, other names, and then their values. */
function fitColumns(
  { tables }: Dataset,
  getRelevance: (name: string) => number,
  tokenBudget: number,
): Map<ColumnProfile, string> {
  const ranked = inTurns(tables.map(({ columns }) => columns))
    .map(column => ({
      column,
      score:
        getRelevance(column.name) + Math.sign(column.mentionedValues.length),
    }))
    .sort((a, b) => b.score - a.score);
  const lines = new Map<ColumnProfile, string>();
  let remainingTokens = tokenBudget;

  function addLine(column: ColumnProfile, line: string): void {
    const previous = lines.get(column);
    const cost = countTokens(line) - (previous ? countTokens(previous) : -1);
    if (cost > 0 && cost <= remainingTokens) {
      lines.set(column, line);
      remainingTokens -= cost;
    }
  }

  const addValues = ({ column }: { column: ColumnProfile }): void =>
    addLine(column, describeType(column) + describeValues(column));
  ranked.filter(({ score }) => score >= 1).forEach(addValues);
  ranked
    .filter(({ column }) => column.type.startsWith('date'))
    .slice(0, tables.length)
    .forEach(addValues);
  ranked.forEach(({ column }) => addLine(column, describeType(column)));
  ranked.forEach(addValues);
  return lines;
}

/** Completes `form` with the question and as much of the schema as fits the model's context window. */
export function buildQueryPrompt<Reply>(
  form: Omit<ModelRequest<Reply>, 'input'>,
  dataset: Dataset,
  question: string,
  { task, language, model }: StepContext,
): QueryPrompt<Reply> {
  const earlierQuestion = task.earlier.at(-1)?.question;
  const questionLines = [
    `Today: ${getZonedDate(task.askedAt, task.timezone)}`,
    ...(earlierQuestion
      ? [
          `Earlier question: ${clipToTokens(earlierQuestion, EARLIER_QUESTION_TOKENS)}`,
        ]
      : []),
    `Title language: ${languageName(language)}`,
    `Question: ${question}`,
  ]
    .map(line => line.replace(/\s+/g, ' '))
    .join('\n');
  const fixedInput = [
    ...dataset.tables.map(describeHeading),
    questionLines,
  ].join('\n\n');
  const lines = fitColumns(
    dataset,
    createOverlapScorer(question, language),
    Math.min(
      MAX_SCHEMA_TOKENS,
      model.room({ ...form, input: fixedInput }) - RESERVED_TOKENS,
    ),
  );
  const schemas = dataset.tables.map(table => {
    const columnLines = table.columns.flatMap(
      column => lines.get(column) ?? [],
    );
    const omittedCount = table.columns.length - columnLines.length;
    const omission = omittedCount > 0 ? [`(${omittedCount} more columns)`] : [];
    return [describeHeading(table), ...columnLines, ...omission].join('\n');
  });
  const isTruncated =
    lines.size < dataset.tables.flatMap(({ columns }) => columns).length;
  return {
    request: { ...form, input: [...schemas, questionLines].join('\n\n') },
    truncatedColumnCount: isTruncated ? lines.size : undefined,
  };
}

export function buildRepairRequest<Reply>(
  request: ModelRequest<Reply>,
  { sql, error }: QueryFailure,
): ModelRequest<Reply> {
  const input = `${request.input}

Failed query: ${clipToTokens(sql, FAILED_QUERY_TOKENS)}
Error: ${clipToTokens(error, ERROR_TOKENS)}
Reply with only this query, corrected.`;
  return { ...request, input };
}
