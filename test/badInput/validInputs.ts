import { randomUUID } from 'node:crypto';
import type { AppFrame } from '@binnacle/protocol';
import { sha256 } from '../../server/src/auth/signing';
import { FOLDER } from '../api/workspaceDevice';
import { beginFlow } from '../signInFlow';
import {
  createDevicePrompt,
  createDeviceRequest,
  createPermissionPrompt,
  type ResourceOwner,
} from './resources';

/** Replaced by a new UUID in each request, which would otherwise be an idempotent replay. */
export const NEW_ID = '<new id>';

export interface RequestInput {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  form?: Record<string, string>;
  upload?: Record<string, string>;
  cookie?: string;
}

type InputFactory<Input> = (owner: ResourceOwner) => Input | Promise<Input>;

const INSTANT = '2026-01-01T00:00:00Z';
const SEARCH_QUERY = { q: 'lanterns', cursor: '0' };
const TASK = {
  prompt: 'Weather in Oslo',
  recurrence: 'once',
  timeOfDay: '08:00',
  timezone: 'Pacific/Kiritimati',
  weekday: 1,
  dayOfMonth: 1,
  date: '2999-01-01',
  conversationId: null,
  locale: 'en-GB',
  active: true,
};

function createRefreshInput({ user }: ResourceOwner) {
  return {
    body: { refreshToken: user.tokens().refreshToken, platform: 'web' },
  };
}

async function startSignIn({ server }: ResourceOwner) {
  const flow = await beginFlow(server.url);
  const email = `${randomUUID()}@example.org`;
  await flow.askForCode(email);
  return { flow, email };
}

async function createSignInPageInput(owner: ResourceOwner) {
  const { flow, email } = await startSignIn(owner);
  const cookies = [...flow.cookies.values()].map(value => value.split(';')[0]);
  return {
    params: { id: flow.path.split('/').at(-1)! },
    form: { email, code: '12345678' },
    cookie: cookies.join('; '),
  };
}

/** A route needs an entry if it reads more than the parameters of RESOURCE_FACTORIES. */
export const VALID_REQUESTS: Record<string, InputFactory<RequestInput>> = {
  'POST /attachments': () => ({
    upload: { fileName: 'a.txt', mimeType: 'text/plain', content: 'Notes' },
  }),
  'GET /attachments/:id': () => ({ query: { includeText: 'true' } }),
  'POST /attachments/:id/excerpt': () => ({ body: { page: 1, quote: 'lan' } }),
  'GET /audit': () => ({
    query: {
      agent: 'weather',
      tool: 'weather.lookup',
      outcome: 'allowed',
      from: INSTANT,
      to: INSTANT,
      order: 'desc',
      cursor: '5',
      limit: '5',
    },
  }),
  'GET /auth/callback': () => ({ query: { state: 'state', code: 'code' } }),
  'POST /auth/refresh': createRefreshInput,
  'POST /auth/sign-out': createRefreshInput,
  'POST /auth/start': () => ({
    body: { platform: 'web', codeChallenge: 'c'.repeat(43) },
  }),
  'POST /auth/token': async ({ server, user }) => {
    const codeVerifier = 'v'.repeat(43);
    const { state } = await user.post('/auth/start', {
      platform: 'web',
      codeChallenge: sha256(codeVerifier),
    });
    const iss = `${server.url}/oidc`;
    return {
      body: { code: 'code', state, iss, codeVerifier, deviceId: NEW_ID },
    };
  },
  'GET /conversations': () => ({ query: SEARCH_QUERY }),
  'POST /conversations': () => ({
    body: { id: NEW_ID, scope: 'general', title: 'Title' },
  }),
  'PATCH /conversations/:id': () => ({
    body: { title: 'Title', pinned: true, unread: true },
  }),
  'GET /conversations/:id/messages': () => ({
    query: { cursor: '5', limit: '5' },
  }),
  'POST /conversations/:id/messages': async ({ user }) => {
    await user.allow('weather.lookup');
    return {
      body: {
        id: NEW_ID,
        text: 'What is the weather in Oslo?',
        attachmentIds: [],
        timezone: 'Europe/Oslo',
        locale: 'en-GB',
      },
    };
  },
  'POST /dev/sign-in': ({ user }) => ({
    body: { email: user.email, platform: 'web' },
  }),
  'GET /journal': () => ({ query: SEARCH_QUERY }),
  'PUT /journal/:id': () => ({
    body: {
      date: '2026-01-01',
      title: 'Title',
      body: 'Body',
      mood: 3,
      tags: ['tag'],
      updatedAt: INSTANT,
      revision: NEW_ID,
      baseRevisions: [NEW_ID],
    },
  }),
  'DELETE /journal/:id': () => ({
    query: { baseRevisions: randomUUID(), versionCount: '0' },
  }),
  'PATCH /me': () => ({ body: { memoryEnabled: true } }),
  'POST /me/deletion': () => ({ body: { confirm: 'DELETE' } }),
  'POST /memories': () => ({ body: { text: 'I cycle.' } }),
  'PATCH /memories/:id': () => ({ body: { text: 'I cycle.' } }),
  'GET /oidc/auth': async ({ server }) => {
    const { searchParams } = (await beginFlow(server.url)).authorisationUrl;
    return { query: Object.fromEntries(searchParams) };
  },
  'GET /oidc/auth/:id': createSignInPageInput,
  'POST /oidc/token': () => ({
    form: {
      grant_type: 'authorization_code',
      client_id: 'binnacle',
      client_secret: 'secret',
      code: 'code',
    },
  }),
  'GET /oidc/sign-in/:id': createSignInPageInput,
  'POST /oidc/sign-in/:id': createSignInPageInput,
  'GET /oidc/sign-in/:id/code': createSignInPageInput,
  'POST /oidc/sign-in/:id/code': createSignInPageInput,
  'POST /oidc/sign-in/:id/cancel': createSignInPageInput,
  'PUT /permissions/:tool': () => ({
    params: { tool: 'weather.lookup' },
    body: { decision: 'allowed' },
  }),
  'GET /services/:service/status': () => ({ params: { service: 'search' } }),
  'GET /sync': () => ({ query: { since: '1', epoch: 'epoch' } }),
  'POST /tasks': () => ({ body: { ...TASK, id: NEW_ID } }),
  'PATCH /tasks/:id': () => ({ body: { ...TASK, basePrompt: TASK.prompt } }),
  'PUT /workspace': () => ({ body: { ...FOLDER, supported: true } }),
  'PUT /workspace/requests/:id/data': () => ({
    body: {
      type: 'listing',
      entries: [{ name: 'a.txt', type: 'file', sizeBytes: 1 }],
      totalCount: 1,
    },
  }),
};

export const VALID_FRAMES: Record<AppFrame['type'], InputFactory<object>> = {
  hello: ({ user }) => ({ token: user.tokens().accessToken }),
  ping: () => ({}),
  answer_permission: async owner => ({
    ...(await createPermissionPrompt(owner)),
    answer: 'once',
  }),
  answer_confirmation: async owner => ({
    ...(await createDevicePrompt(owner)).ids,
    confirmed: false,
  }),
  device_result: async owner => ({
    ...(await createDeviceRequest(owner)),
    outcome: 'error',
    reason: 'The disk is full.',
  }),
  stop: async owner => ({ runId: (await createPermissionPrompt(owner)).runId }),
};
