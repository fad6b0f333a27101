import { verifyLabelledValue } from '../check/attribution';
import { checkClaim } from '../check/checkClaim';
import { citeSentences, idsOf } from '../citation';
import { settleLabel, tidy, type Grounds } from '../claims';
import { pointedAt } from '../excerpt';
import type { TableReply } from '../replies';
import type { Sentence } from '../sentences';
import type { Piece } from '../view';
import { convertNumericColumn } from './numericColumns';
import { namesSubject, narrowToColumn, narrowToSubject } from './subjects';

interface Row {
  /** The thing's name, then its cells. Null is a cell that the sources don't bear out. */
  cells: (string | null)[];
  sentences: Sentence[];
}

const MIN_ROWS = 2;
/** A source table row that has been narrowed to one Yes or No cell. */
const BOOLEAN_ROW = /^[^|]* \| (yes|no)$/i;

/** "Yes" or "No" asserts its column's header. */
function assertionOf(cell: string, header: string): string {
  const subject = header.toLowerCase();
  return cell.replace(/^(?:yes|(no|none))\.?$/i, (_, denial) =>
    denial ? `no ${subject}` : subject,
  );
}

function isCellSupported(
  cell: string,
  header: string,
  sentences: Sentence[],
  language: string,
): boolean {
  const quotes = sentences.map(sentence => narrowToColumn(sentence, header));
  const quotedBoolean = quotes
    .map(({ text }) => BOOLEAN_ROW.exec(text)?.[1])
    .find(Boolean);
  return quotedBoolean && /^(?:yes|no)$/i.test(cell)
    ? cell.toLowerCase() === quotedBoolean.toLowerCase()
    : !checkClaim(assertionOf(cell, header), quotes, language) &&
        verifyLabelledValue(header, cell, quotes, language);
}

function verifyRows({ rows, columns }: TableReply, grounds: Grounds): Row[] {
  const { language } = grounds;
  const subjects = rows.map(({ cells }) => tidy(cells[0] ?? ''));
  return rows.flatMap(row => {
    const [subject = '', ...values] = row.cells.map(tidy);
    const sentences = pointedAt(grounds.sentences, row.ids);
    // If the cell count differs from the column count, cells cannot be matched to headers.
    if (
      row.cells.length !== columns.length ||
      !namesSubject(subject, sentences, language)
    ) {
      return [];
    }
    const subjectSentences = sentences.flatMap(sentence =>
      narrowToSubject(sentence, subject, subjects),
    );
    const cells = values.map((value, index) =>
      isCellSupported(
        value,
        columns[index + 1] ?? '',
        subjectSentences,
        language,
      )
        ? value
        : null,
    );
    return { cells: [subject, ...cells], sentences };
  });
}

/** Drops columns that are empty or whose header fails the check, then rows that are empty. */
export function buildTable(reply: TableReply, grounds: Grounds): Piece[] {
  const verifiedRows = verifyRows(reply, grounds);
  const sentences = verifiedRows.flatMap(row => row.sentences);
  const headers = reply.columns.map((header, columnIndex) =>
    verifiedRows.some(({ cells }) => cells[columnIndex])
      ? settleLabel(header, sentences, grounds)
      : undefined,
  );
  headers[0] ??= grounds.say('name');
  const citedRows = verifiedRows
    .map(row => ({
      cells: row.cells.filter((_, columnIndex) => headers[columnIndex]),
      citations: citeSentences(row.sentences),
    }))
    .filter(({ cells }) => cells.slice(1).some(Boolean));
  if (citedRows.length < MIN_ROWS) {
    return [];
  }
  const title =
    settleLabel(reply.title, sentences, grounds) ?? grounds.say('comparison');
  const typedColumns = headers
    .filter(header => header !== undefined)
    .map((header, columnIndex) => {
      const cells = citedRows.map(row => row.cells[columnIndex] ?? null);
      return convertNumericColumn({ header, cells }, grounds.language);
    });
  const columns = typedColumns.map(({ header }) => header);
  const rows = citedRows.map((_, rowIndex) =>
    typedColumns.map(({ cells }) => cells[rowIndex] ?? null),
  );
  const citations = citedRows.flatMap(row => row.citations);
  const payload = {
    title,
    columns,
    rows,
    rowCitations: citedRows.map(row => idsOf(row.citations)),
    citations: idsOf(citations),
  };
  return [
    {
      tiles: [{ key: 'table', type: 'table', section: 'data', payload }],
      citations,
      tables: [{ name: title, columns, rows, citations }],
    },
  ];
}
