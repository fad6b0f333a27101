import { PHONE_CALLBACK_URL } from '@binnacle/protocol';
import { AppState, Linking } from 'react-native';
import type { SignInBrowser } from '../signInBrowser';

/** The callback can arrive just after the app comes to the foreground. */
const CALLBACK_WAIT_MS = 800;

function isCallback(url: string | null | undefined): url is string {
  return url?.startsWith(PHONE_CALLBACK_URL) ?? false;
}

let awaitingReturn = false;

export const phoneSignInBrowser: SignInBrowser = {
  async open(url) {
    await Linking.openURL(url);
    awaitingReturn = true;
  },
  async launchReturn() {
    const url = await Linking.getInitialURL();
    return isCallback(url) ? { callbackUrl: url } : undefined;
  },
  onReturn(listener) {
    let wait: ReturnType<typeof setTimeout> | undefined;
    const report = (callbackUrl?: string): void => {
      clearTimeout(wait);
      awaitingReturn = false;
      listener({ callbackUrl });
    };
    Linking.addEventListener('url', ({ url }) => {
      if (isCallback(url)) {
        report(url);
      }
    });
    AppState.addEventListener('change', state => {
      clearTimeout(wait);
      if (state === 'active' && awaitingReturn) {
        wait = setTimeout(() => report(), CALLBACK_WAIT_MS);
      }
    });
  },
};
