import { createHash, createHmac } from 'node:crypto';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import type { SignInStart } from '@binnacle/protocol';
import type { Context } from '../context';
import { addSeconds, LIFETIME } from './limits';

interface Claims {
  accessToken: { sid: string };
  signIn: SignInStart;
}

/** For values too random to guess, whose hash needs no key. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** Derived from SECRET_KEY, so every process agrees and no two purposes share a secret. */
export function deriveSecret(
  { settings }: Context,
  purpose: string,
  ...inputs: string[]
): string {
  return createHmac('sha256', settings.SECRET_KEY)
    .update(JSON.stringify([purpose, ...inputs]))
    .digest('base64url');
}

export function signClaims<Kind extends keyof Claims>(
  context: Context,
  kind: Kind,
  claims: Claims[Kind],
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addSeconds(context.clock.now(), LIFETIME[kind]))
    .sign(Buffer.from(deriveSecret(context, kind)));
}

/** Undefined for a token that is forged, expired or of another kind. */
export function readClaims<Kind extends keyof Claims>(
  context: Context,
  kind: Kind,
  token: string,
): Promise<Claims[Kind] | undefined> {
  return jwtVerify<Claims[Kind]>(
    token,
    Buffer.from(deriveSecret(context, kind)),
    {
      algorithms: ['HS256'],
      currentDate: context.clock.now(),
    },
  ).then(
    ({ payload }) => payload,
    () => undefined,
  );
}
