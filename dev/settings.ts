import { readSettings, type Settings } from '../server/src/settings';
import { devDatabaseUrl } from './database';
import { standInEnv } from './standIns';

/** Fixed, so that sessions outlive a restart. Development listens only on loopback. */
const SECRET_KEY = 'for development only, and no secret at all';
const DEFAULT_PORT = 4100;

/** The owner's own settings, with a stand-in for each service whose address is unset. */
export function readDevSettings(env: NodeJS.ProcessEnv): Settings {
  const own = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value),
  );
  const standIns = standInEnv((Number(own.PORT) || DEFAULT_PORT) + 1);
  return readSettings(
    {
      DATABASE_URL: devDatabaseUrl(),
      SECRET_KEY,
      LOG_LEVEL: 'warn',
      ...standIns,
      ...(own.MODEL_URL && { MODEL_NAME: undefined }),
      // A real forecast for an invented place, or the reverse, would mislead.
      ...((own.WEATHER_URL || own.GEOCODER_URL) && {
        WEATHER_URL: undefined,
        GEOCODER_URL: undefined,
      }),
      ...own,
      FETCH_ALLOW: [standIns.FETCH_ALLOW, own.FETCH_ALLOW].join(),
      // Anyone who can reach this server can use its test login.
      HOST: '127.0.0.1',
    },
    { codeDelivery: !own.SMTP_URL },
  );
}
