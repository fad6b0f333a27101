const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

/** In seconds. */
export const LIFETIME = {
  accessToken: 15 * MINUTE,
  idleSession: 30 * DAY,
  session: 180 * DAY,
  /** How long past its expiry a session can still tell its device why it ended. */
  sessionRecord: 365 * DAY,
  /** Refreshes this close together are tabs racing, and get the same token. */
  refreshRace: MINUTE,
  signIn: 60 * MINUTE,
  mailedCode: 10 * MINUTE,
  authorisationCode: 5 * MINUTE,
} as const;

export const CODE_DIGITS = 8;
export const TRIES_PER_CODE = 5;
/** How many codes one address may be sent within a code's lifetime. */
export const CODES_PER_ADDRESS = 5;

/** For each route and network address, which a whole household or office may share. */
export const PUBLIC_ROUTE = {
  public: true,
  rateLimit: { max: 120, timeWindow: '1 minute' },
};

export function addSeconds(instant: Date, seconds: number): Date {
  return new Date(instant.getTime() + seconds * 1000);
}
