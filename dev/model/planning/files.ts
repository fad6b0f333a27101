import type { Briefing } from '../briefing';
import { anyWord, keywords } from '../words';
import { findNamedFile, parseAttachedFiles } from './attachedFiles';
import type { ToolRule } from './toolRule';

const FILE_WORDS =
  'files? documents? attach\\w+ pdf archive zip pictures? photos? images? scan slides spreadsheet';
const MENTIONS_FILE = anyWord(FILE_WORDS);
const SUMMARY_REQUEST =
  /\b(summari[sz]e|summary|overview|tl;?dr|(key|main) points)\b|^(what(['’]s| is) in\b|what(['’]s| is) .{1,60} about\W*$|describe\b)/i;
const ENDS_WITH_REFERENCE =
  /\b(this|these|it|them|both|summari[sz]e|summary|points)\W*$/i;
const WEB_REQUEST = anyWord(
  'research search web online internet news headlines find\\sout look\\s\\w*\\s?up',
);

/** A question concerns the files if it comes with them, mentions them, or follows a turn that read them. */
function concernsFiles(clause: string, briefing: Briefing): boolean {
  const files = parseAttachedFiles(briefing);
  const previousCalls = briefing.previous?.calls ?? [];
  return (
    MENTIONS_FILE.test(clause) ||
    findNamedFile(clause, files) !== '' ||
    files.some(({ isCurrent }) => isCurrent) ||
    previousCalls.some(({ tool }) =>
      ['files.read', 'summarise.document'].includes(tool),
    )
  );
}

export const summariseDocumentRule: ToolRule = {
  tool: 'summarise.document',
  plan(clause, briefing) {
    const isRequested =
      SUMMARY_REQUEST.test(clause) &&
      !WEB_REQUEST.test(clause) &&
      (ENDS_WITH_REFERENCE.test(clause) || concernsFiles(clause, briefing));
    const file = findNamedFile(clause, parseAttachedFiles(briefing));
    return isRequested ? [{ args: { file } }] : [];
  },
};

export const filesReadRule: ToolRule = {
  tool: 'files.read',
  plan(clause, briefing) {
    const isWebRequest =
      WEB_REQUEST.test(clause) && !MENTIONS_FILE.test(clause);
    if (isWebRequest || !concernsFiles(clause, briefing)) {
      return [];
    }
    const file = findNamedFile(clause, parseAttachedFiles(briefing));
    const topic = keywords(
      clause.replace(file, ' ').replace(anyWord(FILE_WORDS, 'g'), ' '),
    );
    return [{ args: { topic, file } }];
  },
  followUp: (fragment, earlier) => ({ ...earlier, topic: keywords(fragment) }),
};
