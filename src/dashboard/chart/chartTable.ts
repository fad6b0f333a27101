import type { CellType, ChartPayload, TablePayload } from '@binnacle/protocol';
import { readChart, type Axis } from './chartData';

const AXIS_COLUMNS: Record<Axis, { name: string; type: CellType }> = {
  time: { name: 'Date', type: 'date' },
  year: { name: 'Year', type: 'year' },
  number: { name: 'X', type: 'number' },
  category: { name: 'Category', type: 'text' },
};

/** A chart's data: a row for each stop, and a column for each series. */
export function chartTable(chart: ChartPayload): TablePayload {
  const { axis, stops, series } = readChart(chart);
  const unit = chart.unit ? ` (${chart.unit})` : '';
  const fields = series.flatMap(({ index, name, hasRange }) => {
    const parts = hasRange ? (['y', 'low', 'high'] as const) : (['y'] as const);
    return parts.map(part => ({
      index,
      part,
      name: part === 'y' ? name + unit : `${name} ${part}`,
    }));
  });
  const first = AXIS_COLUMNS[axis];
  return {
    title: chart.title,
    columns: [first.name, ...fields.map(({ name }) => name)],
    columnTypes: [first.type, ...fields.map(() => 'number' as const)],
    rows: stops.map(({ x, points }) => [
      x,
      ...fields.map(({ index, part }) => points[index]?.[part] ?? null),
    ]),
  };
}
