import type { Cell } from '@binnacle/protocol';
import type { ResultColumn } from '../../analysis/query';
import { selectLocale } from '../../model/language';
import { formatList } from '../formatList';
import type { StepContext } from '../tool';
import { loadLabels, type Labels } from './labels';

/** Formats values for text that the server writes, in the question's language. */
export interface Formatter {
  getLabel: Labels;
  formatNumber(value: number, unit?: string): string;
  formatTime(time: number, options: Intl.DateTimeFormatOptions): string;
  formatWallDate(wallDate: string): string;
  formatCell(cell: Cell | undefined, column: ResultColumn): string;
  formatRowCount(count: number): string;
  formatList(items: string[]): string;
}

const DATE_OPTIONS_BY_LENGTH: Record<number, Intl.DateTimeFormatOptions> = {
  7: { year: 'numeric', month: 'long' },
  10: { year: 'numeric', month: 'long', day: 'numeric' },
};

export function joinCaption(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export async function createFormatter({
  task,
  language,
  model,
}: StepContext): Promise<Formatter> {
  const getLabel = await loadLabels(language, model);
  const locale = selectLocale(language, task.locale);

  function formatNumber(value: number, unit: string = ''): string {
    const isSign = /^\p{Sc}$/u.test(unit);
    const digits = Math.abs(value).toLocaleString(
      locale,
      Math.abs(value) < 1 && !isSign
        ? { maximumSignificantDigits: 4 }
        : {
            minimumFractionDigits: isSign && !Number.isInteger(value) ? 2 : 0,
            maximumFractionDigits: 2,
          },
    );
    const quantity = isSign
      ? unit + digits
      : `${digits}${unit === '%' ? '' : ' '}${unit}`;
    return (value < 0 ? '-' : '') + quantity.trim();
  }

  function formatTime(
    time: number,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return new Date(time).toLocaleString(locale, {
      ...options,
      timeZone: 'UTC',
      calendar: 'gregory',
    });
  }

  function formatWallDate(wallDate: string): string {
    const options = DATE_OPTIONS_BY_LENGTH[wallDate.length];
    return options
      ? formatTime(Date.parse(wallDate), options)
      : wallDate.replace('T', ' ');
  }

  return {
    getLabel,
    formatNumber,
    formatTime,
    formatWallDate,
    formatCell(cell, { type, unit }) {
      if (typeof cell === 'number' && type === 'number') {
        return formatNumber(cell, unit);
      }
      return cell && type === 'date'
        ? formatWallDate(String(cell))
        : String(cell ?? getLabel('emptyLabel'));
    },
    formatRowCount: count =>
      getLabel(count === 1 ? 'oneRow' : 'rowCount', {
        count: formatNumber(count),
      }),
    formatList: items => formatList(items, locale),
  };
}
