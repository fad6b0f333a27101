/** An allowed `path` is canonical: relative to the folder, and "" for the folder itself. */
export type PathCheck =
  { allowed: true; path: string } | { allowed: false; reason: string };

export const MAX_PATH_LENGTH = 1024;

/** Control characters, lone surrogates and bidirectional overrides misrepresent a displayed path. */
const UNPRINTABLE = /[\p{Cc}\p{Surrogate}\u202a-\u202e\u2066-\u2069]/u;
/** A backslash, or a percent-encoded dot, separator, percent sign, NUL or overlong sequence. */
const ENCODED_FORM = /\\|%(2e|2f|5c|25|00|c0|c1|u[\da-f]{4})/i;
/** Windows ignores trailing dots and spaces, so ".. " and "..." count as "..". */
const PARENT_SEGMENT = /^[. ]+$/;
/** A home directory, a drive letter or a URI scheme. */
const FOREIGN_ROOT = /^(~[\w-]*(\/|$)|[a-z]:|[a-z][a-z\d+.-]*:(\/|$))/i;

export function splitPath(path: string): string[] {
  return path.split('/').filter(segment => segment !== '' && segment !== '.');
}

export function describeOutsidePath(path: string): string {
  return `“${path}” is outside your workspace folder.`;
}

/** Undefined if `path` is absolute and not under `folderPath`. */
function toRelativePath(folderPath: string, path: string): string | undefined {
  const segments = splitPath(path);
  if (!path.startsWith('/')) {
    return segments.join('/');
  }
  const folderSegments = splitPath(folderPath);
  const isInside =
    folderPath.startsWith('/') &&
    folderSegments.every((segment, index) => segment === segments[index]);
  return isInside ? segments.slice(folderSegments.length).join('/') : undefined;
}

function escapesFolder(relativePath: string): boolean {
  return (
    relativePath.startsWith('/') ||
    FOREIGN_ROOT.test(relativePath) ||
    splitPath(relativePath).some(segment => PARENT_SEGMENT.test(segment))
  );
}

/**
 * Decides lexically whether `path` is inside `folderPath`. If `folderPath` is
 * not absolute, as in a browser, every absolute `path` is refused.
 */
export function checkWorkspacePath(
  folderPath: string,
  path: string,
): PathCheck {
  if (path.length > MAX_PATH_LENGTH) {
    return { allowed: false, reason: 'That path is too long.' };
  }
  // NFKC maps look-alikes, such as full-width dots and slashes, to ASCII.
  if (UNPRINTABLE.test(path) || ENCODED_FORM.test(path.normalize('NFKC'))) {
    return {
      allowed: false,
      reason:
        'That path has a backslash, or an encoded or hidden character, so it could lead outside your workspace folder.',
    };
  }
  const relativePath = toRelativePath(folderPath, path);
  if (
    relativePath === undefined ||
    escapesFolder(relativePath.normalize('NFKC'))
  ) {
    return { allowed: false, reason: describeOutsidePath(path) };
  }
  return { allowed: true, path: relativePath };
}
