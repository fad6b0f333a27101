import { formatHandlerSchema, pageSchema } from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import { removeHandler } from './handlers';
import { listHandlers } from './listHandlers';

export function registerFormatHandlerRoutes(api: Api, context: Context): void {
  api.get(
    '/format-handlers',
    { schema: { response: { 200: pageSchema(formatHandlerSchema) } } },
    async ({ caller }) => ({
      items: await listHandlers(context.db, caller.userId),
    }),
  );

  api.delete(
    '/format-handlers/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        removeHandler(scope, params.id),
      );
      return reply.status(204).send();
    },
  );
}
