import type { SignOutReason } from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHttpClient, type HttpClient } from '../api/http';
import { messageOf } from '../api/httpErrors';
import type { Platform } from '../platform/platform';
import type { BrowserReturn } from '../platform/signInBrowser';
import { findServer } from './sessionServer';
import { beginSignIn, finishSignIn, SIGN_IN_CANCELLED } from './sessionSignIn';
import { createTokenManager } from './sessionTokens';
import { createVault, type EndReason, type SavedSession } from './sessionVault';

export interface SessionState {
  status: 'starting' | 'signed_out' | 'signing_in' | 'signed_in';
  serverUrl?: string;
  /** Who is signed in. It is known offline too. */
  account?: { userId: string; deviceId: string };
  /** How the last session ended. Only after `expired` may its user's cache stay. */
  ended?: { reason: EndReason; userId: string };
  signInError?: string;
  start(): Promise<void>;
  /** Fails with a message for the address field. */
  setServer(address: string): Promise<void>;
  signIn(): Promise<void>;
  cancelSignIn(): void;
  signOut(): Promise<void>;
  /** The server has said that this session is over. */
  end(reason: SignOutReason): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

function stateOf(saved: SavedSession | undefined): Partial<SessionState> {
  const account = saved?.refreshToken
    ? { userId: saved.userId, deviceId: saved.deviceId }
    : undefined;
  return {
    status: account ? 'signed_in' : 'signed_out',
    account,
    ended: saved?.endReason && {
      reason: saved.endReason,
      userId: saved.userId,
    },
    signInError: undefined,
  };
}

export function createSession({
  kind,
  defaultServerUrl,
  secrets,
  signInBrowser,
}: Pick<Platform, 'kind' | 'defaultServerUrl' | 'secrets' | 'signInBrowser'>): {
  session: SessionStore;
  http: HttpClient;
} {
  const vault = createVault(secrets);
  const url = (path: string): string =>
    `${session.getState().serverUrl}${path}`;
  const tokens = createTokenManager(vault, url, kind, saved =>
    session.setState(stateOf(saved)),
  );

  function fail(signInError: string): void {
    if (!session.getState().account) {
      session.setState({ status: 'signed_out', signInError });
    }
  }

  async function signInStep(step: () => Promise<void>): Promise<void> {
    if (!session.getState().account) {
      session.setState({ status: 'signing_in', signInError: undefined });
      await step().catch(error => fail(messageOf(error)));
    }
  }

  async function handleReturn({ callbackUrl }: BrowserReturn): Promise<void> {
    if (callbackUrl) {
      await signInStep(async () =>
        tokens.begin(await finishSignIn(vault, url, callbackUrl)),
      );
    } else {
      fail(SIGN_IN_CANCELLED);
    }
  }

  async function start(): Promise<void> {
    signInBrowser.onReturn(handleReturn);
    secrets.onChange?.(tokens.restore);
    const [launchReturn, serverUrl = defaultServerUrl] = await Promise.all([
      signInBrowser.launchReturn(),
      vault.server.read(),
    ]);
    session.setState({ serverUrl });
    await tokens.restore();
    if (launchReturn) {
      await handleReturn(launchReturn);
    } else if (session.getState().status === 'starting') {
      session.setState({ status: 'signed_out' });
    }
  }

  const session: SessionStore = createStore<SessionState>(set => ({
    status: 'starting',
    serverUrl: defaultServerUrl,
    start: () =>
      start().catch(() => fail("Your saved sign-in couldn't be read.")),
    async setServer(address) {
      const serverUrl = await findServer(address);
      // A code from the last server's provider must never reach this one.
      await vault.attempts.clear();
      await vault.server.write(serverUrl);
      set({ serverUrl, signInError: undefined });
    },
    signIn: () =>
      signInStep(async () =>
        signInBrowser.open(await beginSignIn(vault, url, kind)),
      ),
    cancelSignIn: () => fail(SIGN_IN_CANCELLED),
    signOut: () => tokens.end('chosen'),
    end: tokens.end,
  }));

  return {
    session,
    http: createHttpClient({ url, accessToken: tokens.accessToken }),
  };
}
