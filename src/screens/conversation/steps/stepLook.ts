import type { AgentStep } from '@binnacle/protocol';
import { agents, type IconName } from '../../../components';
import type { ColorName } from '../../../theme';

export interface StepLook {
  label: string;
  /** Takes the label's place on a phone. */
  brief?: string;
  /** The step's state in words. */
  state: string;
  /** Absent while it works, when a spinner stands there. */
  mark?: { name: IconName; color: ColorName };
}

export const PLANNING: StepLook = { label: 'Planning', state: 'Working' };
export const FINISHING: StepLook = { label: 'Finishing', state: 'Working' };

function joined(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function stepLook(step: AgentStep, waiting: boolean): StepLook {
  const { label: agent } = agents[step.agent];
  switch (step.status) {
    case 'pending':
      return waiting
        ? {
            label: step.activity,
            state: 'Waiting for you',
            mark: { name: 'lock-closed', color: 'quiet' },
          }
        : { label: joined(step.activity, step.summary), state: 'Working' };
    case 'done':
      return {
        label: joined(agent, step.summary),
        brief: step.summary,
        state: 'Done',
        mark: { name: 'checkmark-circle', color: 'success' },
      };
    case 'denied':
      return {
        label: joined(agent, 'Denied'),
        state: 'Denied',
        mark: { name: 'ban', color: 'danger' },
      };
    case 'error':
      return {
        label: joined(agent, 'Not finished'),
        state: 'Not finished',
        mark: { name: 'alert-circle', color: 'danger' },
      };
  }
}
