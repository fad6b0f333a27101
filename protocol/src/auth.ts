import * as z from 'zod';
import { idSchema } from './common';

/** The code of a 401. A revoked or deleted device wipes its cache; an expired one keeps it. */
export const signOutReasonSchema = z.enum(['expired', 'revoked', 'deleted']);
export type SignOutReason = z.infer<typeof signOutReasonSchema>;

export const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  expired: 'Your sign-in has expired. Sign in again to carry on.',
  revoked: 'This device was signed out.',
  deleted:
    'You asked for your data to be deleted, so every device was signed out.',
};

export const devicePlatformSchema = z.enum([
  'android',
  'ios',
  'desktop',
  'web',
]);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** Registered in AndroidManifest.xml and Info.plist. */
export const PHONE_CALLBACK_URL = 'app.binnacle://sign-in';

export const signInStartSchema = z.object({
  platform: devicePlatformSchema,
  /** The SHA-256 of the PKCE verifier, in base64url. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
});
export type SignInStart = z.infer<typeof signInStartSchema>;

export const signInPageSchema = z.object({
  url: z.url({ protocol: /^https?$/ }),
  state: z.string(),
});

export const tokenRequestSchema = z.object({
  code: z.string().min(1).max(4096),
  state: z.string().max(1024),
  iss: z.string().max(1024).optional(),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  /** A device whose sign-in expired stays the same device. */
  deviceId: idSchema.optional(),
});
export type TokenRequest = z.infer<typeof tokenRequestSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(256),
  /** An installed web app shares the browser's session, so its platform can change after sign-in. */
  platform: devicePlatformSchema.optional(),
});
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Seconds for which the access token is good. */
  expiresIn: z.number(),
  userId: idSchema,
  deviceId: idSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;
