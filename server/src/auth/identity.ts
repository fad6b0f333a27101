import * as z from 'zod';
import type { Context } from '../context';

export interface Identity {
  oidcIssuer: string;
  oidcSubject: string;
  displayName: string;
  email: string | null;
}

/** What a browser's email field accepts, in one spelling. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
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
