import { PHONE_CALLBACK_URL } from '@binnacle/protocol';
import { AppState, Linking } from 'react-native';
import type { BrowserReturn, SignInBrowser } from '../signInBrowser';

/** The callback can arrive just after the app comes to the foreground. */
const CALLBACK_TIMEOUT_MS = 800;

export function createPhoneSignInBrowser(): SignInBrowser {
  let returnListener: ((browserReturn: BrowserReturn) => void) | undefined;
  let isBrowserOpen = false;
  let lastCallbackUrl: string | undefined;
  let callbackTimer: ReturnType<typeof setTimeout> | undefined;

  /**
   * Accepts each callback once. When Android recreates the activity in a live
   * process, the same `url` is both an event and the initial URL.
   */
  function consumeCallback(url?: string | null): BrowserReturn | undefined {
    if (!url?.startsWith(PHONE_CALLBACK_URL) || url === lastCallbackUrl) {
      return undefined;
    }
    lastCallbackUrl = url;
    isBrowserOpen = false;
    clearTimeout(callbackTimer);
    return { callbackUrl: url };
  }

  function reportCancellation(): void {
    isBrowserOpen = false;
    returnListener?.({});
  }

  Linking.addEventListener('url', ({ url }) => {
    const browserReturn = returnListener && consumeCallback(url);
    if (browserReturn) {
      returnListener?.(browserReturn);
    }
  });
  AppState.addEventListener('change', state => {
    clearTimeout(callbackTimer);
    if (state === 'active' && isBrowserOpen) {
      callbackTimer = setTimeout(reportCancellation, CALLBACK_TIMEOUT_MS);
    }
  });

  return {
    async open(url) {
      await Linking.openURL(url);
      isBrowserOpen = true;
    },
    launchReturn: async () => consumeCallback(await Linking.getInitialURL()),
    onReturn(listener) {
      returnListener = listener;
    },
  };
}
