import type { SignInBrowser } from '../../src/platform/signInBrowser';

const LEFT_FROM = 'binnacle-sign-in-from';

/** The address at which this tab left for the provider's page, if it did. It is told only once. */
function takeDeparture(): string | null {
  const address = sessionStorage.getItem(LEFT_FROM);
  sessionStorage.removeItem(LEFT_FROM);
  return address;
}

export const webSignInBrowser: SignInBrowser = {
  async open(url) {
    sessionStorage.setItem(LEFT_FROM, location.href);
    location.assign(url);
  },
  async launchReturn() {
    const departure = takeDeparture();
    const { href, pathname, searchParams } = new URL(location.href);
    if (!searchParams.has('state')) {
      return departure ? {} : undefined;
    }
    // Keeps the code out of the history, and leads on to the link that was opened.
    history.replaceState(null, '', departure ?? pathname);
    return { callbackUrl: href };
  },
  onReturn(listener) {
    // Back can restore the page as it was left, without loading it again.
    addEventListener('pageshow', event => {
      if (event.persisted && takeDeparture()) {
        listener({});
      }
    });
  },
};
