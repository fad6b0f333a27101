import { readBriefing, type Briefing, type Call } from '../briefing';
import { extractFacts } from '../memory/facts';
import { isMemoryQuestion } from '../memory/recall';
import { isSmallTalk, wantsWriting } from '../replyRule';
import type { Rule } from '../rule';
import { anyWord, capitalise, keywords, trimPunctuation } from '../words';
import { clausesIn } from './clauses';
import { isFileCommand } from './deviceFiles';
import { planDictation, resolveSummarySubject } from './journalWrite';
import type { ToolRule } from './toolRule';
import { toolRules } from './toolRules';

interface Outline {
  steps: (Call & { uses: number[] })[];
  ask: string | null;
  write: boolean;
}

const FOLLOW_UP =
  /^(?:(?:and )?(?:what|how) about|and|only) (?!.*(?:news|weather|http|\bwh|\bhow))([^?]{1,40})\??$/i;
const EMPTY_WORDS = anyWord(
  'help fix sort handle something things? stuff one again ok(ay)? yes no hm+',
  'g',
);
const WHAT_NOW = 'What would you like me to look up or do?';

function followUpSteps(
  { message, previous }: Briefing,
  rules: ToolRule[],
): Outline['steps'] {
  const fragment = FOLLOW_UP.exec(message)?.[1];
  const steps = rules.flatMap(rule => {
    const { tool, ...earlier } =
      previous?.calls.find(call => call.tool === rule.tool) ?? {};
    const args = fragment && tool && rule.followUp?.(fragment, earlier);
    return args ? [{ tool: rule.tool, ...args, uses: [] }] : [];
  });
  return steps.slice(0, 1);
}

function addClause(
  outline: Outline,
  clause: string,
  briefing: Briefing,
  rules: ToolRule[],
): void {
  for (const { tool, plan } of rules) {
    const uses = plan(clause, briefing);
    const before = outline.steps.length;
    if ('ask' in uses) {
      outline.ask = uses.ask;
      return;
    }
    if (
      uses.some(use => use.refersBack) &&
      before === 0 &&
      !briefing.previous
    ) {
      outline.ask = WHAT_NOW;
      return;
    }
    if (uses.length > 0) {
      outline.steps.push(
        ...uses.map(use => ({
          tool,
          ...use.args,
          uses: use.refersBack ? [before] : [],
        })),
      );
      return;
    }
  }
}

function planRequests(briefing: Briefing, rules: ToolRule[]): Outline {
  const outline: Outline = {
    steps: followUpSteps(briefing, rules),
    ask: null,
    write: false,
  };
  if (outline.steps.length > 0) {
    return outline;
  }
  for (const clause of clausesIn(briefing.message).filter(
    each => !isSmallTalk(each),
  )) {
    if (
      (wantsWriting(clause) && !isFileCommand(clause)) ||
      isMemoryQuestion(clause)
    ) {
      outline.write = true;
    } else if (
      keywords(clause.replace(EMPTY_WORDS, '')) ||
      /\bmore\b/i.test(clause)
    ) {
      addClause(outline, clause, briefing, rules);
    } else {
      outline.ask = WHAT_NOW;
    }
  }
  // With nothing to do, the reply greets, or says that this needs a real model.
  return {
    ...outline,
    write: outline.write || (outline.steps.length === 0 && !outline.ask),
  };
}

/** Separates a dictated journal entry and stated facts from the message's requests. */
function planMessage(briefing: Briefing, rules: ToolRule[]): object {
  const emptyPlan = { steps: [], remember: [], ask: null, write: false };
  const dictation = planDictation(briefing);
  if (dictation) {
    return { ...emptyPlan, steps: [{ ...dictation, uses: [] }] };
  }
  const { remember, remainingMessage } = extractFacts(briefing);
  if (!remainingMessage) {
    return { ...emptyPlan, remember };
  }
  const message = resolveSummarySubject({
    ...briefing,
    message: remainingMessage,
  });
  return { ...planRequests({ ...briefing, message }, rules), remember };
}

/** A short answer to a question back completes the message before it. */
function withAnswer(briefing: Briefing): Briefing {
  const { message, previous } = briefing;
  const completes =
    previous?.asked &&
    previous.asked !== WHAT_NOW &&
    keywords(message) === trimPunctuation(message);
  return completes
    ? {
        ...briefing,
        message: `${trimPunctuation(previous.question)} ${message}`,
      }
    : briefing;
}

function titleFor(message: string): string {
  const words = trimPunctuation(
    message
      .replace(/https?:\/\/([^/\s]+)\S*/g, '$1')
      .replace(/^what(['’]s| is| are) the /i, ''),
  );
  return capitalise(words);
}

export const planRule: Rule = ({ instructions, input }) => {
  const briefing = withAnswer(readBriefing(input));
  const offered = toolRules.filter(({ tool }) =>
    instructions.includes(`\n${tool}: `),
  );
  return {
    language: 'en',
    ...planMessage(briefing, offered),
    title: titleFor(briefing.message),
  };
};
