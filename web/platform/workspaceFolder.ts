import { splitPath, type DirectoryEntry } from '@binnacle/protocol';
import { parsePath, type WorkspaceFolder } from '../../src/platform/workspace';

/** Returns a rejection handler that maps a DOMException with one of `names` to undefined. */
export function ignoreDomErrors(
  ...names: string[]
): (error: unknown) => undefined {
  return error => {
    if (error instanceof DOMException && names.includes(error.name)) {
      return undefined;
    }
    throw error;
  };
}

const ignoreMissingEntry = ignoreDomErrors(
  'NotFoundError',
  'TypeMismatchError',
);

async function describeHandle(
  handle: FileSystemHandle,
): Promise<DirectoryEntry> {
  const sizeBytes =
    handle instanceof FileSystemFileHandle ? (await handle.getFile()).size : 0;
  return { name: handle.name, type: handle.kind, sizeBytes };
}

function encodeBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/** Handles resolve one name at a time under `root`. The API does not expose symbolic links. */
export function createWebFolder(
  root: FileSystemDirectoryHandle,
): WorkspaceFolder {
  async function getDirectory(
    path: string,
    options?: FileSystemGetDirectoryOptions,
  ): Promise<FileSystemDirectoryHandle> {
    let directory = root;
    for (const name of splitPath(path)) {
      directory = await directory.getDirectoryHandle(name, options);
    }
    return directory;
  }

  async function getFileHandle(
    path: string,
    options?: FileSystemGetFileOptions,
  ): Promise<FileSystemFileHandle> {
    const { parentPath, name } = parsePath(path);
    const parent = await getDirectory(parentPath, options);
    return parent.getFileHandle(name, options);
  }

  async function readFile(path: string): Promise<File> {
    return (await getFileHandle(path)).getFile();
  }

  /** The browser writes to a temporary file, and replaces `path` when the stream closes. */
  async function writeFile(path: string, content: Blob): Promise<void> {
    const handle = await getFileHandle(path, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
  }

  async function deleteFile(path: string): Promise<void> {
    const { parentPath, name } = parsePath(path);
    await (await getDirectory(parentPath)).removeEntry(name);
  }

  return {
    async findEntry(path) {
      const handle =
        (await getDirectory(path).catch(ignoreMissingEntry)) ??
        (await getFileHandle(path).catch(ignoreMissingEntry));
      return handle && describeHandle(handle);
    },
    async listEntries(path) {
      const handles: FileSystemHandle[] = [];
      for await (const handle of (await getDirectory(path)).values()) {
        handles.push(handle);
      }
      return Promise.all(handles.map(describeHandle));
    },
    readBase64: async path => encodeBase64(await readFile(path)),
    writeText: (path, text) => writeFile(path, new Blob([text])),
    async moveFile(path, destination) {
      await writeFile(destination, await readFile(path));
      await deleteFile(path);
    },
    deleteFile,
  };
}
