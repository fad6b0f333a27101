import {
  containsDates,
  containsMonthNames,
  containsYears,
  isAdditive,
  listMeasures,
} from '../../../server/src/analysis/columnRoles';
import { splitHeaderUnit } from '../../../server/src/analysis/columnUnits';
import type { Rule } from '../rule';
import { capitalise } from '../words';
import {
  appendFilterLabels,
  isUnderstood,
  parseFilteredQuestion,
} from './filteredQuestion';
import { parseQueryPrompt, type PromptTable } from './queryPrompt';

const PROBLEM =
  'This needs a real model. The stand-in model forecasts a column that you name, from a table with dates, months or years.';

/** The select items that identify a period; none for a table that is a bare list of values. */
function selectPeriod({ columns }: PromptTable): string[] | undefined {
  const dateColumn = columns.find(containsDates);
  const yearColumn = columns.find(containsYears);
  const namedColumn = columns.find(
    column =>
      containsMonthNames(column) ||
      (column !== yearColumn &&
        /^(period|quarter|month|week|day)$/i.test(column.name)),
  );
  if (dateColumn) {
    return [dateColumn.identifier];
  }
  if (yearColumn && namedColumn?.type === 'number') {
    return /month/i.test(namedColumn.name)
      ? [
          `make_date(${yearColumn.identifier}::INT, ${namedColumn.identifier}::INT, 1)`,
        ]
      : undefined;
  }
  const identifiers = [yearColumn, namedColumn].flatMap(
    column => column?.identifier ?? [],
  );
  return identifiers.length > 0 ||
    listMeasures(columns).length === columns.length
    ? identifiers
    : undefined;
}

/** Selects the history from the first table on which every word of the question is understood. */
export const seriesRule: Rule = ({ input }) => {
  const prompt = parseQueryPrompt(input);
  for (const table of prompt.tables) {
    const period = selectPeriod(table);
    const question = parseFilteredQuestion(prompt, table);
    ['forecast', 'total', '(?:dai|week|month|quarter|year)ly', 'trend'].forEach(
      words => question?.parser.consume(words),
    );
    const [measure, ...otherMeasures] =
      question?.parser.consumeMeasures() ?? [];
    if (
      period &&
      question &&
      measure &&
      otherMeasures.length === 0 &&
      isUnderstood(question)
    ) {
      return {
        title: appendFilterLabels(
          splitHeaderUnit(measure.name).label.replace(
            /^\p{Ll}+\b/u,
            capitalise,
          ),
          question,
        ),
        sql: `SELECT ${[...period, measure.identifier].join(', ')} ${question.source}`,
        aggregation: isAdditive(measure) ? 'sum' : 'average',
        problem: null,
      };
    }
  }
  return { title: '', sql: '', aggregation: 'sum', problem: PROBLEM };
};
