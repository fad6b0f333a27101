import { randomUUID } from 'node:crypto';
import { createHttpClient } from '../../src/api/http';
import { advanceAuditCheckpoint } from '../../src/stores/auditCheckpoint';
import { createCache } from '../../src/stores/cache';
import { createCollections } from '../../src/stores/collections';
import { createDrafts } from '../../src/stores/drafts';
import { createJournal } from '../../src/stores/journal';
import { createPermissions } from '../../src/stores/permissions';
import { createVault } from '../../src/stores/sessionVault';
import { createSync } from '../../src/stores/sync';
import { createThreads } from '../../src/stores/threads';
import { createWorkspace } from '../../src/stores/workspace';
import { FOLDER } from '../api/workspaceDevice';
import type { ApiClient } from '../apiClient';
import { createMemoryStorage } from '../journalDevice';

/** Runs the app's stores as a device that syncs and then edits offline, and returns what they stored. */
export async function recordDeviceStorage(serverUrl: string, user: ApiClient) {
  const { accessToken, refreshToken, userId, deviceId } = user.tokens();
  const http = createHttpClient({
    url: path => serverUrl + path,
    accessToken: async () => accessToken,
  });
  const values = new Map<string, string>();
  const cache = createCache(createMemoryStorage(values), userId);
  const collections = createCollections(cache);
  const sync = createSync(http, cache, collections, () => {});
  const grant = { uri: FOLDER.folderUri, path: FOLDER.folderPath };
  const access: any = { pickFolder: async () => grant };
  await createWorkspace(http, cache, access).chooseFolder();
  await createPermissions(
    http,
    cache,
    sync,
    collections.permissions,
  ).refreshTools();
  await sync.pull();

  const { items } = await user.get('/conversations?q=sales');
  await createThreads(http, cache).refreshThread(items[0].id);
  createDrafts(cache).change(items[0].id, { text: 'An unsent question' });

  const journal = createJournal({
    http,
    cache,
    sync,
    collection: collections.journal,
    onConflict() {},
  });
  // A closed journal queues its edits without uploading them.
  journal.close();
  const entry = journal.syncedStore.getState().items[0]!;
  await journal.saveEntry(entry.id, { ...entry, body: 'Edited offline' });
  await journal.saveEntry(randomUUID(), { ...entry, body: 'Written offline' });
  await advanceAuditCheckpoint(http, cache);

  const secrets: Record<string, string> = {};
  const secretStore: any = {
    set: (name: string, value: string) => (secrets[name] = value),
  };
  await createVault(secretStore).session.write({
    userId,
    deviceId,
    refreshToken,
  });
  return { secrets, storage: Object.fromEntries(values) };
}
