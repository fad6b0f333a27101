import {
  deviceWorkspaceSchema,
  type DeviceAction,
  type WorkspaceReport,
} from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import { coalesce } from '../api/coalesce';
import type { HttpClient } from '../api/http';
import { ExplainedError } from '../api/httpErrors';
import {
  ActionDeniedError,
  folderGrantSchema,
  type FolderGrant,
  type WorkspaceAccess,
  type WorkspaceFolder,
} from '../platform/workspace';
import type { Cache } from './cache';

const CACHE_KEY = 'workspaceGrant';

/** This device's folder. The stored grant is authoritative, and the server holds a copy. */
export interface Workspace {
  store: StoreApi<{ loaded: boolean; grant?: FolderGrant }>;
  /** Loads the grant and reports it to the server. After a failure, the next call retries. */
  syncGrant(): Promise<void>;
  chooseFolder(): Promise<void>;
  revokeFolder(): Promise<void>;
  requestPermission(): Promise<void>;
  /** Throws an ActionDeniedError unless `action` names the folder that is granted now. */
  openFolder(action: DeviceAction): Promise<WorkspaceFolder>;
}

function readGrant(cache: Cache): Promise<FolderGrant | undefined> {
  return cache.read(CACHE_KEY, folderGrantSchema);
}

/** Releases the system permission of the grant in `cache`, before that cache is wiped. */
export async function releaseStoredGrant(
  cache: Cache,
  access?: WorkspaceAccess,
): Promise<void> {
  const grant = await readGrant(cache);
  if (grant) {
    await access?.releaseFolder(grant).catch(console.warn);
  }
}

/** `access` is undefined in a browser without the File System Access API. */
export function createWorkspace(
  http: HttpClient,
  cache: Cache,
  access?: WorkspaceAccess,
): Workspace {
  const store: Workspace['store'] = createStore(() => ({ loaded: false }));

  const syncGrant = coalesce(async () => {
    const grant = await readGrant(cache);
    store.setState({ loaded: true, grant });
    const report: WorkspaceReport = {
      supported: access !== undefined,
      folderUri: grant?.uri ?? null,
      folderPath: grant?.path ?? null,
    };
    await http
      .put('/workspace', report, deviceWorkspaceSchema)
      .catch(() => undefined);
  });

  async function replaceGrant(grant: FolderGrant | null): Promise<void> {
    const previous = await readGrant(cache);
    if (!(await cache.write({ [CACHE_KEY]: grant }))) {
      throw new ExplainedError(
        'This device couldn’t save the change. Free some space and try again.',
      );
    }
    if (previous && previous.uri !== grant?.uri) {
      await access?.releaseFolder(previous).catch(console.warn);
    }
    await syncGrant();
  }

  return {
    store,
    syncGrant,
    async chooseFolder() {
      const grant = await access?.pickFolder();
      if (grant) {
        await replaceGrant(grant);
      }
    },
    revokeFolder: () => replaceGrant(null),
    async requestPermission() {
      const grant = await readGrant(cache);
      if (grant) {
        await access?.requestPermission?.(grant);
      }
    },
    async openFolder({ folderUri, folderPath }) {
      // Read from storage, because another tab may have revoked the grant.
      const grant = await readGrant(cache);
      if (!access || grant?.uri !== folderUri || grant.path !== folderPath) {
        throw new ActionDeniedError(
          'That folder is no longer this device’s workspace.',
        );
      }
      const folder = await access.openFolder(grant);
      if (folder.renewedGrant) {
        await cache.write({ [CACHE_KEY]: folder.renewedGrant });
      }
      return folder;
    },
  };
}
