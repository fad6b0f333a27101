export function columnsFor(width: number): number {
  if (width >= 900) {
    return 3;
  }
  return width >= 600 ? 2 : 1;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Deals tiles into rows, given the columns that each needs at least, and gives
 * each tile's share of its row. Tiles keep their order and widen to close a
 * row, so a later tile never disturbs the rows above its own.
 */
export function packRows(spans: number[], columns: number): number[][] {
  const rows: number[][] = [];
  for (const span of spans) {
    const row = rows.at(-1);
    if (row && sum(row) + span <= columns) {
      row.push(span);
    } else {
      rows.push([span]);
    }
  }
  return rows.map(row => {
    const weights = row.map(Math.ceil);
    return weights.map(weight => weight / sum(weights));
  });
}
