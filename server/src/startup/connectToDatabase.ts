import pg from 'pg';
import { isLoopbackHost } from '../privateHosts';
import { Problem } from '../problem';

const CONNECT_TIMEOUT_MS = 10_000;
const NO_SUCH_DATABASE = '3D000';

const COMMANDS =
  process.platform === 'darwin'
    ? { start: 'brew services start postgresql@17', psql: 'psql postgres' }
    : { start: 'sudo service postgresql start', psql: 'sudo -u postgres psql' };

/** A shell command that runs one statement as PostgreSQL's administrator. */
export function adminCommand(statement: string): string {
  return `${COMMANDS.psql} -c "${statement.replace(/["$`\\]/g, '\\$&')}"`;
}

function explain(error: pg.DatabaseError, client: pg.Client): Problem {
  const { host, port, user = '', database = '' } = client;
  const role = pg.escapeIdentifier(user);
  const problem = (code: string, ...lines: string[]): Problem =>
    new Problem(code, lines.join('\n'));

  if (error.code === NO_SUCH_DATABASE) {
    return problem(
      'database_missing',
      `PostgreSQL has no database called ${database}. Create it:`,
      `  ${adminCommand(`create database ${pg.escapeIdentifier(database)} owner ${role}`)}`,
    );
  }
  // Class 28 is a refused login; the driver itself notices a missing password.
  if (error.code?.startsWith('28') || error.message.startsWith('SASL')) {
    const verb =
      error.routine === 'InitializeSessionUserId' ? 'create' : 'alter';
    return problem(
      'database_login',
      `PostgreSQL at ${host}:${port} refused the login of ${user}. Put a login that works in .env:`,
      `  DATABASE_URL=postgres://${user}:PASSWORD@${host}:${port}/${database}`,
      'If you have none, choose a PASSWORD and set it first:',
      `  ${adminCommand(`${verb} role ${role} login createdb password 'PASSWORD'`)}`,
    );
  }
  const start = isLoopbackHost(host)
    ? ['Start it:', `  ${COMMANDS.start}`]
    : ['Check that it is running:', `  pg_isready -h ${host} -p ${port}`];
  return problem(
    'database_unreachable',
    `PostgreSQL can't be reached at ${host}:${port} (${error.message || error.code}).`,
    ...start,
    'Or, if it runs elsewhere, put its address in .env:',
    `  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/${database}`,
  );
}

/** Rejects with a Problem that gives the command or `.env` line that fixes it. */
export async function connectToDatabase(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw explain(error as pg.DatabaseError, client);
  }
}

export async function checkDatabase(url: string): Promise<void> {
  const client = await connectToDatabase(url);
  await client.end();
}
