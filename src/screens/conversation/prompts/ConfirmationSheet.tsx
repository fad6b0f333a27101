import type { ConfirmationPrompt } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { agents, DecisionButtons, Sheet } from '../../../components';
import { HandlerApprovalSheet } from '../../formatHandlers/HandlerApprovalSheet';
import { Disclosure } from './Disclosure';

interface ConfirmationSheetProps {
  prompt: ConfirmationPrompt;
  disabled: boolean;
  onAnswer(confirmed: boolean): void;
  onClose(): void;
}

export function ConfirmationSheet({
  prompt,
  disabled,
  onAnswer,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { action, outgoing } = prompt;
  if (action.kind === 'approve_handler') {
    return (
      <HandlerApprovalSheet
        approval={action}
        disabled={disabled}
        onAnswer={onAnswer}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Confirm action"
      subtitle={prompt.name}
      icon={agents[prompt.agent].icon}
      onClose={onClose}
    >
      {action.kind === 'disclose' && (
        <Disclosure derivedFrom={action.derivedFrom} texts={outgoing} />
      )}
      <DecisionButtons disabled={disabled} onAnswer={onAnswer} />
    </Sheet>
  );
}
