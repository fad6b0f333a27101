import type { ToolArguments } from '../../server/src/agents/tool';

export type Call = ToolArguments & { tool: string };

/** What the planning prompts say about a task. */
export interface Briefing {
  message: string;
  /** The user's date, as YYYY-MM-DD. */
  today: string;
  locale: string;
  /** The lines between the date and the rest. */
  notes: string;
  previous?: { question: string; calls: Call[]; asked?: string };
  findings: string[];
}

const LAYOUT =
  /^Now: \w+ (?<today>\S+) .* locale (?<locale>\S+)(?<notes>[^]*?)(\n\nEarlier:\n(?<earlier>[^]*?))?(\n\nFindings:\n(?<findings>[^]*?))?\n\nMessage:\n(?<message>[^]*?)(\n\nYour last reply was rejected[^]*)?$/;

export function lineAfter(label: string, text: string): string | undefined {
  return new RegExp(`^${label}: (.*)`, 'm').exec(text)?.[1];
}

function readTurn(turn: string): Briefing['previous'] {
  const steps = lineAfter('Steps', turn);
  return {
    question: lineAfter('User', turn) ?? '',
    calls: steps?.endsWith(']') ? JSON.parse(steps) : [],
    asked: lineAfter('You asked', turn),
  };
}

export function readBriefing(input: string): Briefing {
  const {
    today = '',
    locale = 'en',
    notes = '',
    earlier,
    findings = '',
    message = input,
  } = LAYOUT.exec(input)?.groups ?? {};
  const lastTurn = earlier?.split(/^(?=User: )/m).at(-1);
  return {
    message,
    today,
    locale,
    notes,
    previous: lastTurn ? readTurn(lastTurn) : undefined,
    findings: findings
      .split(/^\(\d+\) /m)
      .map(text => text.trim())
      .filter(Boolean),
  };
}
