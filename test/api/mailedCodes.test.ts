import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { beginFlow, type SignInFlow } from '../signInFlow';
import { startTestServer } from '../testServer';
import { startSharedServer } from './sharedServer';

const MINUTE = 60_000;
const sent = new Map<string, string>();

const server = await startSharedServer({
  env: { ALLOWED_EMAILS: '@example.org, Guest@example.net' },
  // It never finishes, so a reply that waited for the mail would never come.
  codeDelivery: {
    send: (email, code) => new Promise(() => sent.set(email, code)),
  },
});

async function atCodePage(email = `${randomUUID()}@example.org`) {
  const flow = await beginFlow(server.url);
  const page = await flow.askForCode(email);
  return { flow, page, email, code: sent.get(email)! };
}

async function enter(flow: SignInFlow, code: string, times = 1) {
  const pages = await Promise.all(
    Array.from({ length: times }, () => flow.enterCode(code)),
  );
  return pages.map(page => page.text).join();
}

test('a code works once, in its own sign-in, and is neither stored nor logged', async () => {
  const { flow, email, code } = await atCodePage();
  expect(code).toMatch(/^\d{8}$/);
  const rows = JSON.stringify(
    await server.database.query(
      'select * from sign_in_codes, provider_records',
    ),
  );
  expect(rows).toContain(email);
  expect(rows + server.logs.join()).not.toContain(code);

  const other = await atCodePage(email);
  expect(await enter(other.flow, code)).toContain('Check all 8 digits');
  expect(await enter(flow, ` ${code.slice(0, 4)} ${code.slice(4)}\n`)).toBe(
    'The app',
  );
  expect(await enter(flow, code)).toContain('This sign-in has ended');
});

test('a code is good for 10 minutes', async () => {
  const [prompt, late] = [await atCodePage(), await atCodePage()];
  server.clock.advance(9 * MINUTE);
  expect(await enter(prompt.flow, prompt.code)).toBe('The app');
  server.clock.advance(MINUTE);
  expect(await enter(late.flow, late.code)).toContain('That code has expired');
});

test('a code is good for 5 tries, however fast they come', async () => {
  const careful = await atCodePage();
  await enter(careful.flow, '0', 4);
  expect(await enter(careful.flow, careful.code)).toBe('The app');

  const { flow, code } = await atCodePage();
  await enter(flow, '0', 5);
  expect(await enter(flow, code)).toContain('too many tries');
});

test('a new code replaces the last', async () => {
  const { flow, email, code } = await atCodePage();
  await flow.askForCode(email);
  expect(await enter(flow, code)).toContain('Check all 8 digits');
  expect(await enter(flow, sent.get(email)!)).toBe('The app');
});

test('an address gets 5 codes in 10 minutes', async () => {
  const flow = await beginFlow(server.url);
  const pages = await Promise.all(
    Array.from({ length: 7 }, () => flow.askForCode('busy@example.org')),
  );
  expect(pages.filter(page => page.status === 429)).toHaveLength(2);
  expect((await atCodePage('BUSY@example.org')).page.text).toContain(
    'Too many codes',
  );
  server.clock.advance(10 * MINUTE);
  expect((await flow.askForCode('busy@example.org')).status).toBe(200);
});

test('a network address is limited too, whichever addresses it types', async () => {
  const other = await startTestServer({ database: server.database });
  onTestFinished(other.close);
  const flow = await beginFlow(other.url);
  const pages = await Promise.all(
    Array.from({ length: 121 }, (_, n) => flow.askForCode(`${n}@example.com`)),
  );
  expect(pages.filter(page => page.status !== 200)).toMatchObject([
    { status: 429, text: expect.stringContaining('<p>Too many requests') },
  ]);
});

test.for([
  [' GUEST@Example.net ', true],
  ["o'neil+tag@example.org", true],
  ['other@example.net', false],
  ['a@sub.example.org', false],
  ['a@notexample.org', false],
  ['a@example.net,b@example.org', false],
] as const)('whether "%s" is sent a code: %s', async ([typed, allowed]) => {
  await atCodePage(typed);
  expect(sent.has(typed.trim().toLowerCase())).toBe(allowed);
});

test("no reply tells an allowed address from one that isn't", async () => {
  async function replies(email: string) {
    const { flow, page } = await atCodePage(email);
    const pages = [page];
    for (let step = 0; step < 12; step += 1) {
      pages.push(
        await (step < 6 ? flow.enterCode('0') : flow.askForCode(email)),
      );
    }
    return pages.map(({ status, headers, text }) => [
      status,
      [...headers.keys()],
      text.replaceAll(email, '').replaceAll(flow.path, ''),
    ]);
  }
  expect(await replies('same@example.com')).toEqual(
    await replies('same@example.org'),
  );
});

test('pages keep typed text as text, and may run no script', async () => {
  const { page } = await atCodePage('"><script>alert(1)</script>');
  expect(page.status).toBe(400);
  expect(page.text).toContain('value="&quot;&gt;&lt;script&gt;');
  expect(page.headers.get('content-security-policy')).toMatch(
    /^default-src 'none';(?!.*(script|unsafe|http))/,
  );
});

test('only the browser that began a sign-in can continue it', async () => {
  const { flow, code } = await atCodePage();
  flow.cookies.clear();
  expect(await enter(flow, code)).toContain('This sign-in has ended');
});
