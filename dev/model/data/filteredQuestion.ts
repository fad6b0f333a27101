import { parseFilters, type Filter } from './filters';
import type { PromptTable, QueryPrompt } from './queryPrompt';
import { QuestionParser } from './questionParser';

export interface FilteredQuestion {
  parser: QuestionParser;
  filters: Filter[];
  /** The FROM and WHERE clauses. */
  source: string;
}

export const REAL_MODEL_NEEDED =
  'This needs a real model. The stand-in model works out totals, counts, averages, groups, top lists, filters and trends of columns that you name, in English.';

const REFINEMENT_SEPARATOR = '; only ';

/** Appends a follow-up's `fragment`, such as "March", to the earlier `question`. */
export function refineQuestion(question: unknown, fragment: string): string {
  return `${question}${REFINEMENT_SEPARATOR}${fragment}`;
}

/** Returns undefined if a refinement contains anything but filters. */
export function parseFilteredQuestion(
  { question, today }: QueryPrompt,
  table: PromptTable,
): FilteredQuestion | undefined {
  const [original = '', ...refinements] = question.split(REFINEMENT_SEPARATOR);
  const parser = new QuestionParser(original, table);
  let filters = parseFilters(parser, today);
  for (const refinement of refinements) {
    const refinementParser = new QuestionParser(refinement, table);
    const added = parseFilters(refinementParser, today);
    if (added.length === 0 || !refinementParser.isComplete()) {
      return undefined;
    }
    filters = [
      ...filters.filter(({ key }) => !added.some(filter => filter.key === key)),
      ...added,
    ];
  }
  const where =
    filters.length > 0
      ? ` WHERE ${filters.map(({ sql }) => sql).join(' AND ')}`
      : '';
  return { parser, filters, source: `FROM ${table.identifier}${where}` };
}

/** Whether every word was understood. "Region" in "the North region" belongs to its filter. */
export function isUnderstood({ parser, filters }: FilteredQuestion): boolean {
  const filtered = parser.table.columns.filter(({ identifier }) =>
    filters.some(({ key }) => key === identifier),
  );
  filtered.forEach(column => parser.consume(parser.getColumnPattern([column])));
  return parser.isComplete();
}

export function appendFilterLabels(
  title: string,
  { filters }: FilteredQuestion,
): string {
  return [title, ...filters.map(({ label }) => label)].join(', ').slice(0, 100);
}
