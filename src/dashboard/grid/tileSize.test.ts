import { orderIn, type ComponentContent } from '@binnacle/protocol';
import { getTileSize } from './tileSize';

function getSpan(content: ComponentContent) {
  const order = orderIn('detail', 0);
  return getTileSize({
    id: 'tile',
    type: content.type,
    order,
    filled: true,
    content,
  }).span;
}

test('the Source column counts towards a table’s span', () => {
  const table = {
    title: 'Comparison',
    columns: ['Name', 'Cost (£)', 'Range (km)', 'Weight (kg)'],
    rows: [['Pelican', 3400, 70, 36]],
  };
  const citedTable = { ...table, rowCitations: [['source']] };
  expect(getSpan({ type: 'table', payload: citedTable })).toBeGreaterThan(
    getSpan({ type: 'table', payload: table }),
  );
});

test('a card with a long list spans more than one column', () => {
  const body =
    '- A list item that wraps onto a second line in one column.\n'.repeat(8);
  expect(
    getSpan({ type: 'card', payload: { title: 'Points', body } }),
  ).toBeGreaterThan(1);
});
