import type { AgentStep, Detail } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { agents, Banner, Sheet } from '../../../components';
import { DetailList } from '../../../components/DetailList';
import { formatDuration } from '../../../format';

interface StepSheetProps {
  step: AgentStep;
  state: string;
  onClose(): void;
}

function getDurationDetails({ startedAt, endedAt }: AgentStep): Detail[] {
  if (!endedAt) {
    return [];
  }
  const elapsed = Date.parse(endedAt) - Date.parse(startedAt);
  return [{ label: 'Time taken', value: formatDuration(elapsed) }];
}

/** What a step did: its queries, the pages it read, the rows it used. */
export function StepSheet({
  step,
  state,
  onClose,
}: StepSheetProps): ReactElement {
  const agent = agents[step.agent];
  return (
    <Sheet
      title={step.name}
      subtitle={`${agent.label} agent · ${state}`}
      icon={agent.icon}
      onClose={onClose}
    >
      {step.error !== undefined && (
        <Banner tone="danger" message={step.error} />
      )}
      <DetailList details={[...step.details, ...getDurationDetails(step)]} />
    </Sheet>
  );
}
