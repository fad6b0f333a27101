import { CELL_DIVIDER, linesOf, type Span } from './spans';

interface Line extends Span {
  /** The right edge of its block. */
  margin: number;
  /** Its block's usual distance between baselines, as a multiple of the type size. */
  leading: number;
}

const LIST_ITEM = /^([•◦▪●‣*–-]|\p{Co}|\(?(\d{1,2}|[a-z])[.)])\s/u;
const SENTENCE_END = /[.!?:。！？]["'”’)]?$/;
const SINGLE_SPACING = 1.15;
const DOUBLE_SPACING = 2.4;

/** Groups the lines of a page's blocks into paragraphs, which may span columns. */
export function paragraphsOf(blocks: Span[][]): string[][] {
  const paragraphs: string[][] = [];
  let previous: Line | undefined;
  for (const line of blocks.flatMap(measuredLines)) {
    if (previous && continues(previous, line)) {
      paragraphs.at(-1)?.push(line.text);
    } else {
      paragraphs.push([line.text]);
    }
    previous = line;
  }
  return paragraphs;
}

function measuredLines(block: Span[]): Line[] {
  const lines = linesOf(block);
  const margin = lines.reduce(
    (edge, line) => Math.max(edge, line.right),
    -Infinity,
  );
  const steps = lines
    .map(
      (line, index) => ((lines[index + 1]?.y ?? Infinity) - line.y) / line.size,
    )
    .filter(step => step >= 1 && step <= DOUBLE_SPACING)
    .sort((one, other) => one - other);
  const leading = steps[Math.floor(steps.length / 4)] ?? SINGLE_SPACING;
  return lines.map(line => ({
    ...line,
    text: line.text.trim(),
    margin,
    leading,
  }));
}

function continues(previous: Line, line: Line): boolean {
  if (
    Math.abs(previous.size - line.size) > line.size * 0.1 ||
    line.y - previous.y > previous.leading * line.size * 1.25 ||
    LIST_ITEM.test(line.text) ||
    [previous, line].some(({ text }) => text.includes(CELL_DIVIDER))
  ) {
    return false;
  }
  if (SENTENCE_END.test(previous.text)) {
    const indented = line.left - previous.left > line.size / 2;
    return !indented && wasWrapped(previous, line);
  }
  return /^\p{Ll}/u.test(line.text) || wasWrapped(previous, line);
}

/** Whether a full line had no room left for the next line's first word. */
function wasWrapped(previous: Line, line: Line): boolean {
  const letterWidth = (line.right - line.left) / line.text.length;
  const wordWidth = (line.text.search(/\s|$/) + 3) * letterWidth;
  return (
    previous.right - previous.left > 8 * previous.size &&
    previous.right + wordWidth > previous.margin
  );
}
