import { formatFileSize } from '@binnacle/protocol';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import type { Source } from '../../evidence/source';
import { joinPieces, type Piece } from '../../evidence/view';
import type { Progress, StepContext, StepResult } from '../tool';
import { describeImages } from './describeImages';
import {
  createOmissionsNotice,
  createTablesCard,
  createUnreadableProblem,
} from './fileCards';
import { loadFileLabels } from './labels';
import { loadSources, type SourceRequest } from './loadSources';

interface FileRequest extends SourceRequest {
  /** By default, an answer that quotes some files omits the tables of the others. */
  listsAllTables?: boolean;
  /** Receives the files that have text. It is not called when none has. */
  writeFromSources(sources: Source[]): Promise<Piece>;
}

function describeFiles(files: TaskAttachment[]): Progress {
  return {
    summary: files.length > 1 ? `${files.length} files` : files[0]?.fileName,
    details: files.map(({ fileName, sizeBytes }) => ({
      label: fileName,
      value: formatFileSize(sizeBytes),
    })),
  };
}

function selectQuotedFiles(
  files: TaskAttachment[],
  written?: Piece,
): TaskAttachment[] {
  const quoted = files.filter(({ id }) =>
    written?.citations?.some(
      ({ attachmentId, quotes }) => attachmentId === id && quotes.length > 0,
    ),
  );
  return quoted.length > 0 ? quoted : files;
}

/** Builds one result from the text, images and table sizes of `files`, and lists what was not read. */
export async function answerFromFiles(
  request: FileRequest,
  step: StepContext,
): Promise<StepResult> {
  const { reader, files, writeFromSources } = request;
  step.report(describeFiles(files));
  const getLabel = await loadFileLabels(step.language, step.model);
  const texts = await loadSources(request, getLabel);
  const [written, images] = await Promise.all([
    texts.sources.length > 0 ? writeFromSources(texts.sources) : undefined,
    describeImages(reader, files, step, getLabel),
  ]);
  const omissions = [...texts.omissions, ...images.omissions];

  if (!written && images.pieces.length === 0) {
    throw createUnreadableProblem(omissions, getLabel);
  }
  // "No answer in the sources" would contradict an answer taken from an image.
  const isSuperseded = images.pieces.length > 0 && !written?.findings?.length;
  const tableFiles = request.listsAllTables
    ? files
    : selectQuotedFiles(files, written);
  return joinPieces(
    [
      ...(written && !isSuperseded ? [written] : []),
      ...images.pieces,
      ...createTablesCard(tableFiles, step.task.locale, getLabel),
      ...createOmissionsNotice('notRead', omissions, getLabel),
    ],
    [],
  );
}
