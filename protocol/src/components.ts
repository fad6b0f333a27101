import * as z from 'zod';
import { citationSchema } from './citations';
import { detailSchema, idSchema } from './common';

/**
 * A wall-clock date, only as precise as its source: 2027, 2027-01, 2027-01-07
 * or 2027-01-07T14:00. It is shown as written, in no other time zone.
 */
export const WALL_DATE = /^\d{4}(-\d{2}(-\d{2}(T\d{2}:\d{2}(:\d{2})?)?)?)?$/;

const citationIds = z.array(z.string());

const annotations = {
  caption: z.string().optional(),
  citations: citationIds.optional(),
  /** Shown under "How this was computed". */
  method: z.array(detailSchema).optional(),
};

/** A button on a card. Only code sets one, never the model. */
const cardActionSchema = z.object({
  kind: z.enum([
    'open_permissions',
    'open_workspace',
    'open_memory',
    'enable_memory',
    'open_journal_entry',
    'open_attachment',
  ]),
  label: z.string(),
  targetId: z.string().optional(),
  /** For `open_attachment`, the citation whose quotes are highlighted. */
  citationId: z.string().optional(),
});
export type CardAction = z.infer<typeof cardActionSchema>;

const cardSchema = z.object({
  title: z.string(),
  /** Markdown, with citation marks. */
  body: z.string(),
  /** `notice` says what is missing; `unchecked` is the model's own writing. */
  tone: z.enum(['lead', 'notice', 'unchecked']).optional(),
  action: cardActionSchema.optional(),
  ...annotations,
});
export type CardPayload = z.infer<typeof cardSchema>;

const cellSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type Cell = z.infer<typeof cellSchema>;

/** `date` cells are wall dates; a `year` is a number shown without grouping. */
const cellTypeSchema = z.enum(['text', 'number', 'date', 'year']);
export type CellType = z.infer<typeof cellTypeSchema>;

const tableSchema = z.object({
  title: z.string(),
  columns: z.array(z.string()).min(1),
  rows: z.array(z.array(cellSchema)),
  /** One per column. Inferred from the cells when absent. */
  columnTypes: z.array(cellTypeSchema).optional(),
  /** One list per row. */
  rowCitations: z.array(citationIds).optional(),
  ...annotations,
});
export type TablePayload = z.infer<typeof tableSchema>;

const pointSchema = z.object({
  x: z.union([z.string(), z.number()]),
  /** Null is a gap. */
  y: z.number().nullable(),
  low: z.number().optional(),
  high: z.number().optional(),
});
export type ChartPoint = z.infer<typeof pointSchema>;

export const FORECAST_SERIES = 'Forecast';

const chartSchema = z.object({
  title: z.string(),
  kind: z.enum(['line', 'bar']),
  series: z.array(z.object({ name: z.string(), points: z.array(pointSchema) })),
  /** On a time axis each x is a wall date. Inferred when absent. */
  axis: z.enum(['time', 'number', 'category']).optional(),
  unit: z.string().optional(),
  ...annotations,
});
export type ChartPayload = z.infer<typeof chartSchema>;

const metricSchema = z.object({
  label: z.string(),
  value: z.number(),
  unit: z.string(),
  isYear: z.boolean().optional(),
  delta: z.number().optional(),
  /** What the delta is measured against, such as "since December". */
  deltaLabel: z.string().optional(),
  ...annotations,
});
export type MetricPayload = z.infer<typeof metricSchema>;

const timelineSchema = z.object({
  title: z.string(),
  items: z.array(
    z.object({
      at: z.string().regex(WALL_DATE),
      label: z.string(),
      citations: citationIds.optional(),
    }),
  ),
  ...annotations,
});
export type TimelinePayload = z.infer<typeof timelineSchema>;

export const contentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('card'), payload: cardSchema }),
  z.object({ type: z.literal('table'), payload: tableSchema }),
  z.object({ type: z.literal('chart'), payload: chartSchema }),
  z.object({ type: z.literal('metric'), payload: metricSchema }),
  z.object({ type: z.literal('timeline'), payload: timelineSchema }),
  z.object({ type: z.literal('citations'), payload: z.array(citationSchema) }),
]);
export type ComponentContent = z.infer<typeof contentSchema>;
export type ComponentType = ComponentContent['type'];

/** A place held for the component with the same id. */
export const placeholderSchema = z.object({
  id: idSchema,
  type: z.string(),
  order: z.int(),
});
export type Placeholder = z.infer<typeof placeholderSchema>;

/**
 * The content is checked apart, with `contentSchema`, so that one broken
 * component spoils only its own tile.
 */
export const componentSchema = placeholderSchema.extend({
  messageId: idSchema,
  payload: z.unknown(),
});
export type DashboardComponent = z.infer<typeof componentSchema>;
