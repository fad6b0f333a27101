import type { DeviceOperation } from '@binnacle/protocol';
import { anyWord, keywords } from '../words';
import { parseAttachedFiles } from './attachedFiles';
import type { ToolRule, Use } from './toolRule';

export const workspaceQuestions = ['List the files in my workspace'];

const LOCATION =
  /\b(?:(?:in|into|to|from|of) )?(?:(?:my|the) workspace(?: folder)?|(?:my|that) folder)\b/i;
/** Quoted text, or a word that contains a path separator or ends in a file extension. */
const PATH =
  /["“]([^"”]+)["”]|(?<!\S)(\S*[/\\](?:\S*[^\s.,?!])?|\S*\.[a-z][a-z\d]{1,4}\b)/gi;
const ROOTED_PATH = /^([/~]|\.\.|[a-z]:\\)/i;
const DIRECTORY_NAME =
  /\b(?:in|of|to|into) (?:the |my )?([\p{L}\d_-]+)(?: folder)?\W*$/iu;
const SUMMARY_OF_PREVIOUS = /^summari[sz]e it\W*$/i;
const READ_WORDS = anyWord(
  'read open summari[sz]e says? file contents? in',
  'g',
);

const VERBS: [DeviceOperation, RegExp][] = [
  ['delete', /^(please |can you )?(delete|remove)\b/i],
  ['move', /^(please |can you )?(move|rename)\b/i],
  ['write', /^(please |can you )?(save|write|export)\b/i],
  ['list', /^(please |can you )?list\b|\b(what|which) files\b/i],
];

function findPaths(text: string): string[] {
  return [...text.matchAll(PATH)]
    .map(([, quoted, unquoted]) => quoted ?? unquoted ?? '')
    .filter(path => !/^https?:/i.test(path));
}

function findOperation(clause: string): DeviceOperation | undefined {
  return VERBS.find(([, pattern]) => pattern.test(clause))?.[0];
}

/** Distinguishes "write it to notes.md" from a request to draft something. */
function isFileWrite(clause: string): boolean {
  return findOperation(clause) === 'write' && /\.(md|txt|csv)\b/i.test(clause);
}

/** True for `Read "Shopping list.txt"`, whose file name would pass for a request to draft a list. */
export function isFileCommand(clause: string): boolean {
  return (
    isFileWrite(clause) ||
    (/^(please |can you )?(read|open|delete|remove|move|rename)\b/i.test(
      clause,
    ) &&
      findPaths(clause).some(path => /\.\w+$/.test(path)))
  );
}

function planOperation(clause: string): Use[] | { ask: string } {
  const request = clause.replace(LOCATION, '');
  const paths = findPaths(request);
  const [path, secondPath] = paths;
  const directoryName = DIRECTORY_NAME.exec(request)?.[1];
  const operation = findOperation(request) ?? (path ? 'read' : 'list');
  if (operation === 'list') {
    return [
      { args: { operation, path: path ?? directoryName ?? '', value: '' } },
    ];
  }
  if (!path) {
    return { ask: 'What is the name of the file?' };
  }
  switch (operation) {
    case 'write':
      // With two matches, the first is the quoted text to write.
      return secondPath
        ? [{ args: { operation, path: secondPath, value: path } }]
        : [{ args: { operation, path, value: '' }, refersBack: true }];
    case 'move': {
      const value = secondPath ?? directoryName;
      return value
        ? [{ args: { operation, path, value } }]
        : { ask: 'Where should it go?' };
    }
    case 'read': {
      const topic = request.replace(PATH, '').replace(READ_WORDS, '');
      return [{ args: { operation, path, value: keywords(topic) } }];
    }
    case 'delete':
      return [{ args: { operation, path, value: '' } }];
  }
}

export const deviceFilesRule: ToolRule = {
  tool: 'device.files',

  plan(clause, briefing) {
    const { message, previous } = briefing;
    if (SUMMARY_OF_PREVIOUS.test(clause) && LOCATION.test(message)) {
      // A read already summarises, and the planner drops the duplicate step.
      return planOperation(message);
    }
    const paths = findPaths(clause);
    const namesFile =
      paths.some(path => /\.\w+$/.test(path)) &&
      parseAttachedFiles(briefing).length === 0;
    const impliesWorkspace =
      findOperation(clause) !== undefined ||
      /^(read|open)\b/i.test(clause) ||
      previous?.calls.some(({ tool }) => tool === 'device.files');
    const isRequested =
      LOCATION.test(clause) ||
      isFileWrite(clause) ||
      paths.some(path => path.length > 2 && ROOTED_PATH.test(path)) ||
      (namesFile && impliesWorkspace);
    return isRequested ? planOperation(clause) : [];
  },
};
