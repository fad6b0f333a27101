import * as z from 'zod';
import {
  accountOf,
  createDevice,
  refusal,
  scriptServer,
  SERVER,
  tokens,
} from '../../test/app/signInDevice';
import { ConnectionError, RefusalError } from './httpErrors';

const echo = z.object({ token: z.string() });

function silence() {
  jest.advanceTimersByTime(20_000);
  return new Promise<Response>(() => {});
}

async function signedIn() {
  const server = scriptServer();
  server.routes['/open'] = ({ token }) => Response.json({ token });
  server.routes['/strict'] = ({ token }) =>
    token === 'access-0' ? refusal(401, 'expired') : Response.json({ token });
  const device = createDevice();
  const app = await device.launch();
  await app.state().signIn();
  await app.comeBack('code=c&state=state-1');
  return { ...server, ...app, device };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one refresh serves every request that met a 401, even one that hears late', async () => {
  const { http, routes, callsTo } = await signedIn();
  routes['/late'] = call => early.then(() => routes['/strict'](call));
  const early = Promise.all([1, 2, 3, 4].map(() => http.get('/strict', echo)));
  const late = http.get('/late', echo);
  expect([...(await early), await late]).toEqual(
    Array(5).fill({ token: 'access-1' }),
  );
  expect(callsTo('/auth/refresh')).toHaveLength(1);
});

test('a request is tried again only once', async () => {
  const { http, routes, callsTo } = await signedIn();
  routes['/open'] = () => refusal(401, 'expired');
  await expect(http.get('/open', echo)).rejects.toBeInstanceOf(RefusalError);
  expect(callsTo('/open')).toHaveLength(2);
});

test('a token about to expire is replaced before the socket or an upload gets it', async () => {
  const { http } = await signedIn();
  expect(await http.accessToken()).toBe('access-0');
  jest.advanceTimersByTime(14.5 * 60_000);
  expect(await http.accessToken()).toBe('access-1');
  expect(await http.accessToken('access-1')).toBe('access-2');
});

test.each(['expired', 'revoked', 'deleted'])(
  'a refresh refused as %s returns to Sign-in',
  async reason => {
    const { http, routes, state, device } = await signedIn();
    routes['/auth/refresh'] = () => refusal(401, reason);
    await expect(http.get('/strict', echo)).rejects.toMatchObject({
      code: reason,
    });
    expect(state()).toMatchObject({
      status: 'signed_out',
      account: undefined,
      ended: { reason, userId: accountOf(1).userId },
    });
    expect([...device.stored.values()].join()).not.toMatch(/access-|refresh-/);
  },
);

test.each([
  ['a timeout', silence],
  ['no network', () => Promise.reject(new TypeError('Network request failed'))],
  ['a server fault', () => refusal(500, 'internal')],
  ['a rate limit', () => refusal(429, 'too_many')],
  ["a proxy's own 401", () => new Response('<h1>Log in</h1>', { status: 401 })],
  ['a captive portal', () => new Response('<h1>Welcome</h1>')],
])('%s during a refresh leaves the user signed in', async (_name, failure) => {
  const { http, routes, state, callsTo } = await signedIn();
  routes['/auth/refresh'] = failure;
  await expect(http.get('/strict', echo)).rejects.toThrow();
  expect(state().status).toBe('signed_in');

  routes['/auth/refresh'] = () => tokens(7);
  expect(await http.get('/strict', echo)).toEqual({ token: 'access-7' });
  expect(callsTo('/auth/refresh')[1].body).toMatchObject({
    refreshToken: 'refresh-0',
  });
});

test("a second tab refreshes with the first tab's newest token", async () => {
  const { http, device, callsTo } = await signedIn();
  const tab = await device.launch();
  await Promise.all([http.get('/strict', echo), tab.http.get('/strict', echo)]);
  expect(callsTo('/auth/refresh').map(call => call.body.refreshToken)).toEqual([
    'refresh-0',
    'refresh-1',
  ]);
});

test("one user's request is never sent again as the next user's", async () => {
  const { http, routes, state, comeBack, callsTo } = await signedIn();
  let answer = (_response: Response) => {};
  routes['/journal'] = () => new Promise(resolve => (answer = resolve));
  const saving = http.put('/journal', { body: 'Private' }, echo);
  await state().signOut();
  routes['/auth/token'] = () => tokens(9, accountOf(2));
  await state().signIn();
  await comeBack('code=c&state=state-2');

  answer(refusal(401, 'revoked'));
  await expect(saving).rejects.toBeInstanceOf(RefusalError);
  expect(callsTo('/journal')).toHaveLength(1);
  expect(state().account).toEqual(accountOf(2));
});

test('tells a refusal from no connection and from a reply of the wrong shape', async () => {
  const { http, routes } = await signedIn();
  routes['/open'] = () => refusal(404, 'not_found');
  await expect(http.get('/open', echo)).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
    message: 'Refused: not_found',
  });
  routes['/open'] = () => new Response('Bad gateway', { status: 502 });
  await expect(http.get('/open', echo)).rejects.toBeInstanceOf(ConnectionError);
  routes['/open'] = () => Response.json({ token: 5 });
  await expect(http.get('/open', echo)).rejects.toThrow('may need an update');
});

test('a query stays text, and a reply may be empty', async () => {
  const { http, routes, callsTo } = await signedIn();
  routes['/open'] = () => new Response(null, { status: 204 });
  await http.delete('/open', {
    query: { q: 'a&b=c #1', cursor: undefined, since: 0 },
  });
  expect(callsTo('/open')[0].url).toBe(
    `${SERVER}/open?q=a%26b%3Dc%20%231&since=0`,
  );
});
