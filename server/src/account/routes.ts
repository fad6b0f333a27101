import {
  deletionLookupSchema,
  deletionRequestSchema,
  userSchema,
  userUpdateSchema,
} from '@binnacle/protocol';
import { PUBLIC_ROUTE } from '../auth/limits';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { idParams } from '../http/schemas';
import {
  acknowledgeDeletion,
  isAccountDeleted,
  requestDeletion,
} from './deletion';
import { loadUser, setMemoryEnabled } from './users';

export function registerAccountRoutes(api: Api, context: Context): void {
  const response = { 200: userSchema };

  api.get(
    '/me',
    { config: { allowPendingDeletion: true }, schema: { response } },
    ({ caller }) => loadUser(context.db, caller.userId),
  );

  api.patch(
    '/me',
    { schema: { body: userUpdateSchema, response } },
    ({ caller, body }) =>
      inUserTransaction(context, caller.userId, scope =>
        setMemoryEnabled(scope, body.memoryEnabled),
      ),
  );

  api.post(
    '/me/deletion',
    { schema: { body: deletionRequestSchema, response } },
    ({ caller }) =>
      inUserTransaction(context, caller.userId, scope =>
        requestDeletion(scope, caller.deviceId),
      ),
  );

  api.post('/me/deletion/acknowledge', { schema: { response } }, ({ caller }) =>
    inUserTransaction(context, caller.userId, acknowledgeDeletion),
  );

  // Public, because a device whose session expired must still learn that it should wipe its cache.
  api.get(
    '/users/:id/deletion',
    {
      config: PUBLIC_ROUTE,
      schema: { params: idParams, response: { 200: deletionLookupSchema } },
    },
    async ({ params }) => ({
      deleted: await isAccountDeleted(context.db, params.id),
    }),
  );
}
