import { rowsOf, type Span } from './spans';

/** Rows that no text crosses at `gutter`. */
interface Band {
  gutter: number;
  spans: Span[];
}

// In multiples of the type size.
const NARROWEST_COLUMN = 10;
const HEADER_DISTANCE = 2.4;

const MAX_GUTTERS = 6;
const MAX_DEPTH = 8;

/** Cuts a page into blocks in reading order: down one column, then the next. */
export function blocksInOrder(spans: Span[], depth = 0): Span[][] {
  const band = depth < MAX_DEPTH ? largestBandOfColumns(spans) : undefined;
  if (!band) {
    return spans.length > 0 ? [spans] : [];
  }
  const inside = new Set(band.spans);
  const outside = spans.filter(span => !inside.has(span));
  const top = band.spans[0]?.y ?? 0;
  return [
    outside.filter(span => span.y < top),
    ...sidesOf(band),
    outside.filter(span => span.y >= top),
  ].flatMap(block => blocksInOrder(block, depth + 1));
}

function largestBandOfColumns(spans: Span[]): Band | undefined {
  const rows = rowsOf(spans);
  return likelyGutters(spans)
    .flatMap(gutter => bandsAt(gutter, rows))
    .filter(band => sidesOf(band).every(isProse))
    .sort((one, other) => other.spans.length - one.spans.length)[0];
}

/** Just left of where many long lines start. */
function likelyGutters(spans: Span[]): number[] {
  const starts = new Map<number, number>();
  for (const span of spans.filter(isLong)) {
    const gutter = Math.round(span.left) - 3;
    starts.set(gutter, (starts.get(gutter) ?? 0) + 1);
  }
  return [...starts]
    .sort(([, one], [, other]) => other - one)
    .slice(0, MAX_GUTTERS)
    .map(([gutter]) => gutter);
}

function bandsAt(gutter: number, rows: Span[][]): Band[] {
  const bands: Span[][][] = [[]];
  for (const row of rows) {
    if (row.some(span => span.left < gutter && span.right > gutter)) {
      bands.push([]);
    } else {
      bands.at(-1)?.push(row);
    }
  }
  return bands.map(band => ({ gutter, spans: withoutHeaders(band).flat() }));
}

/** A running header or footer would otherwise land between the two columns. */
function withoutHeaders(rows: Span[][]): Span[][] {
  return rows.slice(
    standApart(rows[0], rows[1]) ? 1 : 0,
    standApart(rows.at(-2), rows.at(-1)) ? -1 : undefined,
  );
}

function standApart([upper]: Span[] = [], [lower]: Span[] = []): boolean {
  return !!upper && !!lower && lower.y - upper.y > HEADER_DISTANCE * upper.size;
}

function sidesOf({ gutter, spans }: Band): Span[][] {
  return [
    spans.filter(span => span.left < gutter),
    spans.filter(span => span.left >= gutter),
  ];
}

/** A table has gutters too, but its cells are short, and it is read across. */
function isProse(spans: Span[]): boolean {
  const long = spans.filter(isLong).length;
  return long >= 2 && long >= spans.length * 0.4;
}

function isLong(span: Span): boolean {
  return span.right - span.left >= NARROWEST_COLUMN * span.size;
}
