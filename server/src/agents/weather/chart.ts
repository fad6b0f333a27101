import type { ChartPayload } from '@binnacle/protocol';
import type { Reading } from './forecast';
import type { Outlook } from './outlook';
import type { Wording } from './wording';

const MAX_HOURS = 72;

function series(
  name: string,
  readings: Reading[],
  field: 'high' | 'low',
): ChartPayload['series'][number] {
  // When the clocks go back, an hour comes twice.
  const values = new Map(readings.map(reading => [reading.at, reading[field]]));
  return { name, points: [...values].map(([x, y]) => ({ x, y })) };
}

/** Hour by hour for a few days; highs and lows for longer. */
export function temperatureChart(
  outlooks: Outlook[],
  { say, units }: Wording,
): ChartPayload {
  const hourly = outlooks.every(({ hours }) => hours.length <= MAX_HOURS);
  const compared = outlooks.length > 1;
  return {
    title: say(compared && !hourly ? 'dailyHigh' : 'temperature'),
    kind: 'line',
    axis: 'time',
    unit: units.temperature,
    series: outlooks.flatMap(({ name, hours, days }) =>
      hourly || compared
        ? [series(name, hourly ? hours : days, 'high')]
        : [series(say('high'), days, 'high'), series(say('low'), days, 'low')],
    ),
  };
}
