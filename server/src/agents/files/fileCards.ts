import { identifySource } from '../../attachments/attachmentReader';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import { citeSource } from '../../evidence/citation';
import { cardOf, createNoticePiece } from '../../evidence/tiles/card';
import type { Piece } from '../../evidence/view';
import type { TableSummary } from '../../formats/fileContent';
import { Problem } from '../../problem';
import { formatList } from '../formatList';
import type { FileLabels } from './labels';
import type { Omission } from './loadSources';

const MAX_LISTED_OMISSIONS = 10;

/** States a table's complete size, because the model sees only some of its rows. */
export function describeTableSize(
  { name, rowCount, columns, notes }: TableSummary,
  locale: string,
  getLabel: FileLabels,
): string {
  const size = getLabel('tableSize', {
    name,
    rowCount: rowCount.toLocaleString(locale),
    columns: formatList(
      columns.map(column => column.name),
      locale,
    ),
  });
  return [size, ...notes].join(' ');
}

export function createTablesCard(
  files: TaskAttachment[],
  locale: string,
  getLabel: FileLabels,
): Piece[] {
  const findings = files.flatMap(file => {
    const tables = file.tables.filter(({ unpivotedFrom }) => !unpivotedFrom);
    return tables.map(table => {
      const name =
        tables.length > 1 ? `${file.fileName} (${table.name})` : file.fileName;
      return {
        text: describeTableSize({ ...table, name }, locale, getLabel),
        citations: [citeSource(identifySource(file))],
      };
    });
  });
  return cardOf(findings, {
    key: 'file-tables',
    section: 'detail',
    title: getLabel('tables'),
    asList: findings.length > 1,
  });
}

function formatOmissions(
  omissions: Omission[],
  getLabel: FileLabels,
): string[] {
  const lines = omissions
    .slice(0, MAX_LISTED_OMISSIONS)
    .map(({ fileName, reason }) => `${fileName}: ${reason}`);
  const count = omissions.length - lines.length;
  return count > 0 ? [...lines, getLabel('moreFiles', { count })] : lines;
}

export function createOmissionsNotice(
  titleKey: 'notRead' | 'partlyRead',
  omissions: Omission[],
  getLabel: FileLabels,
): Piece[] {
  if (omissions.length === 0) {
    return [];
  }
  return [
    createNoticePiece(formatOmissions(omissions, getLabel), {
      key: titleKey,
      section: 'notices',
      title: getLabel(titleKey),
    }),
  ];
}

/** The failure of a step that could read none of its files. */
export function createUnreadableProblem(
  omissions: Omission[],
  getLabel: FileLabels,
): Problem {
  const reasons = formatOmissions(omissions, getLabel).join(' ');
  return new Problem('files_unreadable', reasons || getLabel('noText'));
}
