import { isWebAddress } from '../../platform/openLink';
import { usePlatform } from '../../platform/platform';
import { useDashboard } from '../dashboardContext';
import type { Source } from './sources';

interface Opener {
  label: string;
  open: () => void;
}

/** Returns the action that opens `source`, or undefined if it has no valid target. */
export function useSourceOpener(source: Source): Opener | undefined {
  const platform = usePlatform();
  const { onAction } = useDashboard();
  const [{ id: citationId, url, attachmentId, journalEntryId: targetId }] =
    source.citations;
  if (isWebAddress(url)) {
    return { label: 'Open page', open: () => void platform.openLink(url) };
  }
  if (targetId) {
    const label = 'Open journal entry';
    const kind = 'open_journal_entry';
    return { label, open: () => onAction({ kind, label, targetId }) };
  }
  if (attachmentId) {
    const label = 'Open file';
    const kind = 'open_attachment';
    return {
      label,
      open: () => onAction({ kind, label, targetId: attachmentId, citationId }),
    };
  }
  return undefined;
}
