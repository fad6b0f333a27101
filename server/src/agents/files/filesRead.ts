import * as z from 'zod';
import type { AttachmentReader } from '../../attachments/attachmentReader';
import { selectAttachments } from '../../attachments/selectAttachments';
import type { Source } from '../../evidence/source';
import { ANSWER_SLOT, joinPieces, type Piece } from '../../evidence/view';
import { writeAnswer } from '../../evidence/writeAnswer';
import type { Isolation } from '../../isolation/isolation';
import type { StepContext, Tool } from '../tool';
import { answerFromFiles } from './answerFromFiles';
import { createOmissionsNotice } from './fileCards';
import { loadFileLabels } from './labels';
import { countCharacters } from './loadSources';

const MAX_TEXT_LENGTH = 10_000_000;
/** Ranking more characters than this would block the event loop. */
const MAX_IN_PROCESS_LENGTH = 150_000;
const RANKING_TIMEOUT_MS = 60_000;

async function searchSources(
  isolation: Isolation,
  { topic, sources }: { topic: string; sources: Source[] },
  step: StepContext,
): Promise<Piece> {
  const { language, model, signal, task } = step;
  const relevantSources =
    countCharacters(sources) > MAX_IN_PROCESS_LENGTH
      ? await isolation.run(
          'selectRelevantText',
          { sources, language, query: `${topic} ${task.question}` },
          { timeoutMs: RANKING_TIMEOUT_MS, signal },
        )
      : sources;
  const answer = await writeAnswer({ topic, sources: relevantSources }, step);
  const getLabel = await loadFileLabels(language, model);
  const truncations = sources
    .filter(({ truncated }) => truncated)
    .map(({ title }) => ({
      fileName: title,
      reason: getLabel('truncated'),
    }));
  return joinPieces(
    [answer, ...createOmissionsNotice('partlyRead', truncations, getLabel)],
    [],
  );
}

export function createFilesRead(
  reader: AttachmentReader,
  isolation: Isolation,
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
          maxTextLength: MAX_TEXT_LENGTH,
          writeFromSources: sources =>
            searchSources(isolation, { topic, sources }, step),
        },
        step,
      ),
  };
}
