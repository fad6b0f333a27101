import { listValue, type DuckDBValue } from '@duckdb/node-api';
import {
  convertToNumber,
  convertToText,
  type Conversion,
  type NumberConversion,
  type TextConversion,
} from './conversion';
import type { ParsedRow } from './tableProfile';

/** Collects the converted cells of one column, and hands them to DuckDB as one value per batch. */
export interface ColumnBuffer {
  /** Of all batches. Zero for text. */
  readonly sum: number;
  addRow(row: ParsedRow): void;
  /** Empties the buffer. */
  takeBatch(): DuckDBValue;
}

export function createColumnBuffer(
  conversion: Conversion,
  sourceIndex: number,
): ColumnBuffer {
  return 'notation' in conversion
    ? new NumberBuffer(conversion, sourceIndex)
    : new TextBuffer(conversion, sourceIndex);
}

class TextBuffer implements ColumnBuffer {
  readonly sum = 0;
  private texts: string[] = [];

  constructor(
    private readonly conversion: TextConversion,
    private readonly sourceIndex: number,
  ) {}

  addRow({ cells, values }: ParsedRow): void {
    const { conversion, sourceIndex } = this;
    this.texts.push(
      convertToText(conversion, cells[sourceIndex], values[sourceIndex]),
    );
  }

  /** One line per cell, because each string costs a native call. Normalized cells have no line breaks. */
  takeBatch(): DuckDBValue {
    const lines = this.texts.join('\n');
    this.texts = [];
    return lines;
  }
}

class NumberBuffer implements ColumnBuffer {
  sum = 0;
  private compensation = 0;
  private numbers: number[] = [];

  constructor(
    private readonly conversion: NumberConversion,
    private readonly sourceIndex: number,
  ) {}

  addRow({ values }: ParsedRow): void {
    const number = convertToNumber(this.conversion, values[this.sourceIndex]);
    this.numbers.push(number);
    if (!Number.isNaN(number)) {
      this.addToSum(number);
    }
  }

  takeBatch(): DuckDBValue {
    const list = listValue(this.numbers);
    this.numbers = [];
    return list;
  }

  /** Kahan summation, whose rounding error doesn't grow with the row count. */
  private addToSum(term: number): void {
    const corrected = term - this.compensation;
    const nextSum = this.sum + corrected;
    this.compensation = nextSum - this.sum - corrected;
    this.sum = nextSum;
  }
}
