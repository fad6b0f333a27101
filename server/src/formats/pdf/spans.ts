import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import { raised } from '../reading';

/** Words that stand together on one baseline. `y` grows down the page. */
export interface Span {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
}

// Gaps between pieces of text, as shares of the type size.
const WORD_GAP = 0.12;
const COLUMN_GAP = 0.85;
const CELL_GAP = 1.1;

export const CELL_DIVIDER = ' | ';

/** A page's spans, apart for each way that its text is turned. */
export function spansByDirection(items: TextItem[]): Span[][] {
  const directions = new Map<number, Span[]>();
  for (const item of items.filter(({ str }) => str.trim() !== '')) {
    const [a, b, c, d, x, y] = item.transform;
    const angle = Math.atan2(b, a);
    const left = x * Math.cos(angle) + y * Math.sin(angle);
    const direction = Math.round(angle * 4);
    const spans = directions.get(direction) ?? [];
    directions.set(direction, spans);
    append(spans, {
      text: item.str,
      left,
      right: left + item.width,
      y: x * Math.sin(angle) - y * Math.cos(angle),
      size: Math.hypot(c, d),
    });
  }
  return [...directions.values()];
}

/** Spans that share a baseline, from the top down, each row from the left. */
export function rowsOf(spans: Span[]): Span[][] {
  const rows: Span[][] = [];
  let tallest: Span | undefined;
  for (const span of spans.toSorted((one, other) => one.y - other.y)) {
    if (tallest && shareLine(tallest, span)) {
      rows.at(-1)?.push(span);
      tallest = span.size > tallest.size ? span : tallest;
    } else {
      rows.push([span]);
      tallest = span;
    }
  }
  return rows.map(row => row.sort((one, other) => one.left - other.left));
}

/** One span for each row. A gap that runs on through the next row divides cells. */
export function linesOf(spans: Span[]): Span[] {
  return rowsOf(spans).map((row, index, rows) =>
    row.reduce((line, span) => {
      const dividesCells =
        span.left - line.right > CELL_GAP * span.size &&
        [rows[index - 1], rows[index + 1]].some(neighbour =>
          hasGapWithin(neighbour ?? [], line.right, span.left),
        );
      return join(line, span, dividesCells ? CELL_DIVIDER : ' ');
    }),
  );
}

function hasGapWithin(row: Span[], from: number, to: number): boolean {
  return row.some(
    (span, index) => span.right < to && (row[index + 1]?.left ?? from) > from,
  );
}

function append(spans: Span[], span: Span): void {
  const last = spans.at(-1);
  if (
    last &&
    shareLine(last, span) &&
    Math.abs(span.left - last.right) < COLUMN_GAP * span.size
  ) {
    spans[spans.length - 1] = join(last, span, ' ');
  } else {
    spans.push(span);
  }
}

function shareLine(one: Span, other: Span): boolean {
  return Math.abs(one.y - other.y) < Math.max(one.size, other.size) / 2;
}

function join(first: Span, second: Span, divider: string): Span {
  const apart = second.left - first.right > WORD_GAP * second.size;
  const isRaised =
    second.size < first.size * 0.85 && first.y - second.y > first.size * 0.15;
  const text = isRaised ? raised(second.text) : second.text;
  return {
    ...(!isRaised && text.length > first.text.length ? second : first),
    text: first.text + (apart ? divider : '') + text,
    left: first.left,
    right: Math.max(first.right, second.right),
  };
}
