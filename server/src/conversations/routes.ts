import {
  conversationChangeSchema,
  conversationMatchSchema,
  conversationSchema,
  newConversationSchema,
  pageSchema,
} from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams, searchQuery } from '../http/schemas';
import { stopRuns } from '../runs/endRun';
import {
  createConversation,
  deleteConversation,
  editConversation,
  loadConversation,
} from './conversations';
import { searchConversations } from './search';

export function conversationRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: conversationSchema };

  api.get(
    '/conversations',
    {
      schema: {
        querystring: searchQuery,
        response: { 200: pageSchema(conversationMatchSchema) },
      },
    },
    ({ caller, query }) =>
      searchConversations(db, caller.userId, query.q, query.cursor),
  );

  api.post(
    '/conversations',
    { schema: { body: newConversationSchema.nullish(), response } },
    ({ caller, body }) =>
      inUserTransaction(context, caller.userId, scope =>
        createConversation(scope, body ?? {}),
      ),
  );

  api.get(
    '/conversations/:id',
    { schema: { params: idParams, response } },
    ({ caller, params }) => loadConversation(db, caller.userId, params.id),
  );

  api.patch(
    '/conversations/:id',
    { schema: { params: idParams, body: conversationChangeSchema, response } },
    ({ caller, params, body }) =>
      inUserTransaction(context, caller.userId, scope =>
        editConversation(scope, params.id, body),
      ),
  );

  api.delete(
    '/conversations/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, async scope => {
        await stopRuns(scope, params.id);
        await deleteConversation(scope, params.id);
      });
      return reply.status(204).send();
    },
  );
}
