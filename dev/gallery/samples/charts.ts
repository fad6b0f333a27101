import type { ChartPayload, DashboardComponent } from '@binnacle/protocol';
import { day, hour, month, series, tile } from './tile';

function chart(
  title: string,
  kind: ChartPayload['kind'],
  ...all: ChartPayload['series']
): DashboardComponent {
  return tile('chart', { title, kind, series: all });
}

function wave(length: number, size: number, shift = 0): number[] {
  return Array.from(
    { length },
    (_, index) =>
      Math.round(10 * (shift + size * Math.sin(index / 4 + shift))) / 10,
  );
}

const quarter = (index: number): string => `Q${index + 1}`;
const departments = [
  'Research, development and long-range planning',
  'Customer support',
  'Donaudampfschifffahrtsgesellschaft',
  '東京オフィスの運営費',
  'IT',
];
const cities = [
  'Leeds',
  'York',
  'Hull',
  'Bath',
  'Ely',
  'Wells',
  'Ripon',
  'Truro',
];

export const charts = [
  chart(
    'A week of highs and lows',
    'line',
    series('High', day, [6, 4, 3, 5, 8, 9, 7]),
    series('Low', day, [1, -2, -4, -1, 2, 4, 3]),
  ),
  chart(
    'Profit and loss',
    'bar',
    series('Shop', quarter, [42_000, -18_500, 0, 61_250]),
    series('Online', quarter, [12_000, 24_000, -7_000, 38_000]),
  ),
  chart('Two days by the hour', 'line', series('Wind', hour, wave(48, 6, 14))),
  chart(
    'Gaps',
    'line',
    series('Readings', month, [3, 5, 4, null, null, 7, null, 6, 8, 9, 7, 8]),
  ),
  chart(
    'Long names',
    'bar',
    series(
      'Spending in the financial year, before tax and after all adjustments',
      index => departments[index],
      [920, 610, 340, 280, -75],
    ),
  ),
  chart(
    'Eight series',
    'line',
    ...cities.map((city, index) => series(city, month, wave(24, 2, index))),
  ),
  chart('One point', 'line', series('Visitors', day, [42])),
  chart('Equal values', 'bar', series('Rent', month, [950, 950, 950])),
  chart(
    'Trillions, by year',
    'line',
    series(
      'Output',
      index => 2021 + index,
      [1e12, 1.4e12, 1.3e12, 2.1e12, 2.6e12],
    ),
  ),
  chart(
    'Millionths, unevenly spaced',
    'line',
    series(
      'Drift',
      index => index ** 2 / 4,
      [1e-6, 2.5e-6, 1.8e-6, 4.2e-6, 3e-6],
    ),
  ),
  chart(
    'A small change in a large number',
    'line',
    series('Population', day, [68_000_001, 68_000_004, 68_000_003]),
  ),
  chart(
    'Sixty categories',
    'bar',
    series('Orders', index => `Branch ${index + 1}`, wave(60, 8, 10)),
  ),
  chart('All zero', 'bar', series('Rain', day, [0, 0, 0, 0, 0, 0, 0])),
  chart('Nothing to draw', 'line', series('Readings', day, [null])),
];
