/** A failure whose message is written for the user. */
export class ExplainedError extends Error {}

/** The server answered, and said no. */
export class RefusalError extends ExplainedError {
  override readonly name = 'RefusalError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No answer came from the server, so the request may or may not have been carried out. */
export class ConnectionError extends ExplainedError {
  override readonly name = 'ConnectionError';

  constructor() {
    super("Can't reach your server. Check your connection and try again.");
  }
}

export function isUnauthorised(error: unknown): error is RefusalError {
  return error instanceof RefusalError && error.status === 401;
}

export function messageOf(error: unknown): string {
  return error instanceof ExplainedError
    ? error.message
    : 'Something went wrong. Try again.';
}
