import * as z from 'zod';
import { toLocalTime } from './zonedTime';

// Lower case, as PostgreSQL gives ids back, so that they compare equal as text.
export const idSchema = z.uuid().toLowerCase();

/** A record's `userId`. Every reply has it, but a record that a device created or cached may not. */
export const ownerIdSchema = idSchema.optional();
export const instantSchema = z.iso.datetime({ offset: true });

// With the `u` flag, \p{Surrogate} matches only halves that lack their partner.
const UNSTORABLE = /\0|\p{Surrogate}/u;

/** Text typed by a person. PostgreSQL can store neither NUL nor half an emoji. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !UNSTORABLE.test(text), 'The text has a broken character.');
}

function accepts(probe: () => unknown): boolean {
  try {
    probe();
    return true;
  } catch {
    return false;
  }
}

export const timezoneSchema = z
  .string()
  .max(64)
  .refine(
    timeZone => accepts(() => toLocalTime(0, timeZone)),
    'Unknown time zone.',
  );

export const localeSchema = z
  .string()
  .max(64)
  .refine(
    locale => accepts(() => Intl.getCanonicalLocales(locale)),
    'Unknown locale.',
  );

export interface Page<Item> {
  items: Item[];
  /** Pass it back as `cursor` for the following page. */
  next?: string;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next: z.string().optional() });
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** One labelled line of explanation, such as "Query: heat pump grants". */
export const detailSchema = z.object({ label: z.string(), value: z.string() });
export type Detail = z.infer<typeof detailSchema>;
