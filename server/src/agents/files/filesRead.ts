import * as z from 'zod';
import type { AttachmentReader } from '../../attachments/attachmentReader';
import { selectAttachments } from '../../attachments/selectAttachments';
import { ANSWER_SLOT } from '../../evidence/view';
import { writeAnswer } from '../../evidence/writeAnswer';
import type { Tool } from '../tool';
import { answerFromFiles } from './answerFromFiles';

export function createFilesRead(
  reader: AttachmentReader,
): Tool<{ topic: string; file: string }> {
  return {
    id: 'files.read',
    agent: 'files',
    name: 'Read attachments',
    purpose:
      'Reads the files you attach, to answer from them. Denying it keeps every tool out of them.',
    activity: 'Reading',
    usage:
      'Answers from attached documents or pictures. topic: keywords to find. file: its name, or "" for all.',
    arguments: z.object({ topic: z.string(), file: z.string() }),
    suits: ({ attachments }) => attachments.length > 0,
    slots: () => [ANSWER_SLOT],
    intent: () => ({ reads: ['files'] }),

    run: ({ topic, file }, step) =>
      answerFromFiles(
        {
          reader,
          files: selectAttachments(step.task.attachments, file),
          writeFromSources: sources => writeAnswer({ topic, sources }, step),
        },
        step,
      ),
  };
}
