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
  /** Present while a run is working. */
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

  const working = thread.messages.flatMap(({ run }) =>
    run && !isFinal(run.state) ? [run.id] : [],
  );

  function record(send: LastSend): void {
    setSends(others => ({ ...others, [key]: send }));
  }

  const { sending } = sends[key] ?? {};
  const arrived = useStore(services.drafts.store, drafts =>
    thread.messages.some(({ id }) => id === drafts[key]?.attempt?.messageId),
  );
  // A send whose reply was lost turns out to have reached the server.
  const onArrival = useEffectEvent(() => {
    services.drafts.settleAttempt(key);
    record({ answerId: thread.messages.at(-1)?.id });
  });
  useEffect(() => {
    if (arrived && !sending) {
      onArrival();
    }
  }, [arrived, sending]);

  const hasPendingUpload = useStore(services.attachments.uploads, uploads =>
    uploads.some(upload => upload.draftKey === key),
  );

  async function ask(
    text: string,
    attachmentIds = services.drafts.store.getState()[key]?.attachmentIds,
  ): Promise<string | undefined> {
    record({ sending: true });
    try {
      const answer = await services.ask(destination, text, attachmentIds);
      record({ answerId: answer.id });
      // The user may have moved to another conversation meanwhile.
      if (!destination.conversationId && shownKey.current === key) {
        onCreated(answer.conversationId);
      }
      return answer.conversationId;
    } catch (error) {
      record({ error: messageOf(error) });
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
    working.forEach(runId => services.connection.send({ type: 'stop', runId }));
  }

  return {
    ...sends[key],
    canAsk: !offline && !sending && !hasPendingUpload && working.length === 0,
    ask,
    repeatRun,
    stop: working.length > 0 ? stop : undefined,
  };
}
