import type { TaskAttachment } from './taskAttachments';

const MAX_EARLIER_FILES = 5;

/** The planner's lines on the files. Member paths and column names are file content, so they are omitted. */
export function describeAttachments(all: TaskAttachment[]): string[] {
  function describeUpload(upload: TaskAttachment): string {
    const hasTable = all.some(
      ({ id, archiveId, tables }) =>
        (archiveId ?? id) === upload.id && tables.length > 0,
    );
    const name = JSON.stringify(upload.fileName);
    return hasTable ? `${name} (table)` : name;
  }

  const uploads = all.filter(({ archiveId }) => !archiveId);
  const groups = {
    Attached: uploads.filter(({ isCurrent }) => isCurrent),
    'Attached earlier': uploads
      .filter(({ isCurrent }) => !isCurrent)
      .slice(0, MAX_EARLIER_FILES),
  };
  return Object.entries(groups)
    .filter(([, files]) => files.length > 0)
    .map(
      ([label, files]) => `${label}: ${files.map(describeUpload).join(', ')}`,
    );
}
