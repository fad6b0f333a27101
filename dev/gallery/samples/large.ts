import { day, hour, series, tile } from './tile';

const SIZE = 10_000;
const SPIKE = 6_543;
const NAMES = ['Ash', 'birch', 'Cedar', 'Élan', 'Fir', 'Öre', 'Yew'];

/** Scattered, but the same on every load. */
function scatter(index: number): number {
  return (index * index * 7919 + index * 104_729) % 99_991;
}

const load = Array.from({ length: SIZE }, (_, index) =>
  index === SPIKE
    ? 190
    : 60 + 30 * Math.sin(index / 700) + (scatter(index) % 15),
);

export const large = [
  tile('chart', {
    title: 'Ten thousand points',
    kind: 'line',
    series: [series('Load', hour, load)],
  }),
  tile('table', {
    title: 'Ten thousand rows',
    columns: ['Order', 'Customer', 'Placed', 'Amount'],
    rows: Array.from({ length: SIZE }, (_, index) => [
      index + 1,
      `${NAMES[scatter(index) % NAMES.length]} ${scatter(index + 1)}`,
      day(-(scatter(index) % 3000)),
      scatter(index + 2) / 100,
    ]),
  }),
];
