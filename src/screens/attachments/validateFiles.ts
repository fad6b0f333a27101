import {
  ATTACHMENT_COUNT_MESSAGE,
  describeOversizeFile,
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
} from '@binnacle/protocol';
import type { PickedFile } from '../../platform/files';

/** Splits `files` into those that fit the size limit and `freeSlotCount`, and messages for the rest. */
export function validateFiles(
  files: PickedFile[],
  freeSlotCount: number,
): { accepted: PickedFile[]; errors: string[] } {
  const accepted: PickedFile[] = [];
  const excessNames: string[] = [];
  const errors: string[] = [];
  for (const file of files) {
    const { name, sizeBytes = 0 } = file;
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      errors.push(
        describeOversizeFile(`${name} (${formatFileSize(sizeBytes)})`),
      );
    } else if (accepted.length < freeSlotCount) {
      accepted.push(file);
    } else {
      excessNames.push(name);
    }
  }
  if (excessNames.length > 0) {
    const [firstName, ...otherNames] = excessNames;
    const names =
      otherNames.length > 0
        ? `${firstName} and ${otherNames.length} more`
        : firstName;
    errors.push(`${ATTACHMENT_COUNT_MESSAGE} Left out: ${names}.`);
  }
  return { accepted, errors };
}
