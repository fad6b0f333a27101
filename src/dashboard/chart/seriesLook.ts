import type { Theme } from '../../theme';
import type { Series } from './chartData';

export function seriesColor({ index }: Series, { colors }: Theme): string {
  return colors.series[index % colors.series.length] ?? colors.text;
}

/** A forecast is dashed. Once the colours have run out, lines are dotted. */
export function seriesDashes(
  { index, isForecast }: Series,
  { colors }: Theme,
): string | undefined {
  if (isForecast) {
    return '5 5';
  }
  return index >= colors.series.length ? '1 4' : undefined;
}
