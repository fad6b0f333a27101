import * as z from 'zod';
import { idSchema, instantSchema, ownerIdSchema } from './common';

export const formatHandlerSchema = z.object({
  id: idSchema,
  userId: ownerIdSchema,
  mimeType: z.string(),
  /** The format as shown to the user, such as ".gpx". */
  formatName: z.string(),
  version: z.int(),
  status: z.enum(['proposed', 'approved', 'active', 'rejected']),
  /** JavaScript that defines `read(file)`. */
  code: z.string(),
  createdAt: instantSchema,
});
export type FormatHandler = z.infer<typeof formatHandlerSchema>;

/** The start of what a proposed handler extracted from the complete file. */
const handlerPreviewSchema = z.object({
  text: z.string(),
  tables: z.array(
    z.object({
      name: z.string(),
      rowCount: z.int(),
      columnNames: z.array(z.string()),
    }),
  ),
});
export type HandlerPreview = z.infer<typeof handlerPreviewSchema>;

export const handlerApprovalSchema = z.object({
  kind: z.literal('approve_handler'),
  handlerId: idSchema,
  formatName: z.string(),
  fileName: z.string(),
  code: z.string(),
  preview: handlerPreviewSchema,
});
export type HandlerApproval = z.infer<typeof handlerApprovalSchema>;
