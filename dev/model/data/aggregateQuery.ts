import type { TitledQuery } from '../../../server/src/agents/data/overview';
import { quoteIdentifier } from '../../../server/src/agents/data/queryPrompt';
import { splitHeaderUnit } from '../../../server/src/analysis/columnUnits';
import { capitalise } from '../words';
import type { Group, Ranking } from './grouping';
import type { PromptColumn } from './queryPrompt';

export interface Aggregate {
  name: string;
  expression: string;
}

export function createAggregate(
  { label, sqlName }: { label: string; sqlName: string },
  column: PromptColumn,
): Aggregate {
  const { label: columnLabel } = splitHeaderUnit(column.name);
  return {
    name: columnLabel.toLowerCase().startsWith(label.toLowerCase())
      ? capitalise(columnLabel)
      : `${label} ${columnLabel}`,
    expression: `${sqlName}(${column.identifier})`,
  };
}

export function buildAggregateQuery(
  source: string,
  aggregates: Aggregate[],
  groups: Group[],
  ranking?: Ranking,
): TitledQuery {
  const selections = [
    ...groups.map(({ selection }) => selection),
    ...aggregates.map(
      ({ name, expression }) => `${expression} AS ${quoteIdentifier(name)}`,
    ),
  ];
  const measureNames = aggregates.map(({ name }) => name).join(' and ');
  const select = `SELECT ${selections.join(', ')} ${source}`;
  if (groups.length === 0) {
    return { title: measureNames, sql: select };
  }
  const groupNames = groups.map(({ name }) => name).join(' and ');
  const grouped = `${select} GROUP BY ${groups.map((_, index) => index + 1).join(', ')}`;
  const valuePosition = groups.length + 1;
  if (ranking) {
    return {
      title:
        `${measureNames} by ${groupNames}, ${ranking.direction === 'DESC' ? 'highest' : 'lowest'} ${ranking.limit ?? ''}`.trim(),
      sql: `${grouped} ORDER BY ${valuePosition} ${ranking.direction} LIMIT ${ranking.limit ?? 1}`,
    };
  }
  const order = [
    ...groups.flatMap(group => group.chronologicalOrder ?? []),
    `${valuePosition} DESC`,
  ];
  return {
    title: `${measureNames} by ${groupNames}`,
    sql: `${grouped} ORDER BY ${order.join(', ')}`,
  };
}
