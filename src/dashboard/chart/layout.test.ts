import '../../../test/app/britishLocale';
import type { ChartPayload, ChartPoint } from '@binnacle/protocol';
import fc from 'fast-check';
import { readChart } from './chartData';
import { chartTable } from './chartTable';
import { keepPeaks } from './keepPeaks';
import { layoutChart, nearestStop } from './layout';
import { valueTicks } from './numberTicks';
import { barShapes, lineShapes } from './shapes';

const FRAME = { width: 600, height: 200, fontSize: 12, lineHeight: 16 };
const SLACK = 0.01;

const numbers = fc.oneof(
  fc.integer({ min: -500, max: 3000 }),
  fc.integer().map(n => n / 1e9),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
);
const wallDates = (span: number) =>
  fc
    .tuple(fc.nat(100_000), fc.constantFrom(4, 7, 10, 16, 19))
    .map(([n, length]) =>
      new Date(1e12 + n * span).toISOString().slice(0, length),
    );
const charts = fc
  .constantFrom(
    numbers,
    fc.string({ maxLength: 40 }),
    wallDates(10),
    wallDates(1e4),
    wallDates(1e8),
  )
  .chain(x => {
    const point = fc.record({ x, y: fc.option(numbers) });
    const points = fc.array(point, {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });
    return fc.record({
      title: fc.constant(''),
      kind: fc.constantFrom('line', 'bar'),
      series: fc.array(
        fc.record({ name: fc.constantFrom('A', 'Forecast'), points }),
        { minLength: 1, maxLength: 3 },
      ),
    });
  });
const frames = fc
  .tuple(fc.integer({ min: 240, max: 1400 }), fc.constantFrom(1, 2))
  .map(([width, scale]) => ({
    width,
    height: 210,
    fontSize: 12 * scale,
    lineHeight: 16 * scale,
  }));

function forAnyChart(check) {
  fc.assert(
    fc.property(charts, frames, (chart, frame) => {
      const data = readChart(chart);
      check(layoutChart(data, chart.kind, frame), data, frame);
    }),
    { numRuns: 200 },
  );
}

function lineOf(
  points: ChartPoint[],
  rest: Partial<ChartPayload> = {},
): ChartPayload {
  return { title: '', kind: 'line', series: [{ name: 'A', points }], ...rest };
}

function drawn(chart: ChartPayload) {
  const data = readChart(chart);
  const layout = layoutChart(data, chart.kind, FRAME);
  const foot = layout.labels.filter(({ align }) => align === 'center');
  return { data, layout, foot: foot.map(({ text }) => text) };
}

const over = (...xs: ChartPoint['x'][]) => xs.map((x, y) => ({ x, y }));

test('labels never collide or leave the chart', () => {
  forAnyChart(({ labels, width, height }, _, { lineHeight }) => {
    const misplaced = labels.filter(
      a =>
        !(a.left >= -SLACK && a.left + a.width <= width + SLACK) ||
        !(a.top >= -SLACK && a.top + a.lines * lineHeight <= height + SLACK) ||
        labels.some(
          b =>
            a !== b &&
            a.left < b.left + b.width &&
            b.left < a.left + a.width &&
            Math.abs(a.top - b.top) < lineHeight - SLACK,
        ),
    );
    expect(misplaced).toEqual([]);
  });
});

test('every shape is drawn inside the chart', () => {
  forAnyChart((layout, data) => {
    const shapes = layout.kind === 'line' ? lineShapes : barShapes;
    const path = data.series
      .flatMap(one => Object.values(shapes(data, one, layout)))
      .join('');
    expect(path).not.toMatch(/NaN|Infinity|-/);
    const outside = [...path.matchAll(/([\d.]+) ([\d.]+)/g)].filter(
      ([, x, y]) => x > layout.width + 2 || y > layout.height,
    );
    expect(outside).toEqual([]);
  });
});

test('pointing at a stop finds it', () => {
  forAnyChart((layout, data) => {
    for (const { at } of data.stops) {
      const found = data.stops[nearestStop(data, layout, layout.place(at))];
      expect(layout.place(found.at)).toBeCloseTo(layout.place(at));
    }
  });
});

test("a chart's table holds every value, those with a repeated x too", () => {
  fc.assert(
    fc.property(charts, chart => {
      const { rows } = chartTable(chart);
      const present = values => values.filter(y => y !== null).sort();
      chart.series.forEach(({ points }, index) =>
        expect(present(rows.map(row => row[index + 1])).join()).toBe(
          present(points.map(({ y }) => y)).join(),
        ),
      );
    }),
  );
});

test('value ticks all read differently', () => {
  fc.assert(
    fc.property(
      numbers,
      fc.integer({ min: 0, max: 16 }),
      (value, closeness) => {
        const extent = [
          value / 1e9,
          (value / 1e9) * (1 + 10 ** -closeness),
        ].sort((a, b) => a - b);
        const ticks = valueTicks(extent, {
          count: 8,
          fromZero: false,
          whole: false,
        });
        expect(ticks.length).toBeGreaterThan(1);
        expect(new Set(ticks.map(({ text }) => text)).size).toBe(ticks.length);
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  [[116, 666], '0 200 400 600 800'],
  [[-4, 9], '-5 0 5 10'],
  [[1012, 1019], '1,012 1,014 1,016 1,018 1,020'],
  [[7, 7], '0 2 4 6 8'],
  [[0, 1e12], '0 0.5T 1T'],
  [[0, 1e-6], '0 0.0000005 0.0000010'],
])('the values %j get the ticks %s', (extent, texts) => {
  const ticks = valueTicks(extent, { count: 4, fromZero: false, whole: false });
  expect(ticks.map(({ text }) => text).join(' ')).toBe(texts);
});

test.each([
  [
    ['2026-11', '2027-02'],
    ['Nov 2026', 'Dec', 'Jan 2027', 'Feb'],
  ],
  [
    ['2027-01-07T23:00', '2027-01-08T07:00'],
    expect.arrayContaining(['23:00', '8 Jan', '01:00']),
  ],
  [
    [2025, 2027],
    ['2025', '2026', '2027'],
  ],
  [
    ['Tea', 'Coffee'],
    ['Tea', 'Coffee'],
  ],
  [['2027-01-07'], ['7 Jan 2027']],
])('labels an axis over %j', (xs, labels) => {
  expect(drawn(lineOf(over(...xs))).foot).toEqual(labels);
});

test('places dates by time, whatever their order', () => {
  const { data, layout } = drawn(
    lineOf(over('2027-01-11', '2027-01-01', '2027-01-02')),
  );
  const [a, b, c] = data.stops.map(({ at }) => layout.place(at));
  expect((c - a) / (b - a)).toBeCloseTo(10);
});

test('keeps a point that does not fit the declared axis', () => {
  expect(
    drawn(lineOf(over('2027-01', 'Later'), { axis: 'time' })).foot,
  ).toEqual(['2027-01', 'Later']);
});

test('lays bars on their side only when their names need it', () => {
  const sideways = (...names) =>
    drawn(lineOf(over(...names), { kind: 'bar' })).layout.sideways;
  expect(sideways('Tea', 'Coffee')).toBe(false);
  expect(sideways('Tea', 'Coffee'.repeat(10))).toBe(true);
});

test('a gap breaks the line', () => {
  const { data, layout } = drawn(
    lineOf([1, 2, null, 3, 4].map((y, x) => ({ x, y }))),
  );
  expect(
    lineShapes(data, data.series[0], layout).line.match(/M/g),
  ).toHaveLength(2);
});

test('thinning keeps the highest and lowest point in every pixel', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 200, maxLength: 200 }),
      levels => {
        const spots = levels.map((level, index) => ({
          place: index / 50,
          level,
        }));
        const extremes = list =>
          [0, 1, 2, 3].map(pixel => {
            const here = list
              .filter(({ place }) => Math.floor(place) === pixel)
              .map(({ level }) => level);
            return [Math.min(...here), Math.max(...here)];
          });
        const kept = keepPeaks(spots);
        expect(extremes(kept)).toEqual(extremes(spots));
        expect(kept.length).toBeLessThanOrEqual(10);
      },
    ),
  );
});
