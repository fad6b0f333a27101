import type { DirectoryEntry } from '@binnacle/protocol';
import { pickDirectory } from '@react-native-documents/picker';
import type { FileStat } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';
import { ExplainedError } from '../../api/httpErrors';
import { ignoreCancellation } from './pickerErrors';

/** Undefined if the user cancels. */
export async function pickPersistentDirectory(): Promise<
  { uri: string; bookmark: string } | undefined
> {
  const response = await pickDirectory({ requestLongTermAccess: true }).catch(
    ignoreCancellation,
  );
  if (response?.bookmarkStatus === 'error') {
    throw new ExplainedError(
      'Your phone won’t let Binnacle keep that folder. Choose another.',
    );
  }
  return response;
}

export function toDirectoryEntry({
  filename,
  type,
  size,
}: FileStat): DirectoryEntry {
  return { name: filename, type, sizeBytes: size };
}

/** Keeps the extension of `name`, from which Android derives the MIME type. */
export function createTemporaryName(name: string): string {
  const extension = /\.\w+$/.exec(name)?.[0] ?? '';
  return `binnacle-${uuid()}${extension}`;
}
