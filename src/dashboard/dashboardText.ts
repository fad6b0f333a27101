import {
  type ComponentContent,
  type DashboardComponent,
  type TablePayload,
} from '@binnacle/protocol';
import { formatCount, formatWallDate } from '../format';
import { readChart } from './chart/chartData';
import { chartSummary } from './chart/chartWords';
import { replaceMarks, unmarkedCitations } from './citations/marks';
import {
  citationsIn,
  indexSources,
  formatSourceLine,
} from './citations/sources';
import { contentTitle } from './contentTitle';
import { slotsOf } from './grid/slots';
import { deltaText, metricFigure } from './metric/metricWords';
import { columnsOf, rowTexts } from './table/columns';
import { sortEvents } from './timeline/sortEvents';

type Cite = (ids?: string[]) => string;

const MOST_ROWS = 100;

function tableLines(table: TablePayload, cite: Cite): string[] {
  const columns = columnsOf(table);
  const line = (_: unknown, row: number): string =>
    rowTexts(columns, row).join('\t') + cite(table.rowCitations?.[row]);
  const left = table.rows.length - MOST_ROWS;
  return [
    table.columns.join('\t'),
    ...table.rows.slice(0, MOST_ROWS).map(line),
    left > 0 ? `… and ${formatCount(left, 'more row')}` : '',
  ];
}

function formatBodyLines(
  { type, payload }: Exclude<ComponentContent, { type: 'citations' }>,
  cite: Cite,
): string[] {
  switch (type) {
    case 'card':
      return [replaceMarks(payload.body, cite)];
    case 'metric': {
      const { figure, unit } = metricFigure(payload);
      return [`${figure} ${unit}`.trim(), deltaText(payload)];
    }
    case 'chart':
      return [chartSummary(payload, readChart(payload))];
    case 'table':
      return tableLines(payload, cite);
    case 'timeline':
      return sortEvents(payload.items).map(
        ({ at, label, citations }) =>
          `${formatWallDate(at)}: ${label}${cite(citations)}`,
      );
  }
}

/** A dashboard as text to copy or share, with its sources numbered as on screen. */
export function dashboardText(
  components: readonly DashboardComponent[],
): string {
  const slots = slotsOf(components);
  const { sources, cited } = indexSources(citationsIn(slots));
  const cite: Cite = (ids = []) =>
    cited(ids)
      .map(({ number }) => ` [${number}]`)
      .join('');

  const tiles = slots.map(({ content }) =>
    !content || content.type === 'citations'
      ? []
      : [
          contentTitle(content) + cite(unmarkedCitations(content)),
          ...formatBodyLines(content, cite),
          content.payload.caption,
        ],
  );
  const list = sources.flatMap(source => {
    const [{ title, url }] = source.citations;
    return [`[${source.number}] ${title} (${formatSourceLine(source)})`, url];
  });
  return [...tiles, list.length > 0 ? ['Sources', ...list] : []]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
