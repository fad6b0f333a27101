import type { Cell } from '@binnacle/protocol';
import { normalizeText, splitWords } from '../../text/search';
import { cellText, type Column } from './columns';

/** Only a query word with one of these characters can match a number. */
const NUMERIC_CHARACTER = /[\p{Nd}-]/u;

/** Formatting is slow, so each distinct cell is formatted once, on demand. */
function createColumnMatcher(
  column: Column,
): (rowIndex: number, word: string) => boolean {
  const searchTexts = new Map<Cell, string>();
  return (rowIndex, word) => {
    const cell = column.cells[rowIndex] ?? '';
    if (typeof cell === 'number' && !NUMERIC_CHARACTER.test(word)) {
      return false;
    }
    let searchText = searchTexts.get(cell);
    if (searchText === undefined) {
      searchText = normalizeText(`${cellText(cell, column)} ${cell}`);
      searchTexts.set(cell, searchText);
    }
    return searchText.includes(word);
  };
}

/**
 * Keeps the rows that contain every word of `query`, as displayed ("1,200") or
 * as stored ("1200"), ignoring case and diacritics.
 */
export function createRowFilter(
  columns: Column[],
): (rowIndexes: number[], query: string) => number[] {
  const matchers = columns.map(createColumnMatcher);
  return (rowIndexes, query) => {
    const words = splitWords(normalizeText(query));
    return rowIndexes.filter(rowIndex =>
      words.every(word =>
        matchers.some(matchesWord => matchesWord(rowIndex, word)),
      ),
    );
  };
}
