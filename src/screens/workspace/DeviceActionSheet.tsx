import { useCallback, useState, type ReactElement } from 'react';
import { agents, Banner, DecisionButtons, Sheet } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../services';
import type { ActionPrompt } from '../../stores/deviceActions';
import { ActionDetails } from './ActionDetails';

interface DeviceActionSheetProps {
  initialPrompt: ActionPrompt;
  toolName: string;
  disabled: boolean;
  /** Called on Confirm and on Reject. The sheet sends the answer itself. */
  onAnswer(): void;
  onClose(): void;
}

export function DeviceActionSheet({
  initialPrompt,
  toolName,
  disabled,
  onAnswer,
  onClose,
}: DeviceActionSheetProps): ReactElement | null {
  const { deviceActions, workspace } = useServices();
  // Held in state, so that a later frame cannot change the action while the user reads it.
  const [prompt] = useState(initialPrompt);
  const { value: inspection, reload } = useRequest(
    useCallback(
      () => deviceActions.inspectAction(prompt),
      [deviceActions, prompt],
    ),
  );
  const { busy, error, run } = useAttempt();
  if (!inspection || inspection.status === 'denied') {
    return null;
  }
  const replacesFile = inspection.status === 'ready' && inspection.replacesFile;
  const needsPermission = inspection.status === 'needs_permission';

  function handleAnswer(confirmed: boolean): Promise<void> {
    if (confirmed && needsPermission) {
      return run(() => workspace.requestPermission().then(reload));
    }
    onAnswer();
    return run(() =>
      confirmed
        ? deviceActions.confirmAction(prompt, replacesFile)
        : deviceActions.rejectAction(prompt),
    );
  }

  return (
    <Sheet
      title="Confirm action"
      subtitle={toolName}
      icon={agents.device.icon}
      onClose={onClose}
    >
      <ActionDetails action={prompt.action} />
      {replacesFile && (
        <Banner
          tone="danger"
          message="A file with this name already exists. It will be replaced."
        />
      )}
      {inspection.status !== 'ready' && <Banner message={inspection.reason} />}
      {error !== undefined && <Banner tone="danger" message={error} />}
      <DecisionButtons
        confirmLabel={needsPermission ? 'Open folder' : 'Confirm'}
        disabled={disabled || busy}
        onAnswer={handleAnswer}
      />
    </Sheet>
  );
}
