import {
  signInPageSchema,
  tokensSchema,
  type DevicePlatform,
  type SignInStart,
  type TokenRequest,
  type Tokens,
} from '@binnacle/protocol';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import type { Credentials } from '../api/http';
import { ExplainedError } from '../api/httpErrors';
import { sendRequest } from '../api/httpRequest';
import type { Vault } from './sessionVault';

export const SIGN_IN_CANCELLED = 'Sign-in was cancelled.';

/** Someone who pressed Retry may still finish in the page that opened earlier. */
const ATTEMPTS_KEPT = 5;

/** Returns the provider's page. The verifier is stored, because the app may not outlive the browser. */
export async function beginSignIn(
  vault: Vault,
  url: Credentials['url'],
  platform: DevicePlatform,
): Promise<string> {
  const codeVerifier = bytesToHex(randomBytes(32));
  const body: SignInStart = {
    platform,
    codeChallenge: z.util.uint8ArrayToBase64url(
      sha256(utf8ToBytes(codeVerifier)),
    ),
  };
  const page = await sendRequest(
    url('/auth/start'),
    { method: 'POST', body },
    signInPageSchema,
  );
  await vault.exclusively(async () => {
    const earlier = (await vault.attempts.read()) ?? [];
    const attempts = [{ state: page.state, codeVerifier }, ...earlier];
    await vault.attempts.write(attempts.slice(0, ATTEMPTS_KEPT));
  });
  return page.url;
}

export async function finishSignIn(
  vault: Vault,
  url: Credentials['url'],
  callbackUrl: string,
): Promise<Tokens> {
  const callback = new URL(callbackUrl).searchParams;
  const attempts = await vault.attempts.read();
  const attempt = attempts?.find(
    ({ state }) => state === callback.get('state'),
  );
  if (!attempt) {
    throw new ExplainedError(
      "That sign-in wasn't started here, or has been used already.",
    );
  }
  const code = callback.get('code');
  if (!code) {
    throw new ExplainedError(
      callback.get('error') === 'access_denied'
        ? 'Sign-in was cancelled or refused.'
        : "The identity provider couldn't sign you in.",
    );
  }
  const earlier = await vault.session.read();
  const body: TokenRequest = {
    ...attempt,
    code,
    iss: callback.get('iss') ?? undefined,
    deviceId: earlier?.endReason === 'expired' ? earlier.deviceId : undefined,
  };
  const tokens = await sendRequest(
    url('/auth/token'),
    { method: 'POST', body },
    tokensSchema,
  );
  await vault.attempts.clear();
  return tokens;
}
