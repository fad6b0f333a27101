import type { Decision, ToolPermission } from '@binnacle/protocol';
import { eq } from 'drizzle-orm';
import type { Tool } from '../agents/tool';
import { appendAudit } from '../audit/appendAudit';
import type { Context } from '../context';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import type { UserTransaction } from '../db/userTransaction';
import { reconsiderRuns } from '../runs/wakeRuns';
import { markChanged } from '../sync/markChanged';
import { toolPermissions } from './tables';

/** What the user is told of a tool, on the Permissions screen and in prompts. */
export function describeTool(
  tool: Tool,
): Pick<ToolPermission, 'tool' | 'agent' | 'name' | 'purpose'> {
  const { id, agent, name, purpose } = tool;
  return { tool: id, agent, name, purpose };
}

const selectPermissions = prepareQuery(
  (db, { userId }: Placeholders<{ userId: string }>) =>
    db.select().from(toolPermissions).where(eq(toolPermissions.userId, userId)),
);

export async function listPermissions(
  { db, tools }: Pick<Context, 'db' | 'tools'>,
  userId: string,
): Promise<ToolPermission[]> {
  const rows = await selectPermissions(db, { userId });
  return [...tools.values()].map(tool => {
    const stored = rows.find(row => row.tool === tool.id);
    return {
      ...describeTool(tool),
      userId,
      decision: stored?.decision ?? 'unset',
      updatedAt: stored?.updatedAt.toISOString() ?? null,
    };
  });
}

export async function setDecision(
  scope: UserTransaction,
  tool: Pick<ToolPermission, 'tool' | 'agent'>,
  decision: Decision,
): Promise<void> {
  const { tx, userId, now } = scope;
  await tx
    .insert(toolPermissions)
    .values({ userId, tool: tool.tool, decision, updatedAt: now })
    .onConflictDoUpdate({
      target: [toolPermissions.userId, toolPermissions.tool],
      set: { decision, updatedAt: now },
    });
  await appendAudit(scope, {
    actor: 'user',
    agent: tool.agent,
    tool: tool.tool,
    action: 'permission.change',
    outcome: decision === 'allowed' ? 'allowed' : 'denied',
    detail: { decision },
  });
  await markChanged(scope, 'permissions', tool.tool);
  await reconsiderRuns(scope, tool.tool);
}
