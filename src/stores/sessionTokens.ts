import {
  SIGN_OUT_MESSAGES,
  signOutReasonSchema,
  tokensSchema,
  type DevicePlatform,
  type Tokens,
} from '@binnacle/protocol';
import * as z from 'zod';
import type { Credentials } from '../api/http';
import { isUnauthorised, RefusalError } from '../api/httpErrors';
import { sendRequest } from '../api/httpRequest';
import type { Access, EndReason, SavedSession, Vault } from './sessionVault';

/** Stores the tokens. Every write takes the vault's lock, so two tabs never redeem the same refresh token. */
interface TokenManager {
  accessToken: Credentials['accessToken'];
  /** Takes up the stored session, which another tab may have changed. */
  restore(): Promise<void>;
  begin(tokens: Tokens): Promise<void>;
  end(reason: EndReason): Promise<void>;
}

const RENEW_EARLY_MS = 60_000;

function notSignedIn(): RefusalError {
  return new RefusalError(401, 'expired', SIGN_OUT_MESSAGES.expired);
}

export function createTokenManager(
  vault: Vault,
  url: Credentials['url'],
  platform: DevicePlatform,
  onChange: (session: SavedSession | undefined) => void,
): TokenManager {
  let session: SavedSession | undefined;
  let access: Access | undefined;
  let renewal: Promise<string> | undefined;
  /** This session's access tokens. A request from an earlier one is never retried as this one. */
  const issuedTokens = new Set<string>();

  function adopt(next: SavedSession | undefined): void {
    const changed =
      next?.deviceId !== session?.deviceId ||
      next?.endReason !== session?.endReason;
    session = next;
    if (!next?.refreshToken || next.deviceId !== access?.deviceId) {
      access = undefined;
    }
    if (changed) {
      issuedTokens.clear();
      renewal = undefined;
      onChange(next);
    }
  }

  async function save(tokens: Tokens): Promise<void> {
    const { userId, deviceId, refreshToken } = tokens;
    const renewAt = Date.now() + tokens.expiresIn * 1000 - RENEW_EARLY_MS;
    const fresh = { token: tokens.accessToken, deviceId, renewAt };
    await vault.session.write({ userId, deviceId, refreshToken });
    await vault.access.write(fresh);
    access = fresh;
    adopt({ userId, deviceId, refreshToken });
  }

  async function forget(
    { userId, deviceId }: SavedSession,
    endReason: EndReason,
  ): Promise<void> {
    await vault.session.write({ userId, deviceId, endReason });
    await vault.access.clear();
    adopt({ userId, deviceId, endReason });
  }

  /** Runs `work` under the lock, unless the session ended or changed while waiting for it. */
  function withSession<Result>(
    work: (live: SavedSession) => Promise<Result>,
  ): Promise<Result | undefined> {
    const deviceId = session?.deviceId;
    return vault.exclusively(async () => {
      adopt(await vault.session.read());
      return session?.refreshToken && session.deviceId === deviceId
        ? work(session)
        : undefined;
    });
  }

  function postRefreshToken<Reply>(
    path: string,
    { refreshToken }: SavedSession,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    return sendRequest(
      url(path),
      { method: 'POST', body: { refreshToken, platform } },
      schema,
    );
  }

  async function refresh(live: SavedSession): Promise<string> {
    try {
      const tokens = await postRefreshToken(
        '/auth/refresh',
        live,
        tokensSchema,
      );
      await save(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (isUnauthorised(error)) {
        await forget(
          live,
          signOutReasonSchema.catch('expired').parse(error.code),
        );
      }
      throw error;
    }
  }

  function renew(): Promise<string> {
    renewal ??= withSession(refresh)
      .then(token => token ?? Promise.reject(notSignedIn()))
      .finally(() => {
        renewal = undefined;
      });
    return renewal;
  }

  return {
    async accessToken(refused) {
      if (!session?.refreshToken || (refused && !issuedTokens.has(refused))) {
        throw notSignedIn();
      }
      const token =
        access && access.token !== refused && Date.now() < access.renewAt
          ? access.token
          : await renew();
      issuedTokens.add(token);
      return token;
    },
    restore: () =>
      vault.exclusively(async () => {
        access = await vault.access.read();
        adopt(await vault.session.read());
      }),
    begin: tokens => vault.exclusively(() => save(tokens)),
    end: reason =>
      withSession(async live => {
        if (reason === 'chosen') {
          // Signing out works offline too: the server's side then expires unused.
          postRefreshToken('/auth/sign-out', live, z.unknown()).catch(() => {});
        }
        await forget(live, reason);
      }),
  };
}
