import Papa from 'papaparse';
import { Problem } from '../../problem';
import type { Grid } from '../table/grid';

interface BlockPosition {
  offset: number;
  rowIndex: number;
}

interface Block {
  start: BlockPosition;
  end: BlockPosition;
  rows: string[][];
}

const BLOCK_LENGTH = 32_768;
const FILE_START: BlockPosition = { offset: 0, rowIndex: 0 };

/** Parses `text` one block at a time, because an array of all rows takes ten times the file's size. */
export function createCsvGrid(text: string, delimiter: string): Grid {
  const blockStarts = [FILE_START];
  let current = parseBlock(text, delimiter, FILE_START);
  // Kept so that a lookahead across a block boundary causes no reparsing.
  let previous = current;

  function loadBlock(start: BlockPosition): void {
    const block =
      start.offset === previous.start.offset
        ? previous
        : parseBlock(text, delimiter, start);
    [previous, current] = [current, block];
    if (start.offset > (blockStarts.at(-1)?.offset ?? 0)) {
      blockStarts.push(start);
    }
  }

  return {
    at(rowIndex) {
      if (rowIndex < current.start.rowIndex) {
        loadBlock(
          blockStarts.findLast(start => start.rowIndex <= rowIndex) ??
            FILE_START,
        );
      }
      while (
        rowIndex >= current.end.rowIndex &&
        current.end.offset < text.length
      ) {
        loadBlock(current.end);
      }
      return current.rows[rowIndex - current.start.rowIndex];
    },
  };
}

/** Parses the complete rows within `length` characters of `start`, and at least one row. */
function parseBlock(
  text: string,
  delimiter: string,
  start: BlockPosition,
  length = BLOCK_LENGTH,
): Block {
  const isLastBlock = start.offset + length >= text.length;
  // Despite its name, `fastMode` is slower: it calls `String.split` for each row.
  const parser = new Papa.Parser({ delimiter, newline: '\n', fastMode: false });
  const ignoreLastRow = !isLastBlock;
  const {
    data: rows,
    errors,
    meta,
  }: Papa.ParseResult<string[]> = parser.parse(
    text.slice(start.offset, start.offset + length),
    start.offset,
    ignoreLastRow,
  );
  const quoteError = errors.find(({ row = 0 }) => row < rows.length);
  if (quoteError) {
    throw createQuoteProblem(start.rowIndex + (quoteError.row ?? 0));
  }
  if (rows.length === 0 && !isLastBlock) {
    return parseBlock(text, delimiter, start, length * 2);
  }
  return {
    start,
    rows,
    end: {
      offset: isLastBlock ? text.length : meta.cursor,
      rowIndex: start.rowIndex + rows.length,
    },
  };
}

function createQuoteProblem(rowIndex: number): Problem {
  return new Problem(
    'file_damaged',
    `The file is damaged: row ${rowIndex + 1} has a quotation mark that isn’t closed at the end of its cell. Correct it, and attach the file again.`,
  );
}
