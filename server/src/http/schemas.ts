import { idSchema } from '@binnacle/protocol';
import * as z from 'zod';

export const idParams = z.object({ id: idSchema });

/** A number in a query string that fits PostgreSQL's integer. */
export const counter = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1);
