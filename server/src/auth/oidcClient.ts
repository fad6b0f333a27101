import type { Configuration, UserInfoResponse } from 'openid-client';
import type { Context } from '../context';
import { Problem } from '../problem';
import { redirectUri, SCOPE, type IdentityProvider } from './identityProvider';

interface Checks {
  state: string;
  nonce: string;
}

interface Callback extends Checks {
  code: string;
  iss?: string;
  codeVerifier: string;
}

/** The authorisation code flow with PKCE, against either provider. */
export interface OidcClient {
  authorisationUrl(checks: Checks, codeChallenge: string): Promise<string>;
  redeem(callback: Callback): Promise<UserInfoResponse>;
}

const TIMEOUT_SECONDS = 8;

async function discover(provider: IdentityProvider): Promise<Configuration> {
  const openid = await import('openid-client');
  const { issuer, clientId, clientSecret } = provider;
  return openid.discovery(
    new URL(issuer),
    clientId,
    clientSecret,
    (server, ...request) => {
      // Basic is the standard's default, and all that Authelia takes unless told otherwise.
      const takesBasic =
        server.token_endpoint_auth_methods_supported?.includes(
          'client_secret_basic',
        ) ?? true;
      const withSecret = takesBasic
        ? openid.ClientSecretBasic
        : openid.ClientSecretPost;
      return (clientSecret ? withSecret() : openid.None())(server, ...request);
    },
    {
      timeout: TIMEOUT_SECONDS,
      // The settings accept plain http only for a private host.
      execute: issuer.startsWith('http:') ? [openid.allowInsecureRequests] : [],
      [openid.customFetch]: provider.fetch,
    },
  );
}

async function claimsFor(
  configuration: Configuration,
  redirect: string,
  { code, state, iss, nonce, codeVerifier }: Callback,
): Promise<UserInfoResponse> {
  const openid = await import('openid-client');
  const query = new URLSearchParams({ code, state, ...(iss && { iss }) });
  const tokens = await openid.authorizationCodeGrant(
    configuration,
    new URL(`${redirect}?${query}`),
    {
      pkceCodeVerifier: codeVerifier,
      expectedState: state,
      expectedNonce: nonce,
    },
  );
  const claims = tokens.claims();
  if (!claims) {
    throw new Error('The provider sent no ID token');
  }
  if (claims.name) {
    return claims;
  }
  // Some providers give the name only here, and a missing name is no reason to refuse anyone.
  const profile = await openid
    .fetchUserInfo(configuration, tokens.access_token, claims.sub)
    .catch(() => ({}));
  return { ...profile, ...claims };
}

export function signInFailed(): Problem {
  return new Problem(
    'sign_in_failed',
    "The identity provider didn't confirm your sign-in.",
  );
}

export function createOidcClient(
  { settings, log }: Context,
  provider: IdentityProvider,
): OidcClient {
  const redirect = redirectUri(settings);
  let discovered: Promise<Configuration> | undefined;

  function configuration(): Promise<Configuration> {
    discovered ??= discover(provider).catch(err => {
      discovered = undefined;
      log.error(
        { err },
        'Discovery failed; check OIDC_ISSUER, and its final slash',
      );
      throw new Problem(
        'provider_unavailable',
        "Your server can't reach its identity provider. If this lasts, its owner should check OIDC_ISSUER.",
        502,
      );
    });
    return discovered;
  }

  return {
    async authorisationUrl(checks, codeChallenge) {
      const { buildAuthorizationUrl } = await import('openid-client');
      return buildAuthorizationUrl(await configuration(), {
        ...checks,
        redirect_uri: redirect,
        scope: SCOPE,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      }).href;
    },
    async redeem(callback) {
      return claimsFor(await configuration(), redirect, callback).catch(err => {
        // `error` is one of OAuth's fixed words, such as invalid_client.
        log.warn({ err, refusal: err.error }, 'A sign-in was not confirmed');
        throw signInFailed();
      });
    },
  };
}
