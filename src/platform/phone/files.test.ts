import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { phoneFiles } from './files';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

describe('pickDocuments', () => {
  const uri = 'content://documents/7';

  test('converts a response to a FormData file part', async () => {
    const body = { uri, name: 'lease.pdf', type: 'application/pdf' };
    jest.mocked(pick).mockResolvedValue([{ ...body, size: 2048 }]);
    expect(await phoneFiles.pickDocuments()).toEqual([
      { name: 'lease.pdf', sizeBytes: 2048, body },
    ]);
  });

  test('substitutes a name and type for null metadata', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([{ uri, name: null, type: null, size: null }]);
    expect(await phoneFiles.pickDocuments()).toEqual([
      {
        name: 'Untitled',
        body: { uri, name: 'Untitled', type: 'application/octet-stream' },
      },
    ]);
  });

  test('returns no files on OPERATION_CANCELED', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await phoneFiles.pickDocuments()).toEqual([]);
  });

  test('rethrows any other error', async () => {
    const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
    jest.mocked(pick).mockRejectedValue(error);
    await expect(phoneFiles.pickDocuments()).rejects.toBe(error);
  });
});

describe('pickPhotos', () => {
  test('converts an asset to a FormData file part', async () => {
    const asset = {
      uri: 'file:///tmp/a.jpg',
      fileName: 'a.jpg',
      type: 'image/jpeg',
      fileSize: 99,
    };
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });
    expect(await phoneFiles.pickPhotos(5)).toEqual([
      {
        name: 'a.jpg',
        sizeBytes: 99,
        body: { uri: asset.uri, name: 'a.jpg', type: 'image/jpeg' },
      },
    ]);
  });

  test('passes maxCount as selectionLimit', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [] });
    await phoneFiles.pickPhotos(3);
    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
    });
  });

  test('returns no files on didCancel', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await phoneFiles.pickPhotos(5)).toEqual([]);
  });

  test('explains a denied permission', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'permission' });
    await expect(phoneFiles.pickPhotos(5)).rejects.toThrow(
      'Allow it in your phone’s settings',
    );
  });
});
