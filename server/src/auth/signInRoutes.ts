import {
  PHONE_CALLBACK_URL,
  signInPageSchema,
  signInStartSchema,
  tokenRequestSchema,
  tokensSchema,
  type DevicePlatform,
} from '@binnacle/protocol';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { Problem } from '../problem';
import { claimedIdentity, emailIdentity } from './identity';
import { CALLBACK_PATH, type IdentityProvider } from './identityProvider';
import { PUBLIC_ROUTE } from './limits';
import { createOidcClient, signInFailed } from './oidcClient';
import { sendPage } from './provider/layout';
import { endedPage } from './provider/pages';
import { deriveSecret, readClaims, sha256, signClaims } from './signing';
import { startSession } from './startSession';

const APP_ADDRESSES: Record<DevicePlatform, string> = {
  android: PHONE_CALLBACK_URL,
  ios: PHONE_CALLBACK_URL,
  desktop: '/app/',
  web: '/app/',
};

/** The state is signed and the nonce derived from it, so any process can finish a sign-in. */
export function signInRoutes(
  api: Api,
  context: Context,
  provider: IdentityProvider,
): void {
  const oidc = createOidcClient(context, provider);
  const nonceFor = (state: string): string =>
    deriveSecret(context, 'nonce', state);

  api.post(
    '/auth/start',
    {
      config: PUBLIC_ROUTE,
      schema: { body: signInStartSchema, response: { 200: signInPageSchema } },
    },
    async ({ body }) => {
      const state = await signClaims(context, 'signIn', body);
      const checks = { state, nonce: nonceFor(state) };
      return {
        state,
        url: await oidc.authorisationUrl(checks, body.codeChallenge),
      };
    },
  );

  api.get(CALLBACK_PATH, { config: PUBLIC_ROUTE }, async (request, reply) => {
    const query = new URL(request.url, context.settings.PUBLIC_URL)
      .searchParams;
    const start = await readClaims(context, 'signIn', query.get('state') ?? '');
    return start
      ? reply.redirect(`${APP_ADDRESSES[start.platform]}?${query}`, 303)
      : sendPage(reply, endedPage(), 400);
  });

  api.post(
    '/auth/token',
    {
      config: PUBLIC_ROUTE,
      schema: { body: tokenRequestSchema, response: { 200: tokensSchema } },
    },
    async ({ body }) => {
      const start = await readClaims(context, 'signIn', body.state);
      if (!start) {
        throw new Problem('sign_in_expired', 'That sign-in took too long.');
      }
      // Checked here as well, in case the provider ignores PKCE.
      if (sha256(body.codeVerifier) !== start.codeChallenge) {
        throw signInFailed();
      }
      const claims = await oidc.redeem({
        ...body,
        nonce: nonceFor(body.state),
      });
      const who = provider.builtIn
        ? { identity: emailIdentity(claims.sub), admittedEmail: claims.sub }
        : { identity: claimedIdentity(provider.issuer, claims) };
      return startSession(context, {
        ...who,
        platform: start.platform,
        deviceId: body.deviceId,
      });
    },
  );
}
