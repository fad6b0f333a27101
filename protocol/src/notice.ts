import * as z from 'zod';

/** Something that whoever runs the server wants its users to know. */
const noticeSchema = z.object({
  title: z.string(),
  text: z.string(),
  /** Questions worth trying on this server. */
  questions: z.array(z.string()),
  links: z.array(z.object({ label: z.string(), url: z.string() })),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeReplySchema = z.object({ notice: noticeSchema.optional() });
