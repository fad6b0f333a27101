import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { ExplainedError } from '../../api/httpErrors';
import type { Files, PickedFile } from '../files';
import { uploadFile } from '../uploadFile';
import { ignoreCancellation } from './pickerErrors';

interface NativeFile {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

function toPickedFile(file: NativeFile): PickedFile {
  const name = file.name ?? 'Untitled';
  // Android rejects a multipart file without a content type.
  const type = file.type ?? 'application/octet-stream';
  return {
    name,
    sizeBytes: file.size ?? undefined,
    body: { uri: file.uri, name, type },
  };
}

/** Offers every file type, because a format handler can be built for any of them. */
async function pickDocuments(): Promise<PickedFile[]> {
  const files = await pick({ allowMultiSelection: true }).catch(
    ignoreCancellation,
  );
  return files?.map(toPickedFile) ?? [];
}

async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  if (errorCode) {
    throw new ExplainedError(
      errorCode === 'permission'
        ? 'Binnacle can’t open your photos. Allow it in your phone’s settings.'
        : 'Your photos couldn’t be opened. Try again.',
    );
  }
  return assets.flatMap(({ uri, fileName, type, fileSize }) =>
    uri ? toPickedFile({ uri, name: fileName, type, size: fileSize }) : [],
  );
}

export const phoneFiles: Files = { pickDocuments, pickPhotos, uploadFile };
