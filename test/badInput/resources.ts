import { randomUUID } from 'node:crypto';
import { inUserTransaction } from '../../server/src/db/userTransaction';
import { proposeHandler } from '../../server/src/formatHandlers/handlers';
import { stopRuns } from '../../server/src/runs/endRun';
import { FOLDER, startDeviceAction } from '../api/workspaceDevice';
import { signIn, type ApiClient } from '../apiClient';
import { uploadProcessedFile } from '../attachmentClient';
import type { TestServer } from '../testServer';

export interface ResourceOwner {
  server: TestServer;
  user: ApiClient;
  /** Stored in every resource, so that a leak is recognisable. */
  marker: string;
}

type ResourceFactory = (
  owner: ResourceOwner,
) => Promise<Record<string, string>>;

const pickId = ({ id }: { id: string }) => ({ id });

export async function createPermissionPrompt({ user, marker }: ResourceOwner) {
  const run = await user.ask(`Research ${marker}`);
  const { prompt } = await user.runWhen(run, current => current.prompt);
  return { runId: run.id, promptId: prompt!.id };
}

export async function createDevicePrompt({ user, marker }: ResourceOwner) {
  await user.put('/workspace', FOLDER);
  await user.allow('device.files');
  return startDeviceAction(
    user,
    `List the files in "${marker}" in my workspace`,
  );
}

export async function createDeviceRequest(owner: ResourceOwner) {
  const { ids, confirmAction } = await createDevicePrompt(owner);
  await confirmAction();
  return ids;
}

export function stopActiveRuns({ server, user }: ResourceOwner) {
  return inUserTransaction(server.context, user.userId, stopRuns);
}

/** The second write conflicts with the first, which becomes an earlier version. */
async function createJournalEntry({ user, marker }: ResourceOwner) {
  const [id, revision] = [randomUUID(), randomUUID()];
  const entry = { date: '2025-01-01', updatedAt: '2025-01-01T10:00:00Z' };
  await user.put(`/journal/${id}`, { ...entry, body: marker, revision });
  await user.put(`/journal/${id}`, {
    ...entry,
    title: marker,
    updatedAt: '2025-01-01T11:00:00Z',
  });
  return { id, revision };
}

/** Each factory returns valid path parameters for the routes under its prefix. */
export const RESOURCE_FACTORIES: Record<string, ResourceFactory> = {
  '/attachments/:id': ({ user, marker }) =>
    uploadProcessedFile(user, `${marker}.txt`, marker).then(pickId),
  '/conversations/:id': ({ user, marker }) =>
    user.post('/conversations', { title: marker }).then(pickId),
  '/devices/:id': async ({ server, user }) => ({
    id: (await signIn(server, user.email)).deviceId,
  }),
  '/format-handlers/:id': async ({ server, user, marker }) => {
    const id = randomUUID();
    await inUserTransaction(server.context, user.userId, scope =>
      proposeHandler(scope, {
        id,
        mimeType: 'application/gpx+xml',
        formatName: '.gpx',
        code: marker,
      }),
    );
    return { id };
  },
  '/journal/:id': createJournalEntry,
  '/memories/:id': ({ user, marker }) =>
    user.post('/memories', { text: marker }).then(pickId),
  '/runs/:id': async owner => ({
    id: (await createPermissionPrompt(owner)).runId,
  }),
  '/tasks/:id': async ({ user, marker }) =>
    pickId(
      await user.post('/tasks', {
        prompt: marker,
        recurrence: 'once',
        date: '2999-01-01',
        timeOfDay: '08:00',
        timezone: 'UTC',
      }),
    ),
  '/users/:id': async ({ user }) => ({ id: user.userId }),
  '/workspace/requests/:id': async owner => {
    const { promptId } = await createDeviceRequest(owner);
    // The request stays pending, but no job waits for it.
    await stopActiveRuns(owner);
    return { id: promptId };
  },
};

export async function createOwner(server: TestServer, marker = 'lanterns') {
  const user = await signIn(server);
  await user.patch('/me', { memoryEnabled: true });
  return { server, user, marker };
}
