import * as z from 'zod';
import type { AttachmentReader } from '../../attachments/attachmentReader';
import { selectAttachments } from '../../attachments/selectAttachments';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import type { Source } from '../../evidence/source';
import { summarise } from '../../evidence/summarise';
import { ANSWER_SLOT, type Piece } from '../../evidence/view';
import { truncateParts } from '../../formats/text/truncateParts';
import { Problem } from '../../problem';
import { answerFromFiles } from '../files/answerFromFiles';
import type { Tool } from '../tool';

/** About 300 pages of prose. */
const MAX_TEXT_LENGTH = 1_000_000;
const MAX_TABLE_TEXT_LENGTH = 20_000;

/** Summarising every row of a large table would take up to a hundred model calls. */
function limitTableText(source: Source, files: TaskAttachment[]): Source {
  const file = files.find(({ id }) => id === source.attachmentId);
  return file?.tables.length
    ? truncateParts(source, MAX_TABLE_TEXT_LENGTH)
    : source;
}

export function createSummariseDocument(
  reader: AttachmentReader,
): Tool<{ file: string }> {
  return {
    id: 'summarise.document',
    agent: 'summarise',
    name: 'Summarise a document',
    purpose: 'Reads a file you attach from start to end, and summarises it.',
    activity: 'Summarising',
    usage: 'Summarises attached files. file: its name, or "" for all.',
    arguments: z.object({ file: z.string() }),
    suits: ({ attachments }) => attachments.length > 0,
    slots: () => [ANSWER_SLOT],
    intent: () => ({ reads: ['files'] }),

    run({ file }, step) {
      const selected = selectAttachments(step.task.attachments, file);
      // "Summarise this", sent with a file, does not mean the earlier files too.
      const current = selected.filter(({ isCurrent }) => isCurrent);
      const files = current.length > 0 ? current : selected;

      /** Tables and images get cards of their own, so they need no prose. */
      function ignoreMissingProse(error: unknown): Piece {
        const hasNoProse =
          error instanceof Problem && error.code === 'nothing_to_summarise';
        if (
          hasNoProse &&
          files.some(({ tables, hasImage }) => tables.length > 0 || hasImage)
        ) {
          return { tiles: [] };
        }
        throw error;
      }

      return answerFromFiles(
        {
          reader,
          files,
          maxTextLength: MAX_TEXT_LENGTH,
          listsAllTables: true,
          writeFromSources: sources =>
            summarise(
              sources.map(source => limitTableText(source, files)),
              step,
            ).catch(ignoreMissingProse),
        },
        step,
      );
    },
  };
}
