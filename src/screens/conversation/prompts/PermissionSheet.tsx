import type { PermissionAnswer, PermissionPrompt } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { agents, Button, Sheet, Text } from '../../../components';
import { Outgoing } from './Outgoing';

const CHOICES = [
  { answer: 'once', label: 'Allow once', variant: 'primary' },
  { answer: 'always', label: 'Always allow', variant: 'secondary' },
  { answer: 'deny', label: 'Deny', variant: 'danger' },
] as const;

interface PermissionSheetProps {
  prompt: PermissionPrompt;
  disabled: boolean;
  onAnswer(answer: PermissionAnswer): void;
  onClose(): void;
}

export function PermissionSheet({
  prompt,
  disabled,
  onAnswer,
  onClose,
}: PermissionSheetProps): ReactElement {
  const agent = agents[prompt.agent];
  return (
    <Sheet
      title={`Allow ${prompt.name}?`}
      subtitle={`${agent.label} agent`}
      icon={agent.icon}
      onClose={onClose}
    >
      <Text variant="callout" color="secondary">
        {prompt.purpose}
      </Text>
      <Outgoing texts={prompt.outgoing} />
      {CHOICES.map(({ answer, ...look }) => (
        <Button
          key={answer}
          {...look}
          disabled={disabled}
          onPress={() => onAnswer(answer)}
        />
      ))}
    </Sheet>
  );
}
