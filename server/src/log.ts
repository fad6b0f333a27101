import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

interface LoggedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: LoggedError;
}

/** An error's message can quote a query or a page, so only its kind and place are kept. */
function withoutMessage(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const messageLines = error.message.split('\n').length;
  return {
    type: error.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(messageLines)
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
    cause: error.cause === undefined ? undefined : withoutMessage(error.cause),
  };
}

/** Always log an error as `{ err }` with a message of your own, or pino uses the error's. */
export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: withoutMessage } }, destination);
}
