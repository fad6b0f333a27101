import { refreshRequestSchema, tokensSchema } from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { PUBLIC_ROUTE } from './limits';
import { refreshSession } from './refreshSession';
import { endSessions, findSession } from './sessions';

export async function authRoutes(api: Api, context: Context): Promise<void> {
  api.post(
    '/auth/refresh',
    {
      config: PUBLIC_ROUTE,
      schema: { body: refreshRequestSchema, response: { 200: tokensSchema } },
    },
    request => refreshSession(context, request.body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    { config: PUBLIC_ROUTE, schema: { body: refreshRequestSchema } },
    async (request, reply) => {
      const session = await findSession(context.db, request.body.refreshToken);
      if (session) {
        await inUserTransaction(context, session.userId, scope =>
          endSessions(scope, { reason: 'revoked', deviceId: session.deviceId }),
        );
      }
      return reply.code(204).send();
    },
  );
}
