import { identifySource } from '../../attachments/attachmentReader';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import { citeSource } from '../../evidence/citation';
import { cardOf, noticeOf } from '../../evidence/tiles/card';
import type { Piece } from '../../evidence/view';
import type { FileLabels } from './labels';
import type { Omission } from './loadSources';

const MAX_LISTED_OMISSIONS = 10;
const MAX_LISTED_COLUMNS = 12;

export function listColumns(columns: { name: string }[]): string {
  const names = columns.slice(0, MAX_LISTED_COLUMNS).map(({ name }) => name);
  const hiddenCount = columns.length - names.length;
  return names.join(', ') + (hiddenCount > 0 ? ` (+${hiddenCount})` : '');
}

/** States each table's true size, since the model sees only some of its rows. */
export function createTablesCard(
  files: TaskAttachment[],
  locale: string,
  formatLabel: FileLabels,
): Piece[] {
  const findings = files.flatMap(file => {
    const tables = file.tables.filter(({ unpivotedFrom }) => !unpivotedFrom);
    return tables.map(({ name, rowCount, columns, notes }) => {
      const size = formatLabel('tableSize', {
        name: tables.length > 1 ? `${file.fileName} (${name})` : file.fileName,
        rowCount: rowCount.toLocaleString(locale),
        columns: listColumns(columns),
      });
      return {
        text: [size, ...notes].join(' '),
        citations: [citeSource(identifySource(file))],
      };
    });
  });
  return cardOf(findings, {
    key: 'file-tables',
    section: 'detail',
    title: formatLabel('tables'),
    asList: findings.length > 1,
  });
}

export function formatOmissions(
  omissions: Omission[],
  formatLabel: FileLabels,
): string[] {
  const lines = omissions
    .slice(0, MAX_LISTED_OMISSIONS)
    .map(({ fileName, reason }) => `${fileName}: ${reason}`);
  const count = omissions.length - lines.length;
  return count > 0 ? [...lines, formatLabel('moreFiles', { count })] : lines;
}

export function createOmissionsNotice(
  titleKey: 'notRead' | 'partlyRead',
  omissions: Omission[],
  formatLabel: FileLabels,
): Piece[] {
  if (omissions.length === 0) {
    return [];
  }
  return [
    noticeOf(formatOmissions(omissions, formatLabel), {
      key: titleKey,
      section: 'notices',
      title: formatLabel(titleKey),
    }),
  ];
}
