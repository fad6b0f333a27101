import { Linking } from 'react-native';

export function isWebAddress(url: string | undefined): url is string {
  return /^https?:\/\/[^\s/]/i.test(url ?? '');
}

export async function openLink(url: string): Promise<void> {
  if (isWebAddress(url)) {
    await Linking.openURL(url);
  }
}
