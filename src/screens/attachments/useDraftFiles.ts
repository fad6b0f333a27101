import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../services';
import type { Upload } from '../../stores/attachments';

/** The stored attachments and the unfinished uploads of the draft `draftKey`. */
export function useDraftFiles(draftKey: string): {
  attachmentIds: string[];
  uploads: Upload[];
} {
  const { attachments, drafts } = useServices();
  const attachmentIds = useStore(
    drafts.store,
    all => all[draftKey]?.attachmentIds,
  );
  const uploads = useStore(
    attachments.uploads,
    useShallow(all => all.filter(upload => upload.draftKey === draftKey)),
  );
  return { attachmentIds: attachmentIds ?? [], uploads };
}
