import { createStore, del, get, set } from 'idb-keyval';
import {
  FolderUnavailableError,
  PermissionRequiredError,
  type FolderGrant,
  type WorkspaceAccess,
} from '../../src/platform/workspace';
import { createWebFolder, ignoreDomErrors } from './workspaceFolder';

const READ_WRITE = { mode: 'readwrite' } as const;

// TypeScript's DOM library omits the parts of the API that only Chromium implements.
declare global {
  function showDirectoryPicker(
    options: typeof READ_WRITE,
  ): Promise<FileSystemDirectoryHandle>;
  interface FileSystemHandle {
    queryPermission(options: typeof READ_WRITE): Promise<PermissionState>;
    requestPermission(options: typeof READ_WRITE): Promise<PermissionState>;
  }
}

const NAMESPACE = 'binnacle-workspace';
const handleStore = createStore(NAMESPACE, 'handles');

async function loadHandle({
  uri,
}: FolderGrant): Promise<FileSystemDirectoryHandle> {
  const handle = await get<FileSystemDirectoryHandle>(uri, handleStore);
  if (!handle) {
    throw new FolderUnavailableError();
  }
  return handle;
}

const fileSystemAccess: WorkspaceAccess = {
  async pickFolder() {
    const handle = await showDirectoryPicker(READ_WRITE).catch(
      ignoreDomErrors('AbortError'),
    );
    if (!handle) {
      return undefined;
    }
    // A browser discloses only the folder's name, so the URI is the key of the stored handle.
    const uri = `urn:uuid:${crypto.randomUUID()}`;
    await set(uri, handle, handleStore);
    return { uri, path: handle.name };
  },
  async openFolder(grant) {
    const handle = await loadHandle(grant);
    if ((await handle.queryPermission(READ_WRITE)) !== 'granted') {
      throw new PermissionRequiredError();
    }
    return createWebFolder(handle);
  },
  releaseFolder: ({ uri }) => del(uri, handleStore),
  async requestPermission(grant) {
    const handle = await loadHandle(grant);
    await handle.requestPermission(READ_WRITE);
  },
  runWithLock: task => navigator.locks.request(NAMESPACE, task),
};

export const webWorkspace: WorkspaceAccess | undefined =
  'showDirectoryPicker' in window ? fileSystemAccess : undefined;
