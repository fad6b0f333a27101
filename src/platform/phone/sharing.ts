import Clipboard from '@react-native-clipboard/clipboard';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { fileName, type ShareOutcome, type Sharing } from '../sharing';

async function share(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

/** The receiving app may read the file late, so the system clears it away. */
async function cacheFile(
  name: string,
  data: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, data, encoding);
  return encodeURI(`file://${path}`);
}

export const phoneSharing: Sharing = {
  copyText: async text => Clipboard.setString(text),

  shareText: message => share({ message }),

  async shareImage(view, name) {
    const image = await captureRef(view, { format: 'png', result: 'base64' });
    const url = await cacheFile(fileName(name, 'png'), image, 'base64');
    return share({ url, type: 'image/png' });
  },

  async saveFile({ name, mimeType, text }) {
    return share({ url: await cacheFile(name, text, 'utf8'), type: mimeType });
  },
};
