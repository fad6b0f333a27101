import type {
  PrivateOrigin,
  SensitiveAction,
  ToolPermission,
} from '@binnacle/protocol';
import type { Intent } from '../agents/tool';

/** Denying one of these keeps its data from every tool, by any route. */
const GUARDS: Record<PrivateOrigin, string> = {
  files: 'files.read',
  journal: 'journal.read',
  workspace: 'device.files',
};

export type Permissions = Pick<ToolPermission, 'tool' | 'name' | 'decision'>[];

export interface ToolCall {
  tool: string;
  intent: Intent;
  /** The private data behind the earlier results that the call takes. */
  inherited: PrivateOrigin[];
  allowedOnce: boolean;
  confirmed: boolean;
}

export type Verdict =
  | { kind: 'allow' }
  | { kind: 'deny'; reason: string; deniedTool?: string }
  | { kind: 'ask_permission' }
  | { kind: 'ask_confirmation'; action: SensitiveAction };

function firstDenied(
  permissions: Permissions,
  tools: string[],
): Permissions[number] | undefined {
  return permissions.find(
    ({ tool, decision }) => decision === 'denied' && tools.includes(tool),
  );
}

export function mayRead(
  permissions: Permissions,
  origins: PrivateOrigin[],
): boolean {
  const guards = origins.map(origin => GUARDS[origin]);
  return firstDenied(permissions, guards) === undefined;
}

/** Every use of a tool is decided here. A denial beats everything else. */
export function judge(permissions: Permissions, call: ToolCall): Verdict {
  const { tool, intent, inherited } = call;
  const origins = [...inherited, ...(intent.reads ?? [])];
  const guards = origins.map(origin => GUARDS[origin]);
  const denied = firstDenied(permissions, [tool, ...guards]);
  if (denied) {
    const reason = `You have denied ${denied.name}.`;
    return { kind: 'deny', reason, deniedTool: denied.tool };
  }
  if (intent.refusal) {
    return { kind: 'deny', reason: intent.refusal };
  }

  const { decision } = permissions.find(each => each.tool === tool) ?? {};
  if (decision !== 'allowed' && !call.allowedOnce) {
    return { kind: 'ask_permission' };
  }

  const discloses = inherited.length > 0 && Boolean(intent.outgoing?.length);
  const action =
    intent.sensitive ??
    (discloses ? { kind: 'disclose', derivedFrom: inherited } : undefined);
  return action && !call.confirmed
    ? { kind: 'ask_confirmation', action }
    : { kind: 'allow' };
}
