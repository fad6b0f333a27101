import {
  memoryInputSchema,
  memorySchema,
  newMemorySchema,
  pageSchema,
} from '@binnacle/protocol';
import { loadUser } from '../account/users';
import type { Context } from '../context';
import { loadConversation } from '../conversations/conversations';
import { inUserTransaction, type UserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import { Problem } from '../problem';
import {
  createMemory,
  deleteMemory,
  loadMemories,
  toMemory,
  updateMemory,
} from './memories';

async function assertMemoryEnabled(scope: UserTransaction): Promise<void> {
  const { memoryEnabled } = await loadUser(scope.tx, scope.userId);
  if (!memoryEnabled) {
    throw new Problem('memory_off', 'Memory is off. Turn it on first.', 409);
  }
}

/** Listing and deleting work while memory is off, so the user can always remove a fact. */
export function registerMemoryRoutes(api: Api, context: Context): void {
  const response = { 200: memorySchema };

  api.get(
    '/memories',
    { schema: { response: { 200: pageSchema(memorySchema) } } },
    async ({ caller }) => ({
      items: (await loadMemories(context.db, caller.userId)).map(toMemory),
    }),
  );

  api.post(
    '/memories',
    { schema: { body: newMemorySchema, response } },
    ({ caller, body }) =>
      inUserTransaction(context, caller.userId, async scope => {
        if (body.sourceConversationId) {
          await loadConversation(
            scope.tx,
            scope.userId,
            body.sourceConversationId,
          );
        }
        await assertMemoryEnabled(scope);
        return toMemory(await createMemory(scope, body));
      }),
  );

  api.patch(
    '/memories/:id',
    { schema: { params: idParams, body: memoryInputSchema, response } },
    ({ caller, params, body }) =>
      inUserTransaction(context, caller.userId, async scope => {
        // Updating first makes an unknown id a 404; the assertion rolls the update back.
        const record = await updateMemory(scope, params.id, body.text);
        await assertMemoryEnabled(scope);
        return toMemory(record);
      }),
  );

  api.delete(
    '/memories/:id',
    { schema: { params: idParams } },
    async ({ caller, params }, reply) => {
      await inUserTransaction(context, caller.userId, scope =>
        deleteMemory(scope, params.id),
      );
      return reply.status(204).send();
    },
  );
}
