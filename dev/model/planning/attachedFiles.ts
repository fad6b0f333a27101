import { parse } from 'node:path';
import { lineAfter, type Briefing } from '../briefing';

export interface AttachedFile {
  name: string;
  isTable: boolean;
  /** It was sent with the message being planned. */
  isCurrent: boolean;
}

const LISTED_FILE = /("(?:[^"\\]|\\.)*")( \(table\))?/g;
const FILE_NAME = /[\p{L}\d][\p{L}\d_/-]*\.[a-z][a-z\d]{1,4}\b/iu;

export function parseAttachedFiles({ notes }: Briefing): AttachedFile[] {
  return ['Attached', 'Attached earlier'].flatMap(label =>
    [...(lineAfter(label, notes) ?? '').matchAll(LISTED_FILE)].map(
      ([, quotedName = '""', tableMark]) => ({
        name: JSON.parse(quotedName),
        isTable: tableMark !== undefined,
        isCurrent: label === 'Attached',
      }),
    ),
  );
}

/** Returns the attached file or archive member that `clause` names, or "". */
export function findNamedFile(clause: string, files: AttachedFile[]): string {
  const lowerClause = clause.toLowerCase();
  const words = lowerClause.split(/[\s,.?!]+/);
  const byName = files.find(({ name }) =>
    lowerClause.includes(name.toLowerCase()),
  );
  const byStem = files.find(({ name }) =>
    words.includes(parse(name).name.toLowerCase()),
  );
  return byName?.name ?? FILE_NAME.exec(clause)?.[0] ?? byStem?.name ?? '';
}
