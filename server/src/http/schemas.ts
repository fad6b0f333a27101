import { idSchema, textSchema } from '@binnacle/protocol';
import * as z from 'zod';

export const idParams = z.object({ id: idSchema });

/** A number in a query string that fits PostgreSQL's integer. */
export const counter = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);

/** A text search, whose `cursor` is an offset into the matches. */
export const searchQuery = z.object({
  q: textSchema(200).default(''),
  cursor: counter.default(0),
});
