import type { AgentStep } from '@binnacle/protocol';
import { agents, type IconName } from '../../../components';
import type { ColorName } from '../../../theme';

export interface StepDisplay {
  label: string;
  /** Replaces `label` when several chips share a narrow row. */
  shortLabel?: string;
  /** The step's state in words. */
  state: string;
  /** Undefined while the step runs, when a spinner replaces it. */
  icon?: { name: IconName; color: ColorName };
}

export const PLANNING: StepDisplay = { label: 'Planning', state: 'Working' };
export const FINISHING: StepDisplay = { label: 'Finishing', state: 'Working' };

function joinLabels(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getStepDisplay(
  step: AgentStep,
  isWaiting: boolean,
): StepDisplay {
  // "Data" and a row count do not distinguish a forecast from an analysis.
  const isDataStep = step.agent === 'data';
  const subject = isDataStep ? step.name : agents[step.agent].label;
  switch (step.status) {
    case 'pending':
      return isWaiting
        ? {
            label: step.activity,
            state: 'Waiting for you',
            icon: { name: 'lock-closed', color: 'quiet' },
          }
        : { label: joinLabels(step.activity, step.summary), state: 'Working' };
    case 'done':
      return {
        label: joinLabels(subject, step.summary),
        shortLabel: isDataStep ? subject : step.summary,
        state: 'Done',
        icon: { name: 'checkmark-circle', color: 'success' },
      };
    case 'denied':
      return {
        label: joinLabels(subject, 'Denied'),
        state: 'Denied',
        icon: { name: 'ban', color: 'danger' },
      };
    case 'error':
      return {
        label: joinLabels(subject, 'Not finished'),
        state: 'Not finished',
        icon: { name: 'alert-circle', color: 'danger' },
      };
  }
}
