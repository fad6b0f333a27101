import { journalContentSchema } from '@binnacle/protocol';
import type { IconName } from '../../components';
import type { QueuedEdit } from '../../stores/journalQueue';
import type { ColorName } from '../../theme';

export type SaveStatus = 'saved' | 'saving' | 'local' | 'failed';

export const SAVE_STATUS_DISPLAY: Record<
  SaveStatus,
  { label: string; icon: IconName; color: ColorName }
> = {
  saved: { label: 'Saved', icon: 'checkmark-circle-outline', color: 'quiet' },
  saving: { label: 'Saving…', icon: 'cloud-upload-outline', color: 'quiet' },
  local: {
    label: 'Saved on this device',
    icon: 'cloud-offline-outline',
    color: 'quiet',
  },
  failed: {
    label: 'Not synced',
    icon: 'alert-circle-outline',
    color: 'danger',
  },
};

/** `edit` is the entry's latest queued edit, if it has one. */
export function getSaveStatus(
  edit: QueuedEdit | undefined,
  isOffline: boolean,
): SaveStatus {
  if (!edit || edit.isAcknowledged) {
    return 'saved';
  }
  if (edit.error || !journalContentSchema.safeParse(edit.entry).success) {
    return 'failed';
  }
  return isOffline ? 'local' : 'saving';
}
