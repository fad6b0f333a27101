import {
  pickDirectory,
  releaseLongTermAccess,
} from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import {
  ActionDeniedError,
  FolderUnavailableError,
  SameFileError,
} from '../workspace';
import { androidWorkspace } from './androidWorkspace';
import { createIosWorkspace } from './iosWorkspace';

jest.mock('uuid', () => ({ v4: () => 'temp' }));
jest.mock('@react-native-documents/picker', () => ({
  pickDirectory: jest.fn(),
  releaseLongTermAccess: jest.fn(),
  releaseSecureAccess: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-file-access', () => ({
  AndroidScoped: {
    appendPath: (uri, name) => uri + encodeURIComponent(`/${name}`),
  },
  FileSystem: Object.fromEntries(
    'cp mkdir mv readFile stat statDir unlink writeFile'
      .split(' ')
      .map(name => [name, jest.fn()]),
  ),
}));

const native = {
  openBookmark: jest.fn(),
  closeBookmark: jest.fn(),
  resolvePath: jest.fn(),
};
const iosWorkspace = createIosWorkspace(native);

beforeEach(() => {
  [pickDirectory, ...Object.values(FileSystem)].forEach(mock =>
    mock.mockReset(),
  );
});

describe.each([
  ['Android', androidWorkspace],
  ['iOS', iosWorkspace],
])('the %s picker', (_, workspace) => {
  test('returns undefined on cancellation', async () => {
    pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await workspace.pickFolder()).toBeUndefined();
  });

  test('rethrows other errors', async () => {
    const error = { code: 'ASYNC_OP_IN_PROGRESS' };
    pickDirectory.mockRejectedValue(error);
    await expect(workspace.pickFolder()).rejects.toBe(error);
  });

  test('rejects a folder without long-term access', async () => {
    pickDirectory.mockResolvedValue({
      uri: 'uri',
      bookmarkStatus: 'error',
      bookmarkError: 'No grant',
    });
    await expect(workspace.pickFolder()).rejects.toThrow('Choose another');
  });
});

describe('Android', () => {
  const uri =
    'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FReports';
  const grant = { uri, path: 'Documents/Reports' };

  function createStat(filename, type = 'file') {
    return { filename, type, size: 5, path: `${uri}/document/${filename}` };
  }

  const notes = createStat('notes.txt');
  const archive = createStat('archive', 'directory');
  const temporary = createStat('binnacle-temp.txt');
  let folder;

  beforeEach(async () => {
    FileSystem.stat.mockResolvedValue(createStat('Reports', 'directory'));
    FileSystem.statDir.mockImplementation(async path =>
      path === archive.path ? [temporary] : [notes, archive, temporary],
    );
    folder = await androidWorkspace.openFolder(grant);
  });

  test.each([
    [uri, 'Documents/Reports'],
    ['content://cloud.documents/tree/42', 'Reports'],
  ])('derives a display path from %s', async (pickedUri, path) => {
    pickDirectory.mockResolvedValue({
      uri: pickedUri,
      bookmarkStatus: 'success',
      bookmark: 'Ym9va21hcms=',
    });
    expect(await androidWorkspace.pickFolder()).toEqual({
      uri: pickedUri,
      path,
    });
  });

  test('reports a lost permission', async () => {
    FileSystem.stat.mockRejectedValue({ code: 'ENOENT' });
    await expect(androidWorkspace.openFolder(grant)).rejects.toThrow(
      FolderUnavailableError,
    );
  });

  test('releases the persisted permission', async () => {
    await androidWorkspace.releaseFolder(grant);
    expect(releaseLongTermAccess).toHaveBeenCalledWith([uri]);
  });

  test('reads the listed URI regardless of letter case', async () => {
    await folder.readBase64('Notes.TXT');
    expect(FileSystem.readFile).toHaveBeenCalledWith(notes.path, 'base64');
  });

  test('replaces a file by renaming a new document', async () => {
    await folder.writeText('notes.txt', 'new');
    expect(FileSystem.unlink).toHaveBeenCalledWith(notes.path);
    expect(FileSystem.mv).toHaveBeenCalledWith(temporary.path, 'notes.txt');
  });

  test('keeps the existing file when a write fails', async () => {
    FileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await expect(folder.writeText('notes.txt', 'new')).rejects.toThrow(
      'ENOSPC',
    );
    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });

  test('moves a file by copying and deleting it', async () => {
    await folder.moveFile('notes.txt', 'archive/notes.txt');
    expect(FileSystem.cp).toHaveBeenCalledWith(
      notes.path,
      `${archive.path}%2Fbinnacle-temp.txt`,
    );
    expect(FileSystem.unlink.mock.calls).toEqual([[notes.path]]);
  });
});

describe('iOS', () => {
  const grant = {
    uri: 'file:///var/Reports/',
    path: '/Reports',
    bookmark: 'b2xk',
  };
  const realPaths = {
    '/Reports/notes.txt': '/Reports/notes.txt',
    '/Reports/alias.txt': '/Reports/notes.txt',
    '/Reports/outside': '/Reports-private',
  };
  let folder;

  beforeEach(async () => {
    native.openBookmark.mockResolvedValue({ path: '/Reports' });
    native.resolvePath.mockImplementation(
      async path => realPaths[path] ?? null,
    );
    folder = await iosWorkspace.openFolder(grant);
  });

  test('stores the bookmark and the real path', async () => {
    pickDirectory.mockResolvedValue({
      uri: grant.uri,
      bookmarkStatus: 'success',
      bookmark: grant.bookmark,
    });
    expect(await iosWorkspace.pickFolder()).toEqual(grant);
  });

  test('renews a stale bookmark', async () => {
    native.openBookmark.mockResolvedValue({
      path: '/Reports',
      renewedBookmark: 'bmV3',
    });
    const { renewedGrant } = await iosWorkspace.openFolder(grant);
    expect(renewedGrant).toEqual({ ...grant, bookmark: 'bmV3' });
  });

  test('reports a bookmark that no longer resolves', async () => {
    native.openBookmark.mockRejectedValue({ code: 'access_denied' });
    await expect(iosWorkspace.openFolder(grant)).rejects.toThrow(
      FolderUnavailableError,
    );
  });

  test.each([
    ['findEntry', ['outside/secret.txt']],
    ['listEntries', ['outside']],
    ['readBase64', ['outside/secret.txt']],
    ['writeText', ['outside/new/file.txt', 'text']],
    ['moveFile', ['notes.txt', 'outside/notes.txt']],
    ['deleteFile', ['outside/secret.txt']],
  ])('%s denies a link that leads outside', async (method, args) => {
    await expect(folder[method](...args)).rejects.toThrow(ActionDeniedError);
  });

  test('denies a dangling link', async () => {
    native.resolvePath.mockRejectedValue({ code: 'unresolved_link' });
    await expect(folder.findEntry('dangling.txt')).rejects.toThrow(
      ActionDeniedError,
    );
  });

  test('deletes a link and not its target', async () => {
    await folder.deleteFile('alias.txt');
    expect(FileSystem.unlink).toHaveBeenCalledWith('/Reports/alias.txt');
  });

  test('refuses to move a link onto its own target', async () => {
    await expect(folder.moveFile('alias.txt', 'notes.txt')).rejects.toThrow(
      SameFileError,
    );
  });
});
