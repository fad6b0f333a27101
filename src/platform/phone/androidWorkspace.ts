import { splitPath } from '@binnacle/protocol';
import { releaseLongTermAccess } from '@react-native-documents/picker';
import {
  AndroidScoped,
  FileSystem,
  type FileStat,
} from 'react-native-file-access';
import {
  FolderUnavailableError,
  isSamePath,
  parsePath,
  type WorkspaceAccess,
  type WorkspaceFolder,
} from '../workspace';
import {
  createTemporaryName,
  pickPersistentDirectory,
  toDirectoryEntry,
} from './workspaceCommon';

/** Only this provider's tree IDs have the form "volume:path". Other providers' IDs are opaque. */
const LOCAL_TREE_URI =
  /^content:\/\/com\.android\.externalstorage\.documents\/tree\/[\w-]+%3A(.+)$/;

async function getDisplayPath(uri: string): Promise<string> {
  const encodedPath = LOCAL_TREE_URI.exec(uri)?.[1];
  return encodedPath
    ? decodeURIComponent(encodedPath)
    : (await FileSystem.stat(uri)).filename;
}

async function findChild(
  directoryUri: string,
  name: string,
): Promise<FileStat | undefined> {
  const children = await FileSystem.statDir(directoryUri);
  return (
    children.find(({ filename }) => filename === name) ??
    children.find(({ filename }) => isSamePath(filename, name))
  );
}

/** Existing documents are reached only through URIs that the provider lists under `root`. */
function createAndroidFolder(root: FileStat): WorkspaceFolder {
  async function findDocument(path: string): Promise<FileStat | undefined> {
    let document: FileStat | undefined = root;
    for (const name of splitPath(path)) {
      if (document?.type !== 'directory') {
        return undefined;
      }
      document = await findChild(document.path, name);
    }
    return document;
  }

  async function getUri(path: string): Promise<string> {
    const document = await findDocument(path);
    if (!document) {
      throw new Error(`No document exists at path "${path}"`);
    }
    return document.path;
  }

  async function createDirectories(path: string): Promise<string> {
    let uri = root.path;
    for (const name of splitPath(path)) {
      const existing = await findChild(uri, name);
      // mkdir percent-decodes the appended name a second time.
      const newUri = AndroidScoped.appendPath(uri, name.replaceAll('%', '%25'));
      uri = existing?.path ?? (await FileSystem.mkdir(newUri));
    }
    return uri;
  }

  /** Overwriting a document may not truncate it, so `writeContent` fills a new one, which is renamed. */
  async function replaceFile(
    path: string,
    writeContent: (uri: string) => Promise<void>,
  ): Promise<void> {
    const { parentPath, name } = parsePath(path);
    const parentUri = await createDirectories(parentPath);
    const temporaryName = createTemporaryName(name);
    await writeContent(AndroidScoped.appendPath(parentUri, temporaryName));
    const temporaryUri = await getUri(`${parentPath}/${temporaryName}`);
    const existing = await findChild(parentUri, name);
    if (existing) {
      await FileSystem.unlink(existing.path);
    }
    // For a content URI, mv takes a new name and not a path.
    await FileSystem.mv(temporaryUri, name);
  }

  return {
    async findEntry(path) {
      const document = await findDocument(path);
      return document && toDirectoryEntry(document);
    },
    listEntries: async path =>
      (await FileSystem.statDir(await getUri(path))).map(toDirectoryEntry),
    readBase64: async path => FileSystem.readFile(await getUri(path), 'base64'),
    writeText: (path, text) =>
      replaceFile(path, uri => FileSystem.writeFile(uri, text)),
    async moveFile(path, destination) {
      const sourceUri = await getUri(path);
      await replaceFile(destination, uri => FileSystem.cp(sourceUri, uri));
      await FileSystem.unlink(sourceUri);
    },
    deleteFile: async path => FileSystem.unlink(await getUri(path)),
  };
}

export const androidWorkspace: WorkspaceAccess = {
  async pickFolder() {
    const picked = await pickPersistentDirectory();
    return (
      picked && { uri: picked.uri, path: await getDisplayPath(picked.uri) }
    );
  },
  async openFolder({ uri }) {
    const root = await FileSystem.stat(uri).catch(() => {
      throw new FolderUnavailableError();
    });
    return createAndroidFolder(root);
  },
  async releaseFolder({ uri }) {
    await releaseLongTermAccess([uri]);
  },
};
