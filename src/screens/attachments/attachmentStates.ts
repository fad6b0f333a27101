import {
  formatFileSize,
  type Attachment,
  type AttachmentState,
} from '@binnacle/protocol';
import type { IconName } from '../../components';

const STATE_LABELS: Record<AttachmentState, string> = {
  uploading: 'Uploading',
  processing: 'Processing',
  ready: 'Ready',
  unsupported: 'Unsupported',
  failed: 'Failed',
};

/** A state without an icon shows a spinner. */
export const STATE_ICONS: Partial<Record<AttachmentState, IconName>> = {
  ready: 'document-text-outline',
  unsupported: 'help-circle-outline',
  failed: 'alert-circle-outline',
};

export function formatStatus(state: AttachmentState, detail: string): string {
  return `${STATE_LABELS[state]} · ${detail}`;
}

export function getStatusDetail({ error, sizeBytes }: Attachment): string {
  return error ?? formatFileSize(sizeBytes);
}
