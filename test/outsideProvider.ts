import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Provider, type ClientAuthMethod } from 'oidc-provider';

export interface ProviderHabits {
  path: string;
  /** The methods that it advertises. It accepts only the first. */
  authMethods: ClientAuthMethod[];
  profile: object;
  profileOnlyInUserinfo?: boolean;
  omitsIss?: boolean;
  signsWithSecret?: boolean;
}

const SECRET = 'a secret: with+odd/characters, long enough to sign with';
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** An owner's own provider, on its own port, at which one person is always logged in. */
export async function startOutsideProvider(
  redirectUri: string,
  habits: ProviderHabits,
) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}${habits.path}`;
  const [authMethod] = habits.authMethods;
  const secret = authMethod === 'none' ? undefined : SECRET;
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: 'binnacle-app',
        client_secret: secret,
        redirect_uris: [redirectUri],
        token_endpoint_auth_method: authMethod,
        id_token_signed_response_alg: habits.signsWithSecret
          ? 'HS256'
          : 'RS256',
      },
    ],
    clientAuthMethods: habits.authMethods,
    enabledJWA: { idTokenSigningAlgValues: ['RS256', 'HS256'] },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    claims: { profile: ['name', 'preferred_username'], email: ['email'] },
    conformIdTokenClaims: habits.profileOnlyInUserinfo ?? false,
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: 600,
      Grant: 600,
      IdToken: 600,
      Interaction: 600,
      Session: 600,
    },
    findAccount: (_ctx, sub) => ({
      accountId: sub,
      claims: () => ({ sub, ...habits.profile }),
    }),
  });

  provider.use(async (ctx, next) => {
    if (
      ctx.path === '/token' &&
      Boolean(ctx.get('authorization')) !==
        (authMethod === 'client_secret_basic')
    ) {
      ctx.throw(401);
    }
    await next();
    if (habits.omitsIss && ctx.oidc?.route === 'discovery') {
      delete (ctx.body as any).authorization_response_iss_parameter_supported;
    }
    if (habits.omitsIss && ctx.oidc?.route === 'resume') {
      ctx.redirect(ctx.response.get('location').replace(/&iss=[^&]+/, ''));
    }
  });

  const mount = habits.path.replace(/\/$/, '');
  server.on('request', async (request, response) => {
    const url = request.url!;
    if (url.startsWith('/interaction/')) {
      const login = { accountId: 'subject-1' };
      const grant = new provider.Grant({ ...login, clientId: 'binnacle-app' });
      grant.addOIDCScope('openid profile email');
      const consent = { grantId: await grant.save() };
      return provider.interactionFinished(request, response, {
        login,
        consent,
      });
    }
    Object.assign(request, { originalUrl: url, url: url.slice(mount.length) });
    return provider.callback()(request, response);
  });

  return {
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: 'binnacle-app',
      OIDC_CLIENT_SECRET: secret,
    },
    close: () => server.close().closeAllConnections(),
  };
}
