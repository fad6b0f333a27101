import { isFinal, type Run } from '@binnacle/protocol';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { messageOf } from '../../api/httpErrors';
import { useServices } from '../../services';
import { draftKey, type Destination } from '../../stores/ask';
import { useOffline } from '../../stores/hooks';
import type { Thread } from '../../stores/thread';

interface LastSend {
  sending?: boolean;
  error?: string;
  /** The answer to the question last asked here. */
  answerId?: string;
}

interface Asking extends LastSend {
  canAsk: boolean;
  /** Resolves with the conversation's id, unless sending failed. `attachmentIds` defaults to the draft's. */
  ask(text: string, attachmentIds?: string[]): Promise<string | undefined>;
  /** Sends a run's question again, with the same files. */
  repeatRun(run: Pick<Run, 'id' | 'question'>): void;
  /** Defined while a run is active. */
  stop?: () => void;
}

export const AskingContext = createContext<Asking>({
  canAsk: false,
  ask: async () => undefined,
  repeatRun: () => undefined,
});

/** The one way to ask, shared by the composer, the suggestions and Run again. */
export function useAsking(
  destination: Destination,
  thread: Thread,
  onCreated: (conversationId: string) => void,
): Asking {
  const services = useServices();
  const offline = useOffline();
  const key = draftKey(destination);
  const [sends, setSends] = useState<Record<string, LastSend>>({});
  const shownKey = useRef<string>(undefined);
  useEffect(() => {
    shownKey.current = key;
    return () => {
      shownKey.current = undefined;
    };
  }, [key]);

  const activeRunIds = thread.messages.flatMap(({ run }) =>
    run && !isFinal(run.state) ? [run.id] : [],
  );

  function setLastSend(send: LastSend): void {
    setSends(others => ({ ...others, [key]: send }));
  }

  const { sending } = sends[key] ?? {};
  const isAttemptDelivered = useStore(services.drafts.store, drafts =>
    thread.messages.some(({ id }) => id === drafts[key]?.attempt?.messageId),
  );
  // A send whose reply was lost turns out to have reached the server.
  const onAttemptDelivered = useEffectEvent(() => {
    services.drafts.settleAttempt(key);
    setLastSend({ answerId: thread.messages.at(-1)?.id });
  });
  useEffect(() => {
    if (isAttemptDelivered && !sending) {
      onAttemptDelivered();
    }
  }, [isAttemptDelivered, sending]);

  const hasPendingUpload = useStore(services.attachments.uploads, uploads =>
    uploads.some(upload => upload.draftKey === key),
  );

  async function ask(
    text: string,
    attachmentIds = services.drafts.store.getState()[key]?.attachmentIds,
  ): Promise<string | undefined> {
    setLastSend({ sending: true });
    try {
      const answer = await services.ask(destination, text, attachmentIds);
      setLastSend({ answerId: answer.id });
      // The user may have moved to another conversation meanwhile.
      if (!destination.conversationId && shownKey.current === key) {
        onCreated(answer.conversationId);
      }
      return answer.conversationId;
    } catch (error) {
      setLastSend({ error: messageOf(error) });
      services.connection.check();
    }
  }

  const repeatRun: Asking['repeatRun'] = ({ id, question }) => {
    const original = thread.messages.find(
      ({ runId, role }) => runId === id && role === 'user',
    );
    void ask(question, original?.attachmentIds ?? []);
  };

  function stop(): void {
    activeRunIds.forEach(runId =>
      services.connection.send({ type: 'stop', runId }),
    );
  }

  return {
    ...sends[key],
    canAsk:
      !offline && !sending && !hasPendingUpload && activeRunIds.length === 0,
    ask,
    repeatRun,
    stop: activeRunIds.length > 0 ? stop : undefined,
  };
}
