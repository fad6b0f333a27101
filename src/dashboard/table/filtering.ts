import type { Cell } from '@binnacle/protocol';
import { normalizeText, splitWords } from '../../text/search';
import { cellText, type Column } from './columns';
import type { SortedList } from './lazySortedList';

/** Only a query word with one of these characters can match a number. */
const NUMERIC_CHARACTER = /[\p{Nd}-]/u;

interface SearchTerm {
  word: string;
  canMatchNumber: boolean;
}

type ColumnMatcher = (rowIndex: number, term: SearchTerm) => boolean;

function getSearchText(cell: Cell, column: Column): string {
  const displayedText = cellText(cell, column);
  return normalizeText(
    displayedText === cell ? cell : `${displayedText} ${cell}`,
  );
}

/** Caches by row, since text cells are mostly distinct and hashing them is slow. */
function createTextMatcher(column: Column): ColumnMatcher {
  let searchTexts: string[] | undefined;
  return (rowIndex, { word }) => {
    searchTexts ??= column.cells.map(cell => getSearchText(cell ?? '', column));
    return searchTexts[rowIndex]?.includes(word) ?? false;
  };
}

/** Formatting is slow, so each distinct number or date is formatted once, on demand. */
function createFormattedMatcher(column: Column): ColumnMatcher {
  const searchTexts = new Map<Cell, string>();
  return (rowIndex, { word, canMatchNumber }) => {
    const cell = column.cells[rowIndex] ?? '';
    if (typeof cell === 'number' && !canMatchNumber) {
      return false;
    }
    let searchText = searchTexts.get(cell);
    if (searchText === undefined) {
      searchText = getSearchText(cell, column);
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
): (rows: SortedList, query: string) => SortedList {
  const matchers = columns.map(column =>
    column.type === 'text'
      ? createTextMatcher(column)
      : createFormattedMatcher(column),
  );
  return (rows, query) => {
    const terms = splitWords(normalizeText(query)).map(word => ({
      word,
      canMatchNumber: NUMERIC_CHARACTER.test(word),
    }));
    if (terms.length === 0) {
      return rows;
    }
    return rows.filter(rowIndex =>
      terms.every(term =>
        matchers.some(matchesTerm => matchesTerm(rowIndex, term)),
      ),
    );
  };
}
