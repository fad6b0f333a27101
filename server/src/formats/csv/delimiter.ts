import Papa from 'papaparse';
import { parseCell } from '../table/parseCell';

/** In order of preference. The comma is last, because it also occurs within numbers and text. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 262_144;
const SAMPLE_ROWS = 200;
const MIN_UNIFORM_ROWS = 3;

/** Returns the delimiter that gives the most rows of equal width. */
export function detectDelimiter(text: string): string {
  if (isSingleNumberColumn(text)) {
    return '\t';
  }
  const scores = DELIMITERS.map(delimiter =>
    countEqualWidthRows(parseSample(text, delimiter).data),
  );
  const bestScore = Math.max(...scores);
  const minScore = parseSample(text, ',').data.length > 1 ? 2 : 1;
  return (
    (bestScore >= minScore && DELIMITERS[scores.indexOf(bestScore)]) || ','
  );
}

/** Returns a delimiter only if it splits every sampled line into the same number of fields. */
export function detectUniformDelimiter(text: string): string | undefined {
  return DELIMITERS.find(delimiter => {
    const { data, errors } = parseSample(text, delimiter);
    const hasLabels = data[0]?.every(field =>
      /[^\s.!?]\s*$/.test(field.slice(-20)),
    );
    return (
      errors.length === 0 &&
      hasLabels &&
      data.length >= MIN_UNIFORM_ROWS &&
      countEqualWidthRows(data) === data.length
    );
  });
}

function parseSample(
  text: string,
  delimiter: string,
): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROWS,
    skipEmptyLines: 'greedy',
  });
}

function countEqualWidthRows(rows: string[][]): number {
  const countsByWidth = new Map<number, number>();
  for (const { length } of rows.filter(row => row.length > 1)) {
    countsByWidth.set(length, (countsByWidth.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...countsByWidth.values());
}

/** True for one label above numbers such as 12,5, whose commas are not delimiters. */
function isSingleNumberColumn(text: string): boolean {
  const [label = '', ...lines] = text
    .slice(0, SAMPLE_LENGTH)
    .split(/\r?\n/, SAMPLE_ROWS)
    .filter(Boolean);
  const isSingleLabel = !DELIMITERS.some(delimiter =>
    label.includes(delimiter),
  );
  return (
    isSingleLabel && lines.every(line => parseCell(line)?.kind === 'number')
  );
}
