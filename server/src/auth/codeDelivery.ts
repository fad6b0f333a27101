/** Carries a sign-in code to the person who asked for it. */
export interface CodeDelivery {
  send(email: string, code: string): Promise<void>;
  /** Does any slow loading ahead, so that a pause can't show that a code was really sent. */
  prepare?(): Promise<unknown>;
  /** Where codes arrive, when that has an address. The code page links to it. */
  inbox?: { label: string; url: string };
}
