import { usePlatform } from '../../platform/platform';
import { useDashboard } from '../dashboardContext';
import { isWebAddress, type Source } from './sources';

interface Opener {
  label: string;
  open: () => void;
}

/** How to go to a source. A file has nowhere to go: its quotes are the evidence. */
export function useSourceOpener(source: Source): Opener | undefined {
  const platform = usePlatform();
  const { onAction } = useDashboard();
  const [{ url, journalEntryId: targetId }] = source.citations;
  if (isWebAddress(url)) {
    return { label: 'Open page', open: () => void platform.openLink(url) };
  }
  if (targetId) {
    const label = 'Open journal entry';
    const kind = 'open_journal_entry';
    return { label, open: () => onAction({ kind, label, targetId }) };
  }
  return undefined;
}
