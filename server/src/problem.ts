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
