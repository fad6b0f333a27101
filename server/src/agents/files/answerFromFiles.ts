import { formatFileSize } from '@binnacle/protocol';
import type { AttachmentReader } from '../../attachments/attachmentReader';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import type { Source } from '../../evidence/source';
import { joinPieces, type Piece } from '../../evidence/view';
import { Problem } from '../../problem';
import type { Progress, StepContext, StepResult } from '../tool';
import { describeImages } from './describeImages';
import {
  createOmissionsNotice,
  createTablesCard,
  formatOmissions,
} from './fileCards';
import { loadFileLabels } from './labels';
import { loadSources } from './loadSources';

interface FileRequest {
  reader: AttachmentReader;
  files: TaskAttachment[];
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

/** Builds one result from the text, images and table sizes of `files`, and lists what was not read. */
export async function answerFromFiles(
  { reader, files, writeFromSources }: FileRequest,
  step: StepContext,
): Promise<StepResult> {
  step.report(describeFiles(files));
  const formatLabel = await loadFileLabels(step.language, step.model);
  const texts = await loadSources(reader, files, formatLabel);
  const [written, images] = await Promise.all([
    texts.sources.length > 0 ? writeFromSources(texts.sources) : undefined,
    describeImages(reader, files, step, formatLabel),
  ]);
  const truncations = texts.sources
    .filter(({ truncated }) => truncated)
    .map(({ title }) => ({
      fileName: title,
      reason: formatLabel('truncated'),
    }));
  const omissions = [...texts.omissions, ...images.omissions, ...truncations];

  if (!written && images.pieces.length === 0) {
    const reasons = formatOmissions(omissions, formatLabel).join(' ');
    throw new Problem('files_unreadable', reasons || formatLabel('noText'));
  }
  // "No answer in the sources" would contradict an answer taken from an image.
  const isSuperseded = images.pieces.length > 0 && !written?.findings?.length;
  return joinPieces(
    [
      ...(written && !isSuperseded ? [written] : []),
      ...images.pieces,
      ...createTablesCard(files, step.task.locale, formatLabel),
      ...createOmissionsNotice(omissions, formatLabel),
    ],
    [],
  );
}
