import type {
  ChartReply,
  TableReply,
} from '../../../server/src/evidence/replies';
import { groupBy, type Line } from './evidencePrompt';
import { extractMeasures } from './measures';

const MAX_ROWS = 10;
const MAX_COLUMNS = 6;

/** A table that the source itself has. */
function copiedTable(lines: Line[]): TableReply | null {
  const rows = lines.filter(({ text }) => text.includes(' | '));
  const [first] = rows;
  if (!first || rows.length < 3) {
    return null;
  }
  const cellsOf = (text: string): string[] =>
    text.split(' | ').slice(0, MAX_COLUMNS);
  const header = first.heading?.includes(' | ') ? first.heading : first.text;
  return {
    title: first.title,
    columns: cellsOf(header),
    rows: rows
      .filter(({ text }) => text !== header)
      .slice(0, MAX_ROWS)
      .map(({ id, text }) => ({ ids: [id], cells: cellsOf(text) })),
  };
}

/** A table of the properties that the sentences give for more than one subject. */
function gatheredTable(lines: Line[]): TableReply | null {
  const shared = groupBy(
    extractMeasures(lines).filter(each => each.property),
    each => each.property,
  )
    .filter(measures => measures.length > 1)
    .slice(0, MAX_COLUMNS - 1);
  const subjects = [...new Set(shared.flat().map(({ subject }) => subject))];
  if (subjects.length < 2) {
    return null;
  }
  return {
    title: 'Comparison',
    columns: ['Name', ...shared.map(([first]) => first?.property ?? '')],
    rows: subjects.slice(0, MAX_ROWS).map(subject => {
      const own = shared.map(measures =>
        measures.find(each => each.subject === subject),
      );
      return {
        ids: own.flatMap(measure => measure?.line.id ?? []),
        cells: [subject, ...own.map(measure => measure?.value ?? '')],
      };
    }),
  };
}

/** From the first source that compares anything. */
export function tableFrom(sources: Line[][]): TableReply | null {
  return (
    sources
      .map(lines => copiedTable(lines) ?? gatheredTable(lines))
      .find(Boolean) ?? null
  );
}

/** Bars for a table's first column of figures. */
export function barsFrom({ columns, rows }: TableReply): ChartReply {
  return {
    title: columns[1] ?? '',
    points: rows.map(({ ids: [id = 0], cells: [x = '', y = ''] }) => ({
      id,
      x,
      y,
    })),
  };
}
