import { text } from 'node:stream/consumers';
import { Problem } from '../../problem';
import { iterateZipEntries } from '../archive/archiveEntries';
import { createLockedProblem, runParser } from '../problems';

export const MAX_PACKAGE_BYTES = 300 * 2 ** 20;

const ZIP_SIGNATURE = 'PK';
/** The stream that holds an encrypted docx, pptx or xlsx within a compound file. */
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

/** Throws a Problem if an Office, OpenDocument or EPUB file is encrypted, truncated or too large when unpacked. */
export async function validatePackage(
  bytes: Buffer,
  subject: string,
): Promise<void> {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    await runParser(subject, () => validateEntries(bytes, subject));
  } else if (bytes.includes(ENCRYPTED_STREAM_NAME)) {
    throw createLockedProblem(subject);
  }
}

async function validateEntries(bytes: Buffer, subject: string): Promise<void> {
  let totalBytes = 0;
  for await (const {
    path,
    declaredBytes,
    isEncrypted,
    openStream,
  } of iterateZipEntries(bytes)) {
    totalBytes += declaredBytes;
    if (totalBytes > MAX_PACKAGE_BYTES) {
      throw new Problem(
        'too_large',
        `The ${subject} is larger than ${MAX_PACKAGE_BYTES / 2 ** 20} MB when unpacked.`,
        422,
      );
    }
    if (
      isEncrypted ||
      (path === 'META-INF/manifest.xml' &&
        (await text(await openStream())).includes(':encryption-data'))
    ) {
      throw createLockedProblem(subject);
    }
    // Books without DRM list only their obfuscated fonts in this file.
    if (
      path === 'META-INF/encryption.xml' &&
      /\.x?html?"/.test(await text(await openStream()))
    ) {
      throw new Problem(
        'file_locked',
        'The book is locked with copy protection (DRM).',
      );
    }
  }
}
