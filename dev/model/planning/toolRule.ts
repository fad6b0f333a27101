import type { ToolArguments } from '../../../server/src/agents/tool';
import type { Briefing } from '../briefing';

export interface Use {
  args: ToolArguments;
  /** It needs the step before it or, failing that, the previous answer. */
  refersBack?: boolean;
}

/** How the stand-in plans for one tool. */
export interface ToolRule {
  tool: string;
  /** The uses that one part of a message calls for, or a question back. */
  plan(clause: string, briefing: Briefing): Use[] | { ask: string };
  /** The last turn's arguments, changed by a fragment: the "Bergen" of "and Bergen?". */
  followUp?(
    fragment: string,
    earlier: ToolArguments,
  ): ToolArguments | undefined;
  /** Drafted arguments, completed from the findings that they refer to. */
  derive?(draft: ToolArguments, findings: string[]): ToolArguments;
}
