import type { SecretName, Secrets } from '../../src/platform/secrets';
import type { BrowserReturn } from '../../src/platform/signInBrowser';
import { createSession } from '../../src/stores/session';

export const SERVER = 'https://binnacle.example.org';

export function accountOf(digit: number) {
  return {
    userId: `00000000-0000-4000-8000-00000000000${digit}`,
    deviceId: `00000000-0000-4000-9000-00000000000${digit}`,
  };
}

export function tokens(serial: number, account = accountOf(1)) {
  return Response.json({
    accessToken: `access-${serial}`,
    refreshToken: `refresh-${serial}`,
    expiresIn: 900,
    ...account,
  });
}

export function refusal(status: number, code: string) {
  return Response.json(
    { error: { code, message: `Refused: ${code}` } },
    { status },
  );
}

interface Call {
  url: string;
  body: any;
  token?: string;
}
type Route = (call: Call) => Response | Promise<Response>;

/** Answers `fetch` from `routes`, which a test may change as it goes. */
export function scriptServer() {
  const calls: Call[] = [];
  const callsTo = (path: string) =>
    calls.filter(({ url }) => new URL(url).pathname === path);
  const routes: Record<string, Route> = {
    '/health': () => Response.json({ status: 'ok' }),
    '/auth/start': () =>
      Response.json({
        url: 'https://id.example.org/authorize',
        state: `state-${callsTo('/auth/start').length}`,
      }),
    '/auth/token': () => tokens(0),
    '/auth/refresh': () => tokens(callsTo('/auth/refresh').length),
    '/auth/sign-out': () => new Response(null, { status: 204 }),
  };
  globalThis.fetch = (url: any, { body, headers, signal }: any) =>
    new Promise((resolve, reject) => {
      const call = {
        url,
        body: body && JSON.parse(body),
        token: headers.authorization?.replace('Bearer ', ''),
      };
      calls.push(call);
      signal.addEventListener('abort', reject);
      resolve(routes[new URL(url).pathname]!(call));
    });
  return { routes, callsTo };
}

/** A device whose secrets outlast each launch. Launches that overlap are its tabs. */
export function createDevice(
  options: { defaultServerUrl?: string } = { defaultServerUrl: SERVER },
) {
  const stored = new Map<SecretName, string>();
  let lastTurn: Promise<unknown> = Promise.resolve();
  const secrets: Secrets = {
    get: async name => stored.get(name),
    async set(name, value) {
      stored.set(name, value);
    },
    async remove(name) {
      stored.delete(name);
    },
    exclusively: work => (lastTurn = lastTurn.then(work, work)),
  };

  function platformFor(launchReturn?: BrowserReturn) {
    const signInBrowser = {
      open: jest.fn(async (_url: string) => {}),
      launchReturn: async () => launchReturn,
      onReturn: jest.fn(),
    };
    return {
      platform: { kind: 'ios' as const, ...options, secrets, signInBrowser },
      comeBack: (query?: string): Promise<void> =>
        signInBrowser.onReturn.mock.calls[0][0]({
          callbackUrl: query && `app.binnacle://sign-in?${query}`,
        }),
    };
  }

  async function launch(launchReturn?: BrowserReturn) {
    const { platform, comeBack } = platformFor(launchReturn);
    const { session, http } = createSession(platform);
    await session.getState().start();
    return {
      state: session.getState,
      http,
      comeBack,
      open: platform.signInBrowser.open,
    };
  }

  return { stored, secrets, platformFor, launch };
}
