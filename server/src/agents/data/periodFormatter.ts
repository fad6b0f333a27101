import type { CellType, ChartPayload } from '@binnacle/protocol';
import { PLACEHOLDER_YEAR } from '../../forecast/periodLabels';
import { getPeriodStart, getPeriodUnit } from '../../forecast/spacing';
import type { TimeSeries } from '../../forecast/timeSeries';
import type { ForecastLabels } from './forecastLabels';
import type { Formatter } from './formatter';

export interface PeriodFormatter {
  axis: ChartPayload['axis'];
  cellType: CellType;
  /** The value for a chart axis or a table cell. */
  toCell(index: number): string | number;
  /** The text for a sentence or a title. */
  formatPeriod(index: number): string;
  formatRange(firstIndex: number, lastIndex: number): string;
}

const WALL_DATE_LENGTHS = { hour: 16, day: 10, month: 7, year: 4 };
const DISPLAY_TYPES = {
  dated: { axis: 'time', cellType: 'date' },
  yearless: { axis: 'category', cellType: 'text' },
  ordinal: { axis: 'number', cellType: 'number' },
} as const;

export function createPeriodFormatter(
  { calendar, spacing }: TimeSeries,
  formatter: Formatter,
  getLabel: ForecastLabels,
): PeriodFormatter {
  function toCell(index: number): string | number {
    const start = getPeriodStart(index, spacing);
    if (spacing.base === 'step') {
      return start;
    }
    const date = new Date(start);
    if (calendar === 'yearless') {
      const month = formatter.formatTime(start, { month: 'short' });
      const number = date.getUTCFullYear() - PLACEHOLDER_YEAR + 1;
      return number > 1 ? getLabel('laterYear', { month, number }) : month;
    }
    const isYearly = spacing.base === 'month' && spacing.size % 12 === 0;
    return date
      .toISOString()
      .slice(0, WALL_DATE_LENGTHS[isYearly ? 'year' : spacing.base]);
  }

  function formatPeriod(index: number): string {
    const cell = toCell(index);
    if (typeof cell === 'number') {
      return getLabel('periodNumber', { number: cell });
    }
    if (calendar === 'yearless') {
      return cell;
    }
    const date = new Date(cell);
    return getPeriodUnit(spacing) === 'quarter'
      ? `Q${Math.floor(date.getUTCMonth() / 3) + 1} ${date.getUTCFullYear()}`
      : formatter.formatWallDate(cell);
  }

  return {
    ...DISPLAY_TYPES[calendar],
    toCell,
    formatPeriod,
    formatRange: (firstIndex, lastIndex) =>
      firstIndex === lastIndex
        ? formatPeriod(firstIndex)
        : formatter.getLabel('valueRange', {
            minimum: formatPeriod(firstIndex),
            maximum: formatPeriod(lastIndex),
          }),
  };
}
