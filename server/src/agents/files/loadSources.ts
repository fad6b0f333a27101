import type { AttachmentReader } from '../../attachments/attachmentReader';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import type { Source } from '../../evidence/source';
import { truncateParts } from '../../formats/text/truncateParts';
import type { FileLabels } from './labels';

/** A file, or part of one, that a step did not use. */
export interface Omission {
  fileName: string;
  reason: string;
}

export interface SourceRequest {
  reader: AttachmentReader;
  files: TaskAttachment[];
  /** The limit on the combined text, in characters. */
  maxTextLength: number;
}

export function countCharacters(sources: Source[]): number {
  return sources
    .flatMap(({ parts }) => parts)
    .reduce((count, { text }) => count + text.length, 0);
}

/** Loads the text of `files` in order, and records the reason for each file that yields none. */
export async function loadSources(
  { reader, files, maxTextLength }: SourceRequest,
  getLabel: FileLabels,
): Promise<{ sources: Source[]; omissions: Omission[] }> {
  const sources: Source[] = [];
  const omissions: Omission[] = [];
  let remainingLength = maxTextLength;

  for (const file of files) {
    const { fileName } = file;
    if (file.state !== 'ready') {
      const reason = file.error ?? getLabel('unsupported');
      omissions.push({ fileName, reason });
      continue;
    }
    if (remainingLength <= 0) {
      omissions.push({ fileName, reason: getLabel('overLimit') });
      continue;
    }
    const source = truncateParts(
      await reader.loadSource(file),
      remainingLength,
    );
    const length = countCharacters([source]);
    remainingLength -= length;
    if (length > 0) {
      sources.push(source);
    } else if (!file.hasImage) {
      omissions.push({ fileName, reason: getLabel('noText') });
    }
  }
  return { sources, omissions };
}
