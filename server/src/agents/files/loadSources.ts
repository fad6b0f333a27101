import type { AttachmentReader } from '../../attachments/attachmentReader';
import type { TaskAttachment } from '../../attachments/taskAttachments';
import type { Source } from '../../evidence/source';
import type { FileLabels } from './labels';

/** A file, or part of one, that a step did not use. */
export interface Omission {
  fileName: string;
  reason: string;
}

/** No further file is loaded once this many characters have been. */
const MAX_TOTAL_TEXT_LENGTH = 2_000_000;

/** Loads the text of `files` in order, and records the reason for each file that yields none. */
export async function loadSources(
  reader: AttachmentReader,
  files: TaskAttachment[],
  formatLabel: FileLabels,
): Promise<{ sources: Source[]; omissions: Omission[] }> {
  const sources: Source[] = [];
  const omissions: Omission[] = [];
  let totalLength = 0;

  for (const file of files) {
    const { fileName } = file;
    if (file.state !== 'ready') {
      const reason = file.error ?? formatLabel('unsupported');
      omissions.push({ fileName, reason });
      continue;
    }
    if (totalLength >= MAX_TOTAL_TEXT_LENGTH) {
      omissions.push({ fileName, reason: formatLabel('overLimit') });
      continue;
    }
    const source = await reader.loadSource(file);
    const length = source.parts.reduce((sum, { text }) => sum + text.length, 0);
    totalLength += length;
    if (length > 0) {
      sources.push(source);
    } else if (!file.hasImage) {
      omissions.push({ fileName, reason: formatLabel('noText') });
    }
  }
  return { sources, omissions };
}
