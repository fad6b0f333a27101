import type { FastifyError } from 'fastify';
import type { Provider } from 'oidc-provider';
import type { CustomFetch } from 'openid-client';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { mapRequestError } from '../../http/errors';
import type { IdentityProvider } from '../identityProvider';
import { PUBLIC_ROUTE } from '../limits';
import { deriveSecret } from '../signing';
import { createProvider } from './createProvider';
import { sendPage } from './layout';
import { pageRoutes } from './pageRoutes';
import { endedPage, problemPage } from './pages';

const MOUNT = '/oidc';

/** A server behind a proxy often can't reach its own public address. */
function inProcessFetch(api: Api): CustomFetch {
  return async (url, { headers, body }) => {
    const reply = await api.inject({
      method: body ? 'POST' : 'GET',
      url: new URL(url).pathname,
      headers,
      payload: body?.toString(),
    });
    return Response.json(reply.json(), { status: reply.statusCode });
  };
}

function protocolRoutes(api: Api, loadProvider: () => Promise<Provider>): void {
  const mount = (
    method: 'GET' | 'POST',
    path: string,
    config: { public: boolean },
  ): void => {
    api.route({
      method,
      url: MOUNT + path,
      config,
      schema: { hide: true },
      async handler({ raw, url }, reply) {
        const provider = await loadProvider();
        reply.hijack();
        Object.assign(raw, { originalUrl: url, url: url.slice(MOUNT.length) });
        await provider.callback()(raw, reply.raw);
      },
    });
  };

  // oidc-provider reads the body itself.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', (_request, _body, done) => done(null));
  mount('GET', '/auth', PUBLIC_ROUTE);
  mount('GET', '/auth/:id', PUBLIC_ROUTE);
  // Every user's calls to these come from this server, so one limit would be shared by all.
  mount('GET', '/.well-known/openid-configuration', { public: true });
  mount('GET', '/jwks', { public: true });
  mount('POST', '/token', { public: true });
}

/** Adds the provider whose login is a mailed code. Its library loads at the first sign-in. */
export async function serveBuiltInProvider(
  api: Api,
  context: Context,
): Promise<IdentityProvider> {
  const { origin, host, protocol } = new URL(context.settings.PUBLIC_URL);
  const identityProvider: IdentityProvider = {
    issuer: origin + MOUNT,
    clientId: 'binnacle',
    clientSecret: deriveSecret(context, 'providerClient'),
    builtIn: true,
    fetch: inProcessFetch(api),
  };

  let provider: Promise<Provider> | undefined;
  async function loadProvider(): Promise<Provider> {
    await context.codeDelivery?.prepare?.();
    return (provider ??= createProvider(context, identityProvider));
  }

  await api.register(async scope => {
    // The provider's addresses and cookies follow PUBLIC_URL, whatever a proxy or a caller sends.
    scope.addHook('onRequest', async ({ raw }) => {
      raw.headers['x-forwarded-host'] = host;
      raw.headers['x-forwarded-proto'] = protocol.replace(':', '');
    });
    scope.setErrorHandler<FastifyError>((error, request, reply) => {
      if (error.name === 'SessionNotFound') {
        return sendPage(reply, endedPage(), 400);
      }
      const { message, status } = mapRequestError(error, request, context.log);
      return sendPage(reply, problemPage(message), status);
    });
    await scope.register(async pages =>
      pageRoutes(pages, context, loadProvider),
    );
    await scope.register(async endpoints =>
      protocolRoutes(endpoints, loadProvider),
    );
  });
  return identityProvider;
}
