import * as z from 'zod';

/** The most sentences that one claim or row may rest on. */
export const MAX_CITED = 6;

const ids = z.array(z.int()).max(MAX_CITED);

// Ids come first, so that the model has chosen its sentences before it writes.
export const claimReply = z.object({ ids, text: z.string() });
export type ClaimReply = z.infer<typeof claimReply>;

export const figureReply = z.object({
  id: z.int(),
  label: z.string(),
  value: z.string(),
});
export type FigureReply = z.infer<typeof figureReply>;

export const eventReply = z.object({
  id: z.int(),
  date: z.string(),
  label: z.string(),
});
export type EventReply = z.infer<typeof eventReply>;

export const tableReply = z.object({
  title: z.string(),
  columns: z.array(z.string()).max(6),
  rows: z.array(z.object({ ids, cells: z.array(z.string()).max(6) })).max(10),
});
export type TableReply = z.infer<typeof tableReply>;

export const chartReply = z.object({
  title: z.string(),
  points: z
    .array(z.object({ id: z.int(), x: z.string(), y: z.string() }))
    .max(24),
});
export type ChartReply = z.infer<typeof chartReply>;
