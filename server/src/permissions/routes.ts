import {
  decisionSchema,
  pageSchema,
  toolPermissionSchema,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { notFound } from '../problem';
import { describeTool, listPermissions, setDecision } from './permissions';

export function permissionRoutes(api: Api, context: Context): void {
  api.get(
    '/permissions',
    { schema: { response: { 200: pageSchema(toolPermissionSchema) } } },
    async ({ caller }) => ({
      items: await listPermissions(context, caller.userId),
    }),
  );

  api.put(
    '/permissions/:tool',
    {
      schema: {
        params: z.object({ tool: z.string() }),
        body: z.object({ decision: decisionSchema }),
        response: { 200: toolPermissionSchema },
      },
    },
    ({ caller, params, body: { decision } }) => {
      const tool = context.tools.get(params.tool);
      if (!tool) {
        throw notFound('tool');
      }
      return inUserTransaction(context, caller.userId, async scope => {
        const described = describeTool(tool);
        await setDecision(scope, described, decision);
        return { ...described, decision, updatedAt: scope.now.toISOString() };
      });
    },
  );
}
