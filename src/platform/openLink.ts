import { Linking } from 'react-native';

export async function openLink(url: string): Promise<void> {
  if (/^https?:\/\//i.test(url)) {
    await Linking.openURL(url);
  }
}
