import type { UserInfoResponse } from 'openid-client';
import * as z from 'zod';
import type { Context } from '../context';
import { storable } from '../db/storable';

export interface Identity {
  oidcIssuer: string;
  oidcSubject: string;
  displayName: string;
  email: string | null;
}

const MAX_LENGTH = 254;

/** What a browser's email field accepts, in one spelling. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export function emailIdentity(email: string): Identity {
  return {
    // Not the provider's address, so that accounts survive a change of PUBLIC_URL.
    oidcIssuer: 'built-in',
    oidcSubject: email,
    displayName: email.slice(0, email.indexOf('@')),
    email,
  };
}

function claimText(claim: unknown): string {
  return typeof claim === 'string'
    ? storable(claim.slice(0, MAX_LENGTH)).trim()
    : '';
}

export function claimedIdentity(
  issuer: string,
  claims: UserInfoResponse,
): Identity {
  const names = [claims.name, claims.preferred_username, claims.email];
  return {
    oidcIssuer: new URL(issuer).href,
    oidcSubject: claims.sub,
    displayName: names.map(claimText).find(Boolean) ?? 'You',
    email: claimText(claims.email) || null,
  };
}

/** Whether this address may sign in with a mailed code. */
export function isAdmitted(
  { settings, admitsEmail }: Context,
  email: string,
): boolean {
  const names = [email, email.slice(email.indexOf('@'))];
  return (
    admitsEmail?.(email) ??
    settings.ALLOWED_EMAILS.some(entry => names.includes(entry.toLowerCase()))
  );
}
