import Clipboard from '@react-native-clipboard/clipboard';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { phoneSharing } from './sharing';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { writeFile: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CSV_FILE = { name: 'Café bills.csv', mimeType: 'text/csv', text: 'a,b' };
const VIEW = {};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: 'OK' });
  jest.mocked(captureRef).mockResolvedValue('iVBORw0K');
});

test('copyText writes to the clipboard', async () => {
  await phoneSharing.copyText('4 °C');
  expect(Clipboard.setString).toHaveBeenCalledWith('4 °C');
});

describe('shareText', () => {
  test('resolves with "shared" on success', async () => {
    expect(await phoneSharing.shareText('4 °C')).toBe('shared');
  });

  test('resolves with "cancelled" when the sheet is dismissed', async () => {
    jest
      .mocked(Share.open)
      .mockResolvedValue({ success: false, dismissedAction: true });
    expect(await phoneSharing.shareText('4 °C')).toBe('cancelled');
  });

  test('rejects with a native error', async () => {
    const error = new Error('not_available');
    jest.mocked(Share.open).mockRejectedValue(error);
    await expect(phoneSharing.shareText('4 °C')).rejects.toBe(error);
  });
});

describe('saveFile', () => {
  test('shares a percent-encoded URL inside the cache directory', async () => {
    await phoneSharing.saveFile(CSV_FILE);
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/Caf%C3%A9%20bills.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('rejects without opening the sheet when the write fails', async () => {
    const error = new Error('ENOSPC');
    jest.mocked(FileSystem.writeFile).mockRejectedValueOnce(error);
    await expect(phoneSharing.saveFile(CSV_FILE)).rejects.toBe(error);
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('shareImage', () => {
  test('writes the capture under a sanitised file name', async () => {
    await phoneSharing.shareImage(VIEW, '../Rain in Leeds?');
    expect(FileSystem.writeFile).toHaveBeenCalledWith(
      '/cache/Rain in Leeds.png',
      'iVBORw0K',
      'base64',
    );
  });

  test('rejects when the capture fails', async () => {
    const error = new Error('Failed to capture view snapshot');
    jest.mocked(captureRef).mockRejectedValue(error);
    await expect(phoneSharing.shareImage(VIEW, 'Rain')).rejects.toBe(error);
  });
});
