import type { Source } from '../../evidence/source';
import type { FileResult, Table } from '../../formats/fileContent';
import type { FileLabels } from '../files/labels';
import type { Omission } from '../files/loadSources';

export interface SourceTable {
  table: Table;
  /** The same values with one row per period, if `table` has one column per period. */
  unpivotedTables: Table[];
  source: Source;
}

interface FileContents {
  sources: Source[];
  tables: SourceTable[];
  omissions: Omission[];
  truncations: Omission[];
}

function groupTables(tables: Table[], source: Source): SourceTable[] {
  return tables
    .filter(({ unpivotedFrom }) => !unpivotedFrom)
    .map(table => ({
      table,
      unpivotedTables: tables.filter(
        ({ unpivotedFrom }) => unpivotedFrom === table.name,
      ),
      source,
    }));
}

/** Flattens the file at `path`, or each of its members if it is an archive. */
export function collectContents(
  path: string,
  parsed: FileResult,
  getLabel: FileLabels,
): FileContents {
  const members = parsed.status === 'ready' ? parsed.members : undefined;
  const files = members?.map(member => ({
    ...member,
    path: `${path}/${member.path}`,
  })) ?? [{ ...parsed, path }];
  const sources: Source[] = [];
  const tables: SourceTable[] = [];
  const omissions: Omission[] = [];
  const truncations: Omission[] = [];

  for (const file of files) {
    const fileName = file.path;
    if (file.status === 'failed') {
      omissions.push({ fileName, reason: file.error.message });
    } else if (file.status === 'unsupported') {
      omissions.push({ fileName, reason: getLabel('unsupported') });
    } else if (file.parts.every(({ text }) => text === '')) {
      omissions.push({ fileName, reason: getLabel('noText') });
    } else {
      const { parts, truncated } = file;
      const source = {
        title: fileName,
        source: 'Workspace',
        publishedAt: null,
        parts,
      };
      sources.push(source);
      tables.push(...groupTables(file.tables, source));
      if (truncated) {
        truncations.push({ fileName, reason: getLabel('truncated') });
      }
    }
  }
  return { sources, tables, omissions, truncations };
}
