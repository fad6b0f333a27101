/** The user came back from the provider's page: with its callback, or empty-handed. */
export interface BrowserReturn {
  callbackUrl?: string;
}

export interface SignInBrowser {
  /** Shows the provider's page in the system browser. The app may be unloaded meanwhile. */
  open(url: string): Promise<void>;
  /** The return that started the app, if one did. */
  launchReturn(): Promise<BrowserReturn | undefined>;
  /** Reports returns to an app that stayed loaded. */
  onReturn(listener: (browserReturn: BrowserReturn) => void): void;
}
