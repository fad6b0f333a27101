import { formatCell, type Cell, type Row } from './grid';

const MAX_EXAMPLES = 3;
const MAX_EXAMPLE_LENGTH = 60;

/** Counts cells or rows, and keeps the first few as examples for a note. */
export class Occurrences {
  count = 0;
  examples: { rowIndex: number; text: string }[] = [];

  static merge(sources: Occurrences[]): Occurrences {
    const merged = new Occurrences();
    merged.count = sources.reduce((count, source) => count + source.count, 0);
    merged.examples = sources
      .flatMap(source => source.examples)
      .slice(0, MAX_EXAMPLES);
    return merged;
  }

  add(rowIndex: number, cell: Cell): void {
    this.count += 1;
    if (this.count <= MAX_EXAMPLES) {
      this.examples.push({ rowIndex, text: truncateExample(formatCell(cell)) });
    }
  }

  addRow({ index, cells }: Row): void {
    this.add(index, cells.map(formatCell).filter(Boolean).join(', '));
  }

  /** For example: `“n/a” (row 4), “?” (row 9), “-” (row 12) and 5 more`. */
  formatExamples(): string {
    const list = this.examples
      .map(({ rowIndex, text }) => `“${text}” (row ${rowIndex + 1})`)
      .join(', ');
    const remainingCount = this.count - this.examples.length;
    return remainingCount > 0
      ? `${list} and ${remainingCount.toLocaleString('en')} more`
      : list;
  }

  /** Returns one note that starts with `prefix`, or none if the count is zero. */
  createNotes(prefix: string): string[] {
    return this.count > 0 ? [`${prefix}: ${this.formatExamples()}.`] : [];
  }
}

function truncateExample(text: string): string {
  return text.length > MAX_EXAMPLE_LENGTH
    ? `${text.slice(0, MAX_EXAMPLE_LENGTH).toWellFormed()}…`
    : text;
}
