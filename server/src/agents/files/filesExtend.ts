import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import type { HandlerApproval } from '@binnacle/protocol';
import * as z from 'zod';
import type { AttachmentReader } from '../../attachments/attachmentReader';
import { buildHandler } from '../../formatHandlers/buildHandler';
import {
  activateHandler,
  EXTEND_TOOL_ID,
  proposeHandler,
} from '../../formatHandlers/handlers';
import type { Isolation } from '../../isolation/isolation';
import type { StepResult, Tool } from '../tool';

function activateApproved({
  handlerId,
  formatName,
  fileName,
}: HandlerApproval): StepResult {
  return {
    tiles: [],
    findings: [],
    summary: `${formatName} handler added`,
    details: [{ label: 'Built from', value: fileName }],
    commit: scope => activateHandler(scope, handlerId),
  };
}

export function createFilesExtend(
  reader: AttachmentReader,
  isolation: Isolation,
): Tool<{ attachmentId: string }> {
  return {
    id: EXTEND_TOOL_ID,
    agent: 'files',
    name: 'Format Extension',
    purpose:
      'Writes a small reader for an unfamiliar file format. It runs sealed off from the network and your other files, and is kept only if you approve it.',
    activity: 'Building a handler',
    // The run adds this step itself, before planning; see prepareAttachments.
    usage: '',
    suits: () => false,
    arguments: z.object({ attachmentId: z.string() }),
    slots: () => [],
    intent: () => ({ reads: ['files'] }),

    async run({ attachmentId }, step) {
      if (step.confirmedAction?.kind === 'approve_handler') {
        return activateApproved(step.confirmedAction);
      }
      const file = step.task.attachments.find(({ id }) => id === attachmentId);
      if (file?.state !== 'unsupported') {
        // Another run activated a handler while this step awaited permission.
        return { tiles: [], findings: [], summary: 'Already handled' };
      }
      const { fileName, mimeType } = file;
      const formatName = extname(fileName).toLowerCase() || mimeType;
      const bytes = await reader.loadOriginal(file);
      const { code, preview } = await buildHandler(
        isolation,
        { formatName, bytes },
        step,
      );
      const handlerId = randomUUID();
      return {
        confirm: {
          kind: 'approve_handler',
          handlerId,
          formatName,
          fileName,
          code,
          preview,
        },
        commit: scope =>
          proposeHandler(scope, { id: handlerId, mimeType, formatName, code }),
      };
    },
  };
}
