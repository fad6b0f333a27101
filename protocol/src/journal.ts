import * as z from 'zod';
import { idSchema, instantSchema, ownerIdSchema, textSchema } from './common';
import { truncateText } from './truncateText';

export const MAX_ENTRY_TITLE_LENGTH = 120;
export const MAX_ENTRY_BODY_LENGTH = 20_000;
export const MAX_TAG_COUNT = 10;
const MAX_TAG_LENGTH = 40;
export const MAX_BASE_REVISION_COUNT = 20;

export const moodSchema = z.int().min(1).max(5);

/** PostgreSQL has no year 0, which ISO 8601 allows. */
export const entryDateSchema = z.iso
  .date('Enter a date.')
  .refine(date => !date.startsWith('0000'), 'Enter a date.');

/** Strips a leading "#", and drops empty tags and case-insensitive duplicates. */
export function normalizeTags(tags: string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const rawTag of tags) {
    const tag = rawTag.replace(/^[\s#]+/, '').trim();
    if (tag && !tagsByKey.has(tag.toLowerCase())) {
      tagsByKey.set(tag.toLowerCase(), tag);
    }
  }
  return [...tagsByKey.values()];
}

export const tagsSchema = z
  .array(textSchema(MAX_TAG_LENGTH))
  .overwrite(normalizeTags)
  .max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags.`);

/** The editable fields and their limits, for the editor and the server. */
export const journalContentSchema = z.object({
  date: entryDateSchema,
  title: textSchema(MAX_ENTRY_TITLE_LENGTH).default(''),
  body: textSchema(MAX_ENTRY_BODY_LENGTH).default(''),
  mood: moodSchema.nullable().default(null),
  tags: tagsSchema.default([]),
});
export type JournalContent = z.infer<typeof journalContentSchema>;

/** One revision of an entry. It has no length limits, so an invalid draft can be cached. */
export const journalVersionSchema = z.object({
  revision: idSchema,
  date: z.string(),
  title: z.string(),
  body: z.string(),
  mood: moodSchema.nullable(),
  tags: z.array(z.string()),
  updatedAt: instantSchema,
});
export type JournalVersion = z.infer<typeof journalVersionSchema>;

export const journalEntrySchema = journalVersionSchema.extend({
  id: idSchema,
  userId: ownerIdSchema,
  /** The number of revisions that lost a conflict and can be restored. */
  versionCount: z.int(),
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const baseRevisionsSchema = z
  .array(idSchema)
  .max(MAX_BASE_REVISION_COUNT);

export const journalWriteSchema = journalContentSchema.extend({
  updatedAt: instantSchema.refine(
    instant => Date.parse(instant) >= 0,
    'Use a time after 1970.',
  ),
  /** Chosen by the client, it makes the request idempotent. */
  revision: idSchema.optional(),
  /** The revisions that this write was edited from. Replacing one is not a conflict. */
  baseRevisions: baseRevisionsSchema.default([]),
});
export type JournalWrite = z.infer<typeof journalWriteSchema>;

/** The title, or else the start of the body's first line. Empty if both are blank. */
export function getEntryHeading({
  title,
  body,
}: Pick<JournalContent, 'title' | 'body'>): string {
  const [firstLine = ''] = (title.trim() || body.trim()).split('\n', 1);
  return truncateText(firstLine, MAX_ENTRY_TITLE_LENGTH);
}
