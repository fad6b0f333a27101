import type { z } from 'zod';

/** Maps each invalid top-level field to its message. */
export function getFieldErrors(error?: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
}
