import { posix } from 'node:path';
import type { TaskAttachment } from './taskAttachments';

function matchesName({ fileName }: TaskAttachment, name: string): boolean {
  const { base, name: stem } = posix.parse(fileName);
  return [fileName, base, stem].some(
    candidate => candidate.toLowerCase() === name.trim().toLowerCase(),
  );
}

/** Replaces each archive in `selected` with its members. */
function expandArchives(
  selected: TaskAttachment[],
  all: TaskAttachment[],
): TaskAttachment[] {
  const files = selected.flatMap(attachment => {
    const members = all.filter(({ archiveId }) => archiveId === attachment.id);
    return members.length > 0 ? members : [attachment];
  });
  return [...new Set(files)];
}

/** Keeps the files of the newest message among `files`. */
function keepLatestMessage(files: TaskAttachment[]): TaskAttachment[] {
  const latest = Math.max(...files.map(file => file.messagePosition));
  return files.filter(({ messagePosition }) => messagePosition === latest);
}

/**
 * Resolves a planner's file argument, with archives expanded to their members.
 * A name sent twice means the newer file; an empty or unknown name means all files.
 */
export function selectAttachments(
  all: TaskAttachment[],
  name: string,
): TaskAttachment[] {
  const named = all.filter(attachment => matchesName(attachment, name));
  return expandArchives(named.length > 0 ? keepLatestMessage(named) : all, all);
}
