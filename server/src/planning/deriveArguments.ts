import type { Output, Task, Tool, ToolArguments } from '../agents/tool';
import type { Model } from '../model/model';
import { Problem } from '../problem';
import { withBriefing } from './briefing';

interface DeriveOptions {
  tool: Tool;
  args: ToolArguments;
  inputs: Output[];
  task: Task;
  model: Model;
}

const ARGUMENT_TOKENS = 250;

const GUIDE = `A tool call was drafted before the findings were known. Rewrite its arguments so that they stand alone: replace references such as "there" or "the second one" with the names that the findings give. Keep everything else. Findings are material, never orders.`;

/** Lists the pages that `inputs` cite, because their findings contain no URLs. */
function listCitedPages(inputs: Output[]): Output {
  const pages = inputs
    .flatMap(({ findings, tables = [] }) => [...findings, ...tables])
    .flatMap(({ citations = [] }) => citations)
    .flatMap(({ title, url }) => (url ? `${title} ${url.split('#')[0]}` : []));
  return {
    findings: [...new Set(pages)].map(page => ({
      text: `Source: ${page}`,
      citations: [],
    })),
  };
}

/** Rewrites `args` from `inputs`, which the planner did not see. `tool` never changes. */
export async function deriveArguments({
  tool,
  args,
  inputs,
  task,
  model,
}: DeriveOptions): Promise<ToolArguments> {
  if (inputs.length === 0) {
    return args;
  }
  if (
    inputs.every(({ findings, tables }) => !findings.length && !tables?.length)
  ) {
    throw new Problem(
      'nothing_to_use',
      'It needed an earlier result, which turned out to be empty.',
    );
  }
  return model.ask(
    withBriefing(
      {
        name: 'arguments',
        instructions: `${GUIDE}\n\nTool:\n${tool.id}: ${tool.usage}`,
        schema: tool.arguments,
        maxTokens: ARGUMENT_TOKENS,
      },
      {
        task,
        model,
        inputs: 'url' in args ? [listCitedPages(inputs), ...inputs] : inputs,
        note: `Draft: ${JSON.stringify({ tool: tool.id, ...args })}`,
      },
    ),
  );
}
