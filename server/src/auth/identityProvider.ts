import type { CustomFetch } from 'openid-client';
import type { Settings } from '../settings';

/** The built-in provider, or the owner's own. */
export interface IdentityProvider {
  issuer: string;
  clientId: string;
  clientSecret?: string;
  builtIn: boolean;
  fetch?: CustomFetch;
}

export const CALLBACK_PATH = '/auth/callback';
export const SCOPE = 'openid profile email';

/** The one redirect address that a provider must know. The server passes it on to the app. */
export function redirectUri(settings: Settings): string {
  return settings.PUBLIC_URL + CALLBACK_PATH;
}

export function ownersProvider(
  settings: Settings,
): IdentityProvider | undefined {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = settings;
  return issuer && clientId
    ? {
        issuer,
        clientId,
        clientSecret: settings.OIDC_CLIENT_SECRET,
        builtIn: false,
      }
    : undefined;
}
