import { createHash, randomBytes } from 'node:crypto';

export async function postJson(serverUrl: string, path: string, body: unknown) {
  const response = await fetch(serverUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}

interface FlowOptions {
  platform?: string;
  /** Where a request really goes, as a proxy or load balancer would decide. */
  route?: (url: URL) => string;
}

export type SignInFlow = Awaited<ReturnType<typeof beginFlow>>;

/** Plays the app and its browser over plain HTTP, stopping at each page and at the app's callback. */
export async function beginFlow(
  serverUrl: string,
  { platform = 'web', route = String }: FlowOptions = {},
) {
  const cookies = new Map<string, string>();
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256')
    .update(codeVerifier)
    .digest('base64url');
  const start = await postJson(serverUrl, '/auth/start', {
    platform,
    codeChallenge,
  });
  let address = new URL(start.body.url);

  async function visit(target: string, form?: Record<string, string>) {
    address = new URL(target, address);
    if (address.protocol === 'app.binnacle:' || address.pathname === '/app/') {
      return { status: 200, text: 'The app', headers: new Headers() };
    }
    const response = await fetch(route(address), {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: {
        cookie: [...cookies.values()]
          .map(cookie => cookie.split(';')[0])
          .join('; '),
      },
      redirect: 'manual',
    });
    const { status, headers } = response;
    for (const cookie of headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0]!, cookie);
    }
    const text = await response.text();
    const next = headers.get('location');
    if (next) {
      return visit(next);
    }
    return { status, text, headers };
  }

  await visit(start.body.url);
  const path = address.pathname;
  return {
    authorisationUrl: new URL(start.body.url),
    path,
    cookies,
    address: () => address,
    askForCode: (email: string) => visit(path, { email }),
    enterCode: (code: string) => visit(`${path}/code`, { code }),
    cancel: () => visit(`${path}/cancel`, {}),
    exchange: (changes: object = {}) =>
      postJson(serverUrl, '/auth/token', {
        ...Object.fromEntries(address.searchParams),
        codeVerifier,
        ...changes,
      }),
  };
}
