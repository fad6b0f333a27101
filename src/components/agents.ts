import type { Agent } from '@binnacle/protocol';
import type { IconName } from './Icon';

/** How each specialist is named and pictured. */
export const agents: Record<Agent, { label: string; icon: IconName }> = {
  research: { label: 'Research', icon: 'globe-outline' },
  summarise: { label: 'Summarise', icon: 'reader-outline' },
  weather: { label: 'Weather', icon: 'partly-sunny-outline' },
  data: { label: 'Data', icon: 'stats-chart-outline' },
  journal: { label: 'Journal', icon: 'book-outline' },
  files: { label: 'Files', icon: 'document-attach-outline' },
  device: { label: 'Device', icon: 'folder-open-outline' },
};
