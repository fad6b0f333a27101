import { formatCell, type Cell } from './grid';
import { parseMonthName } from './monthNames';
import { Occurrences } from './occurrences';
import { isMissingValue, type CellParser } from './parseCell';
import { DAY_MS } from './parseDate';
import { isIdentifier } from './parseNumber';
import { SpellingVariants } from './spellingVariants';
import {
  resolveValue,
  type Assumption,
  type Notation,
  type TypedValue,
  type ValueKind,
} from './typedValue';

const ALPHANUMERIC_CODE = /^[A-Za-z/_-]*?\d[A-Za-z\d/_-]*$/;
const MAX_FIRST_VALUES = 20;

/** Statistics on the numbers, or the dates, of one column. */
class ValueProfile {
  readonly cells = new Occurrences();
  /** Cells that are valid in both notations, with different values. */
  readonly ambiguous = new Occurrences();
  /** Counts of the cells that are valid in one notation only. */
  readonly evidence: Record<Notation, number> = { primary: 0, alternate: 0 };
  readonly sums: Record<Notation, number> = { primary: 0, alternate: 0 };
  /** Includes `''` if a non-zero value has no unit. */
  readonly units = new Set<string>();
  readonly assumptionCounts = new Map<Assumption, number>();
  nonZeroCount = 0;
  /** The first values, in the primary notation. */
  readonly firstValues: number[] = [];
  private hasNegativeValue = false;

  /** True if charges are positive and unmarked, and credits are marked. */
  get isCardStatement(): boolean {
    const creditCount = this.assumptionCounts.get('credit') ?? 0;
    return (
      creditCount > 0 &&
      !this.hasNegativeValue &&
      creditCount < this.nonZeroCount
    );
  }

  add(value: TypedValue, cell: Cell, rowIndex: number): void {
    this.cells.add(rowIndex, cell);
    if (Number.isNaN(value.alternate)) {
      this.evidence.primary += 1;
    } else if (Number.isNaN(value.primary)) {
      this.evidence.alternate += 1;
    } else if (value.primary !== value.alternate) {
      this.ambiguous.add(rowIndex, cell);
    }
    const resolved = resolveValue(value, 'primary');
    if (this.cells.count <= MAX_FIRST_VALUES) {
      this.firstValues.push(resolved);
    }
    this.sums.primary += resolved;
    this.sums.alternate += resolveValue(value, 'alternate');
    this.hasNegativeValue ||= resolved < 0;
    this.nonZeroCount += Number(resolved !== 0);
    if (value.unit || resolved !== 0) {
      this.units.add(value.unit ?? '');
    }
    if (value.assumption) {
      const count = this.assumptionCounts.get(value.assumption) ?? 0;
      this.assumptionCounts.set(value.assumption, count + 1);
    }
  }
}

/** Constant-size statistics on all data cells of one column. */
export class ColumnProfile {
  readonly number = new ValueProfile();
  readonly date = new ValueProfile();
  readonly text = new Occurrences();
  readonly missing = new Occurrences();
  readonly spellings = new SpellingVariants();
  filledCount = 0;
  maxTextLength = 0;
  hasIdentifier = false;
  hasAlphanumericCode = false;
  hasTimeOfDay = false;
  private hasOnlyMonthNames = true;
  /** Every date, read month first, is the first day of a month. */
  isMonthlyIfMonthFirst = true;

  constructor(readonly parseCell: CellParser) {}

  /** The kind of more than half of the cells, placeholders excluded. */
  get majorityKind(): ValueKind | undefined {
    const half = (this.filledCount - this.missing.count) / 2;
    if (this.number.cells.count > half) {
      return 'number';
    }
    return this.date.cells.count > half ? 'date' : undefined;
  }

  /** True for a column of dates or month names. */
  get hasPeriods(): boolean {
    const kind = this.majorityKind;
    return kind
      ? kind === 'date'
      : this.hasOnlyMonthNames && this.text.count > 1;
  }

  add(cell: Cell, value: TypedValue | undefined, rowIndex: number): void {
    if (cell === '') {
      return;
    }
    this.filledCount += 1;
    if (value?.kind === 'number') {
      this.number.add(value, cell, rowIndex);
    } else if (value) {
      this.date.add(value, cell, rowIndex);
      this.hasTimeOfDay ||= !Number.isInteger(
        resolveValue(value, 'primary') / DAY_MS,
      );
      this.isMonthlyIfMonthFirst &&=
        new Date(value.alternate).getUTCDate() === 1;
    } else {
      this.addText(formatCell(cell), rowIndex);
    }
  }

  private addText(text: string, rowIndex: number): void {
    if (this.spellings.countRepeat(text)) {
      this.text.add(rowIndex, text);
    } else if (isMissingValue(text)) {
      this.missing.add(rowIndex, text);
    } else {
      this.text.add(rowIndex, text);
      this.spellings.addFirst(text);
      this.maxTextLength = Math.max(this.maxTextLength, text.length);
      this.hasOnlyMonthNames &&= parseMonthName(text) !== undefined;
      this.hasIdentifier ||= isIdentifier(text);
      this.hasAlphanumericCode ||= ALPHANUMERIC_CODE.test(text);
    }
  }
}
