import type { ReactElement } from 'react';
import { Button } from './Button';

interface DecisionButtonsProps {
  confirmLabel?: string;
  disabled: boolean;
  onAnswer(confirmed: boolean): void;
}

/** Confirm and Reject, for a sheet that asks before the assistant acts. */
export function DecisionButtons({
  confirmLabel = 'Confirm',
  disabled,
  onAnswer,
}: DecisionButtonsProps): ReactElement {
  return (
    <>
      <Button
        label={confirmLabel}
        disabled={disabled}
        onPress={() => onAnswer(true)}
      />
      <Button
        label="Reject"
        variant="danger"
        disabled={disabled}
        onPress={() => onAnswer(false)}
      />
    </>
  );
}
