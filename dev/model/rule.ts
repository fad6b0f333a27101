import type { WireSchema } from '../../server/src/model/replyFormat';

export interface RuleRequest {
  /** The schema's name, which chooses the rule. */
  name: string;
  instructions: string;
  input: string;
  schema: WireSchema;
}

/** Fills one kind of schema from the request alone, as a model would. */
export type Rule = (request: RuleRequest) => unknown;
