import type { AppFrame, Message } from '@binnacle/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components';
import { useServices } from '../../../services';
import { useOffline } from '../../../stores/hooks';
import { DeviceActionSheet } from '../../workspace/DeviceActionSheet';
import { ConfirmationSheet } from './ConfirmationSheet';
import { PermissionSheet } from './PermissionSheet';

/** Long enough that a double tap can't answer the next prompt unread. */
const DEBOUNCE_MS = 500;

/** The sheet stays until the server closes the prompt, whichever device answered. */
export function PendingPrompt({
  messages,
}: {
  messages: Message[];
}): ReactElement | null {
  const { connection, session } = useServices();
  const deviceId = useStore(session, ({ account }) => account?.deviceId);
  const offline = useOffline();
  const focused = useIsFocused();
  const [dismissedId, setDismissedId] = useState<string>();
  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (isDebouncing) {
      const timer = setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
      return () => clearTimeout(timer);
    }
  }, [isDebouncing]);

  const run = messages.find(message => message.run?.prompt)?.run;
  if (!run?.prompt || offline || !focused) {
    return null;
  }
  const { prompt } = run;
  const action = prompt.kind === 'confirmation' ? prompt.action : undefined;
  if (action?.kind === 'device' && action.deviceId !== deviceId) {
    return (
      <Banner
        icon="lock-closed-outline"
        message={`${prompt.name} is waiting for your confirmation on the device that asked.`}
      />
    );
  }
  if (prompt.id === dismissedId) {
    return (
      <Banner
        icon="lock-closed-outline"
        message={`${prompt.name} is waiting for your ${prompt.kind}.`}
        action={{ label: 'Review', onPress: () => setDismissedId(undefined) }}
      />
    );
  }

  function sendAnswer(frame: AppFrame): void {
    setIsDebouncing(true);
    connection.send(frame);
  }

  const ids = { runId: run.id, promptId: prompt.id };
  const commonProps = {
    disabled: isDebouncing,
    onClose: () => setDismissedId(prompt.id),
  };
  if (action?.kind === 'device') {
    return (
      <DeviceActionSheet
        key={prompt.id}
        {...commonProps}
        initialPrompt={{ ...ids, action }}
        toolName={prompt.name}
        onAnswer={() => setIsDebouncing(true)}
      />
    );
  }
  return prompt.kind === 'permission' ? (
    <PermissionSheet
      key={prompt.id}
      {...commonProps}
      prompt={prompt}
      onAnswer={answer =>
        sendAnswer({ type: 'answer_permission', ...ids, answer })
      }
    />
  ) : (
    <ConfirmationSheet
      key={prompt.id}
      {...commonProps}
      prompt={prompt}
      onAnswer={confirmed =>
        sendAnswer({ type: 'answer_confirmation', ...ids, confirmed })
      }
    />
  );
}
