export type SecretName = 'server' | 'attempts' | 'session' | 'access';

/** Encrypted storage for sign-in. On the web every tab shares it, except for `access`. */
export interface Secrets {
  get(name: SecretName): Promise<string | undefined>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
  /** Runs `work` while no other such work runs, in this tab or another. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Reports a change made by another tab. */
  onChange?(listener: () => void): void;
}
