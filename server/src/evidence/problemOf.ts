import { Problem } from '../problem';

/** A failure that the work can go on without. A stop or a bug is thrown on. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Problem) {
    return error;
  }
  throw error;
}
