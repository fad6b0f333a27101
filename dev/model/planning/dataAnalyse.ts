import { refineQuestion } from '../data/filteredQuestion';
import { anyWord, trimPunctuation } from '../words';
import { findNamedFile, parseAttachedFiles } from './attachedFiles';
import type { ToolRule } from './toolRule';

const ANALYSIS_WORDS = anyWord(
  `totals? sum average mean median count how\\smany how\\smuch number\\sof top bottom highest lowest largest smallest
  biggest most least best worst maximum minimum trends? over\\stime by per each monthly yearly weekly daily quarterly
  rows? chart plot graph break\\s?down compare list analy[sz]e analysis`,
);
const OVERVIEW_WORDS = anyWord(
  `what(['’]s|\\sis)\\sin overview summari[sz]e summary describe file spreadsheet data`,
);
const OTHER_SOURCES = anyWord(
  'https? research search web online news find\\sout look\\sup weather journal workspace',
);

export const dataAnalyseRule: ToolRule = {
  tool: 'data.analyse',

  plan(clause, briefing) {
    const files = parseAttachedFiles(briefing);
    const namedFile = files.find(
      ({ name }) => name === findNamedFile(clause, files),
    );
    const currentFiles = files.some(({ isCurrent }) => isCurrent)
      ? files.filter(({ isCurrent }) => isCurrent)
      : files;
    const candidates = namedFile ? [namedFile] : currentFiles;
    const args = { question: trimPunctuation(clause).slice(0, 400) };
    if (OTHER_SOURCES.test(clause)) {
      return [];
    }
    if (!candidates.some(({ isTable }) => isTable)) {
      const refersBack =
        files.length === 0 &&
        /^(analy[sz]e|chart|plot|total|average) (it|that|them|those)\b/i.test(
          clause,
        );
      return refersBack ? [{ args, refersBack }] : [];
    }
    const isSpreadsheet = candidates.every(({ name }) =>
      /\.(csv|tsv|xlsx?|ods)$/i.test(name),
    );
    return ANALYSIS_WORDS.test(clause) ||
      (isSpreadsheet && OVERVIEW_WORDS.test(clause))
      ? [{ args }]
      : [];
  },

  followUp: (fragment, { question }) => ({
    question: refineQuestion(question, fragment),
  }),
};
