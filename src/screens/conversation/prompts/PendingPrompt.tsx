import type { AppFrame, Message } from '@binnacle/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../../components';
import { useServices } from '../../../services';
import { useOffline } from '../../../stores/hooks';
import { ConfirmationSheet } from './ConfirmationSheet';
import { PermissionSheet } from './PermissionSheet';

/** Long enough that a double tap can't answer the next prompt unread. */
const REST_MS = 500;

/** The sheet stays until the server closes the prompt, whichever device answered. */
export function PendingPrompt({
  messages,
}: {
  messages: Message[];
}): ReactElement | null {
  const { connection } = useServices();
  const offline = useOffline();
  const focused = useIsFocused();
  const [asideId, setAsideId] = useState<string>();
  const [resting, setResting] = useState(false);

  useEffect(() => {
    if (resting) {
      const timer = setTimeout(() => setResting(false), REST_MS);
      return () => clearTimeout(timer);
    }
  }, [resting]);

  const run = messages.find(message => message.run?.prompt)?.run;
  if (!run?.prompt || offline || !focused) {
    return null;
  }
  const { prompt } = run;
  if (prompt.id === asideId) {
    return (
      <Banner
        icon="lock-closed-outline"
        message={`${prompt.name} is waiting for your ${prompt.kind}.`}
        action={{ label: 'Review', onPress: () => setAsideId(undefined) }}
      />
    );
  }

  function send(frame: AppFrame): void {
    setResting(true);
    connection.send(frame);
  }

  const ids = { runId: run.id, promptId: prompt.id };
  const shared = { disabled: resting, onClose: () => setAsideId(prompt.id) };
  return prompt.kind === 'permission' ? (
    <PermissionSheet
      key={prompt.id}
      {...shared}
      prompt={prompt}
      onAnswer={answer => send({ type: 'answer_permission', ...ids, answer })}
    />
  ) : (
    <ConfirmationSheet
      key={prompt.id}
      {...shared}
      prompt={prompt}
      onAnswer={confirmed =>
        send({ type: 'answer_confirmation', ...ids, confirmed })
      }
    />
  );
}
