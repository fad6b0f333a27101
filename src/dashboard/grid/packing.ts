export interface TileSize {
  /** The minimum width, in columns. */
  span: number;
  /** Short tiles share a row only with each other, so that none is stretched. */
  isShort: boolean;
}

/** `paneWidth` includes the screen margins and excludes the sidebar. */
export function getColumnCount(paneWidth: number): number {
  if (paneWidth >= 900) {
    return 3;
  }
  return paneWidth >= 600 ? 2 : 1;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function canShareRow(tiles: TileSize[], columnCount: number): boolean {
  return (
    sumValues(tiles.map(({ span }) => span)) <= columnCount &&
    tiles.every(({ isShort }) => isShort === tiles[0]?.isShort)
  );
}

/** Turns rows of 3 + 1 single-column tiles into 2 + 2, in place. */
function balanceRows(rows: TileSize[][]): void {
  rows.forEach((row, index) => {
    const previousRow = rows[index - 1];
    if (
      previousRow?.length === 3 &&
      canShareRow([...previousRow.slice(-1), ...row], 2)
    ) {
      row.unshift(...previousRow.splice(-1));
    }
  });
}

/**
 * Splits `tiles` into rows, in order, and returns each tile's fraction of its
 * row's width. The fractions of a row sum to 1.
 */
export function packRows(tiles: TileSize[], columnCount: number): number[][] {
  const rows: TileSize[][] = [];
  for (const tile of tiles) {
    const row = rows.at(-1);
    if (row && canShareRow([...row, tile], columnCount)) {
      row.push(tile);
    } else {
      rows.push([tile]);
    }
  }
  balanceRows(rows);
  return rows.map(row => {
    const weights = row.map(({ span }) => Math.ceil(span));
    return weights.map(weight => weight / sumValues(weights));
  });
}
