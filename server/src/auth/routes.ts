import { refreshRequestSchema, tokensSchema } from '@binnacle/protocol';
import type { Context } from '../context';
import { inUserTransaction } from '../db/userTransaction';
import type { Api } from '../http/api';
import { ownersProvider } from './identityProvider';
import { PUBLIC_ROUTE } from './limits';
import { serveBuiltInProvider } from './provider/routes';
import { refreshSession } from './refreshSession';
import { endSessions, findSession } from './sessions';
import { signInRoutes } from './signInRoutes';

export async function registerAuthRoutes(
  api: Api,
  context: Context,
): Promise<void> {
  const provider =
    ownersProvider(context.settings) ??
    (await serveBuiltInProvider(api, context));
  signInRoutes(api, context, provider);

  api.post(
    '/auth/refresh',
    {
      config: PUBLIC_ROUTE,
      schema: { body: refreshRequestSchema, response: { 200: tokensSchema } },
    },
    request => refreshSession(context, request.body),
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
