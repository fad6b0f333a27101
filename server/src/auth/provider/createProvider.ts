import { createECDH } from 'node:crypto';
import type { JWK, Provider } from 'oidc-provider';
import type { Context } from '../../context';
import { emailIdentity } from '../identity';
import { redirectUri, SCOPE, type IdentityProvider } from '../identityProvider';
import { LIFETIME } from '../limits';
import { deriveSecret } from '../signing';
import { PAGE_HEADERS } from './layout';
import { endedPage, problemPage, signInPath } from './pages';
import { recordStore } from './recordStore';

const OFF = { enabled: false };

/** Derived rather than stored, so that every process has it and no backup does. */
function signingKey(context: Context): JWK {
  const d = deriveSecret(context, 'providerKey');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(d, 'base64url');
  const point = curve.getPublicKey();
  return {
    kty: 'EC',
    crv: 'P-256',
    d,
    x: point.toString('base64url', 1, 33),
    y: point.toString('base64url', 33),
  };
}

export async function createProvider(
  context: Context,
  { issuer, clientId, clientSecret }: IdentityProvider,
): Promise<Provider> {
  const oidc = await import('oidc-provider');
  const provider: Provider = new oidc.Provider(issuer, {
    adapter: kind => recordStore(context, kind),
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [redirectUri(context.settings)],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    clientBasedCORS: () => false,
    jwks: { keys: [signingKey(context)] },
    cookies: { keys: [deriveSecret(context, 'providerCookies')] },
    responseTypes: ['code'],
    pkce: { required: () => true },
    scopes: ['openid'],
    claims: { profile: ['name'], email: ['email'] },
    features: {
      devInteractions: OFF,
      dPoP: OFF,
      pushedAuthorizationRequests: OFF,
      resourceIndicators: OFF,
      rpInitiatedLogout: OFF,
      userinfo: OFF,
    },
    ttl: {
      Interaction: LIFETIME.signIn,
      AccessToken: LIFETIME.authorisationCode,
      AuthorizationCode: LIFETIME.authorisationCode,
      Grant: LIFETIME.authorisationCode,
      IdToken: LIFETIME.authorisationCode,
      Session: LIFETIME.authorisationCode,
    },
    expiresWithSession: () => false,
    interactions: { url: (_ctx, { uid }) => signInPath(uid) },
    findAccount: (_ctx, email) => ({
      accountId: email,
      claims: () => ({
        sub: email,
        email,
        name: emailIdentity(email).displayName,
      }),
    }),
    // Binnacle is the only client, so there is no consent to ask for.
    async loadExistingGrant(ctx) {
      const grant = new provider.Grant({
        clientId,
        accountId: ctx.oidc.session?.accountId,
      });
      grant.addOIDCScope(SCOPE);
      await grant.save();
      return grant;
    },
    renderError(ctx, _out, error) {
      const page =
        error instanceof oidc.errors.SessionNotFound
          ? endedPage()
          : problemPage('Go back to Binnacle and start again.');
      ctx.set(PAGE_HEADERS);
      ctx.body = page.markup;
    },
  });
  provider.proxy = true;
  provider.on('server_error', (_ctx, err) =>
    context.log.error({ err }, 'The identity provider failed'),
  );
  return provider;
}
