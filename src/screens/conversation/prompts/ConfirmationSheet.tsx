import type { ConfirmationPrompt } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { agents, Button, Sheet } from '../../../components';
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
  return (
    <Sheet
      title="Confirm action"
      subtitle={prompt.name}
      icon={agents[prompt.agent].icon}
      onClose={onClose}
    >
      <ActionPart {...prompt} />
      <Button
        label="Confirm"
        disabled={disabled}
        onPress={() => onAnswer(true)}
      />
      <Button
        label="Reject"
        variant="danger"
        disabled={disabled}
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}

function ActionPart({ action, outgoing }: ConfirmationPrompt): ReactElement {
  switch (action.kind) {
    case 'disclose':
      return <Disclosure derivedFrom={action.derivedFrom} texts={outgoing} />;
  }
}
