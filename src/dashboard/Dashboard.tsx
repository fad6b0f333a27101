import type {
  CardAction,
  DashboardComponent,
  Placeholder,
} from '@binnacle/protocol';
import { useMemo, type ReactElement } from 'react';
import { EvidenceHost } from './citations/EvidenceHost';
import { citationsIn, indexSources } from './citations/sources';
import { DashboardContext } from './dashboardContext';
import { Grid } from './grid/Grid';
import { slotsOf } from './grid/slots';

interface DashboardProps {
  components: readonly DashboardComponent[];
  /** Places held for components that are still on their way. */
  placeholders?: readonly Placeholder[];
  onAction: (action: CardAction) => void;
}

export function Dashboard({
  components,
  placeholders,
  onAction,
}: DashboardProps): ReactElement | null {
  const context = useMemo(
    () => ({ ...indexSources(citationsIn(slotsOf(components))), onAction }),
    [components, onAction],
  );
  const slots = slotsOf(components, placeholders);
  if (slots.length === 0) {
    return null;
  }
  return (
    <DashboardContext value={context}>
      <EvidenceHost>
        <Grid slots={slots} />
      </EvidenceHost>
    </DashboardContext>
  );
}
