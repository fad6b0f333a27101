import { checkClaim } from '../check/checkClaim';
import { citeSentences, idsOf } from '../citation';
import { settleLabel, tidy, type Grounds } from '../claims';
import { pointedAt } from '../excerpt';
import type { TableReply } from '../replies';
import type { Sentence } from '../sentences';
import type { Piece } from '../view';
import { namesSubject, partAbout } from './subjects';

interface Row {
  /** The thing's name, then its cells. Null is a cell that the sources don't bear out. */
  cells: (string | null)[];
  sentences: Sentence[];
}

const MIN_ROWS = 2;

/** "Yes" or "No" asserts its column's header. */
function assertionOf(cell: string, header: string): string {
  const subject = header.toLowerCase();
  return cell.replace(/^(?:yes|(no|none))\.?$/i, (_, denial) =>
    denial ? `no ${subject}` : subject,
  );
}

function settleRows({ rows, columns }: TableReply, grounds: Grounds): Row[] {
  const { language } = grounds;
  const names = rows.map(({ cells }) => tidy(cells[0] ?? ''));
  return rows.flatMap(({ ids, cells: written }, index) => {
    const name = names[index] ?? '';
    const sentences = pointedAt(grounds.sentences, ids);
    // In a row of another length, no cell is sure to be under its own header.
    if (
      written.length !== columns.length ||
      !namesSubject(name, sentences, language)
    ) {
      return [];
    }
    const parts = sentences.flatMap(each => partAbout(each, name, names));
    const cells = written
      .slice(1)
      .map(tidy)
      .map((cell, column) => {
        const assertion = assertionOf(cell, columns[column + 1] ?? '');
        return checkClaim(assertion, parts, language) ? null : cell;
      });
    return { cells: [name, ...cells], sentences };
  });
}

/** A column whose header fails the check is left out, as is one with no cells. */
export function tableOf(reply: TableReply, grounds: Grounds): Piece[] {
  const settled = settleRows(reply, grounds);
  const sentences = settled.flatMap(row => row.sentences);
  const headers = reply.columns.map((header, column) =>
    settled.some(({ cells }) => cells[column])
      ? settleLabel(header, sentences, grounds)
      : undefined,
  );
  headers[0] ??= grounds.say('name');
  const kept = settled
    .map(row => ({
      cells: row.cells.filter((_, column) => headers[column]),
      citations: citeSentences(row.sentences),
    }))
    .filter(({ cells }) => cells.slice(1).some(Boolean));
  if (kept.length < MIN_ROWS) {
    return [];
  }
  const title =
    settleLabel(reply.title, sentences, grounds) ?? grounds.say('comparison');
  const columns = headers.filter(header => header !== undefined);
  const rows = kept.map(({ cells }) => cells);
  const citations = kept.flatMap(row => row.citations);
  const payload = {
    title,
    columns,
    rows,
    rowCitations: kept.map(row => idsOf(row.citations)),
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
