import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import type { Tool } from '../agents/tool';
import { plannedFactsSchema, type PlannedFacts } from '../memory/statedFacts';
import { MAX_STEPS, PREVIOUS_ANSWER, type PlannedStep } from './plan';

export interface PlanReply {
  language: string;
  steps: PlannedStep[];
  remember: PlannedFacts;
  ask: string | null;
  write: boolean;
  title: string;
}

interface PlanForm {
  instructions: string;
  schema: z.ZodType<PlanReply>;
  stepSchema: z.ZodType<PlannedStep>;
}

type StepSchema = z.ZodType<PlannedStep> & z.core.$ZodTypeDiscriminable;

export const MAX_TITLE_LENGTH = 60;

const GUIDE = `Plan how an assistant handles the user's message. Do not answer it.
language: ISO 639-1 code of the message.
steps: the fewest tool calls that cover every part of it. Facts need a tool. Arguments must stand alone: complete a follow-up from the earlier turns.
uses: numbers of the earlier steps (the first is 1) whose results a step needs, or ${PREVIOUS_ANSWER} for the previous answer. Usually [].
remember: facts the user asks you to remember, copied word for word. They need no step. Usually [].
ask: null, or one question back if the message is too vague to act on.
write: true only for a greeting, or to draft, list, plan or reword something. That needs no step.
title: 2 to 5 words, in the message's language.`;

function stepSchemaOf(tool: Tool): z.ZodType<PlannedStep> {
  return z
    .object({
      tool: z.literal(tool.id),
      ...tool.arguments.shape,
      uses: z.array(z.int()),
    })
    .transform(({ tool: id, uses, ...args }) => ({ tool: id, args, uses }))
    .refine(
      ({ args }) => tool.arguments.safeParse(args).success,
      'These arguments do not go together.',
    );
}

function createForm(tools: Tool[]): PlanForm {
  const stepSchema = z.discriminatedUnion(
    'tool',
    tools.map(stepSchemaOf) as [StepSchema],
  );
  const catalogue = tools.map(({ id, usage }) => `${id}: ${usage}`);
  // Limits given as `meta` constrain the model server's grammar; parsing does not enforce them.
  const fields = {
    language: z.string().meta({ pattern: '^[a-z]{2}$' }),
    steps: z.array(stepSchema).meta({ maxItems: MAX_STEPS }),
    remember: plannedFactsSchema,
    ask: z.string().nullable(),
    write: z.boolean(),
    title: z.string().meta({ maxLength: MAX_TITLE_LENGTH }),
  };
  return {
    instructions: [GUIDE, '', 'Tools:', ...catalogue].join('\n'),
    stepSchema,
    schema: z.object(fields).meta({ required: Object.keys(fields) }),
  };
}

const formCache: { tools: Tool[]; form: PlanForm }[] = [];

/** Returns the planner's instructions and reply schema, memoised for each `tools` list. */
export function getPlanForm(tools: Tool[]): PlanForm {
  const cached = formCache.find(entry => isDeepStrictEqual(entry.tools, tools));
  if (cached) {
    return cached.form;
  }
  const form = createForm(tools);
  formCache.push({ tools, form });
  return form;
}
