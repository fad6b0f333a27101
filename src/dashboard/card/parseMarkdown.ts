import {
  MarkdownIt,
  tokensToAST,
  type ASTNode,
} from 'react-native-markdown-renderer';
import { MARK_RUN } from '../citations/marks';

/** The part of markdown-it's inline state that a rule needs. */
interface InlineState {
  src: string;
  pos: number;
  pending: string;
  push(type: string, tag: string, nesting: 0): { content: string };
}

const MARKS_HERE = new RegExp(MARK_RUN, 'y');

function readMarks(state: InlineState, onlyLooking: boolean): boolean {
  MARKS_HERE.lastIndex = state.pos;
  const [marks] = MARKS_HERE.exec(state.src) ?? [];
  if (marks && !onlyLooking) {
    state.pending = state.pending.trimEnd();
    state.push('marks', '', 0).content = marks;
  }
  state.pos += marks?.length ?? 0;
  return marks !== undefined;
}

// Without references, a line such as "[^a]: text" is shown and not swallowed.
const parser = new MarkdownIt({ html: false }).disable('reference');
parser.inline.ruler.before('link', 'marks', readMarks);

export function parseMarkdown(source: string): ASTNode[] {
  return tokensToAST(parser.parse(source, {}));
}
