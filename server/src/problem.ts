import type { Log } from './log';

/** A failure whose message is written for the user. Any other error is a bug. */
export class Problem extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number = 400,
  ) {
    super(message);
    this.name = 'Problem';
  }
}

/** Also the reply for another user's object, whose existence is private. */
export function notFound(thing: string): Problem {
  return new Problem('not_found', `That ${thing} doesn't exist.`, 404);
}

/** Logs an unexpected error, and tells the user nothing of its contents. */
export function asProblem(error: unknown, log: Log): Problem {
  if (error instanceof Problem) {
    return error;
  }
  log.error({ err: error }, 'Unexpected error');
  return new Problem(
    'internal',
    'Something went wrong on the server. Try again.',
    500,
  );
}
