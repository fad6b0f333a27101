import { describeOutsidePath, splitPath } from '@binnacle/protocol';
import {
  isErrorWithCode,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import {
  ActionDeniedError,
  FolderUnavailableError,
  isSamePath,
  parsePath,
  SameFileError,
  type WorkspaceAccess,
  type WorkspaceFolder,
} from '../workspace';
import type {
  OpenedFolder,
  Spec as FolderAccess,
} from './specs/NativeFolderAccess';
import {
  createTemporaryName,
  pickPersistentDirectory,
  toDirectoryEntry,
} from './workspaceCommon';

function createIosFolder(
  native: FolderAccess,
  rootPath: string,
): WorkspaceFolder {
  /**
   * Returns the real path of `path`, or undefined if it does not exist. Each segment
   * is checked, so a new file under a link that leaves `rootPath` is denied too.
   */
  async function resolveLinks(path: string): Promise<string | undefined> {
    const denial = new ActionDeniedError(describeOutsidePath(path));
    let realPath = rootPath;
    for (const name of splitPath(path)) {
      const resolved = await native
        .resolvePath(`${realPath}/${name}`)
        .catch(error => {
          throw isErrorWithCode(error) && error.code === 'unresolved_link'
            ? denial
            : error;
        });
      if (!resolved) {
        return undefined;
      }
      if (!`${resolved}/`.startsWith(`${rootPath}/`)) {
        throw denial;
      }
      realPath = resolved;
    }
    return realPath;
  }

  /** The result is unresolved, so deleting or moving a link leaves its target alone. */
  async function getCheckedPath(path: string): Promise<string> {
    await resolveLinks(path);
    return `${rootPath}/${path}`;
  }

  async function prepareDestination(path: string): Promise<string> {
    const absolutePath = await getCheckedPath(path);
    await FileSystem.mkdir(parsePath(absolutePath).parentPath);
    return absolutePath;
  }

  return {
    async findEntry(path) {
      const realPath = await resolveLinks(path);
      return realPath
        ? toDirectoryEntry(await FileSystem.stat(realPath))
        : undefined;
    },
    listEntries: async path =>
      (await FileSystem.statDir(await getCheckedPath(path))).map(
        toDirectoryEntry,
      ),
    readBase64: async path =>
      FileSystem.readFile(await getCheckedPath(path), 'base64'),
    async writeText(path, text) {
      const absolutePath = await prepareDestination(path);
      const { parentPath, name } = parsePath(absolutePath);
      // writeFile is not atomic, so a failed write must not touch the existing file.
      const temporaryPath = `${parentPath}/${createTemporaryName(name)}`;
      await FileSystem.writeFile(temporaryPath, text);
      await FileSystem.mv(temporaryPath, absolutePath);
    },
    async moveFile(path, destination) {
      const realSource = await resolveLinks(path);
      const realDestination = await resolveLinks(destination);
      // mv first deletes its target, which a link can make an alias of the source.
      if (
        realSource &&
        realDestination &&
        isSamePath(realSource, realDestination)
      ) {
        throw new SameFileError();
      }
      await FileSystem.mv(
        `${rootPath}/${path}`,
        await prepareDestination(destination),
      );
    },
    deleteFile: async path => FileSystem.unlink(await getCheckedPath(path)),
  };
}

export function createIosWorkspace(native: FolderAccess): WorkspaceAccess {
  function openBookmark(bookmark = ''): Promise<OpenedFolder> {
    return native.openBookmark(bookmark).catch(() => {
      throw new FolderUnavailableError();
    });
  }

  return {
    async pickFolder() {
      const picked = await pickPersistentDirectory();
      if (!picked) {
        return undefined;
      }
      const { uri, bookmark } = picked;
      // From here on, access comes from the bookmark, as it does after a restart.
      await releaseSecureAccess([uri]);
      const { path } = await openBookmark(bookmark);
      return { uri, path, bookmark };
    },
    async openFolder(grant) {
      const { path, renewedBookmark } = await openBookmark(grant.bookmark);
      return {
        ...createIosFolder(native, path),
        renewedGrant: renewedBookmark
          ? { ...grant, bookmark: renewedBookmark }
          : undefined,
      };
    },
    releaseFolder: () => native.closeBookmark(),
  };
}
