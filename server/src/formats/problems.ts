import { Problem } from '../problem';

export function createLockedProblem(subject: string): Problem {
  return new Problem(
    'file_locked',
    `The ${subject} is locked with a password. Save a copy without one, and attach that.`,
  );
}

export function createDamagedProblem(subject: string): Problem {
  return new Problem(
    'file_damaged',
    `The ${subject} is damaged or incomplete, so it can’t be read.`,
  );
}

/** Runs a third-party parser. Any error other than a Problem means that its input is malformed. */
export async function runParser<Result>(
  subject: string,
  parse: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await parse();
  } catch (error) {
    throw error instanceof Problem ? error : createDamagedProblem(subject);
  }
}
