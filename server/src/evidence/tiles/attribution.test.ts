import { expect, it } from 'vitest';
import { createGrounds } from '../../../../test/evidenceGrounds';
import { joinPieces } from '../view';
import { buildMetric } from './metrics';
import { buildTable } from './table';
import { settleEvent } from './timeline';

const METRICS = [
  {
    text: 'Adult tickets cost £24, while child tickets cost £12.',
    label: 'Child ticket price',
    ownValue: '£12',
    otherValue: '£24',
  },
  {
    text: 'It had 1.2 million visitors in 2024, down from 1.5 million in 2023.',
    label: 'Visitors in 2024',
    ownValue: '1.2 million',
    otherValue: '1.5 million',
  },
  {
    text: 'It is 412 m tall and has 88 floors.',
    label: 'Floors',
    ownValue: '88',
    otherValue: '412',
  },
];

it.each(METRICS)(
  'keeps the metric $label with its own value',
  ({ text, label, ownValue }) => {
    expect(
      buildMetric({ id: 1, label, value: ownValue }, createGrounds(text)),
    ).toHaveLength(1);
  },
);

it.each(METRICS)(
  'drops the metric $label with another value of its sentence',
  ({ text, label, otherValue }) => {
    expect(
      buildMetric({ id: 1, label, value: otherValue }, createGrounds(text)),
    ).toEqual([]);
  },
);

it('shows a metric once when two sources give it', () => {
  const grounds = createGrounds(
    'The tower is 412 m tall.',
    'It rises 412 metres.',
  );
  const pieces = [1, 2].flatMap(id =>
    buildMetric({ id, label: 'Height', value: '412 m' }, grounds),
  );
  expect(joinPieces(pieces, []).tiles).toHaveLength(1);
});

const HISTORY = 'Work began in 1998, and the tower opened in 2004.';

it.each([
  ['2004', 'Tower opened'],
  ['1998', HISTORY],
])('labels the event "Tower opened" in %s as "%s"', (date, expectedLabel) => {
  const [event] = settleEvent(
    { id: 1, date, label: 'Tower opened' },
    createGrounds(HISTORY),
  );
  expect(event.label).toBe(expectedLabel);
});

it('clears table cells that belong to another column', () => {
  const grounds = createGrounds(
    'The Wren battery lasts 14 hours. The Wren charges in 2 hours.',
    'The Heron battery lasts 17 hours. The Heron charges in 3 hours.',
  );
  const rows = [
    { ids: [1, 2], cells: ['Wren', '2 hours', '2 hours'] },
    { ids: [3, 4], cells: ['Heron', '17 hours', '3 hours'] },
  ];
  const [{ tables }] = buildTable(
    { title: 'Models', columns: ['Model', 'Battery', 'Charging time'], rows },
    grounds,
  );
  expect(tables[0].rows).toEqual([
    ['Wren', null, 2],
    ['Heron', 17, 3],
  ]);
});
