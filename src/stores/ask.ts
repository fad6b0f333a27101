import {
  conversationSchema,
  sentMessageSchema,
  type ConversationScope,
  type Message,
  type NewMessage,
} from '@binnacle/protocol';
import { v4 as uuid } from 'uuid';
import type { HttpClient } from '../api/http';
import { RefusalError } from '../api/httpErrors';
import type { Drafts } from './drafts';
import { withRun } from './thread';
import type { Threads } from './threads';

/** Without an id, a conversation that its first message will create. */
export interface Destination {
  conversationId?: string;
  scope?: ConversationScope;
}

/** Resolves with the assistant's message, which the run will fill. */
export type Ask = (
  destination: Destination,
  text: string,
  attachmentIds?: string[],
) => Promise<Message>;

export function draftKey({ conversationId, scope }: Destination): string {
  return conversationId ?? `new-${scope ?? 'general'}`;
}

/** Resending the same text and files after a failure reuses the ids, so the request is idempotent. */
export function createAsk(
  http: HttpClient,
  drafts: Drafts,
  threads: Threads,
): Ask {
  return async (destination, text, attachmentIds = []) => {
    const key = draftKey(destination);
    const earlier = drafts.store.getState()[key]?.attempt;
    const isResend =
      earlier?.text === text &&
      earlier.attachmentIds.join() === attachmentIds.join();
    const messageId = isResend ? earlier.messageId : uuid();
    const conversationId =
      destination.conversationId ?? earlier?.conversationId ?? uuid();
    await drafts.saveAttempt(key, {
      text,
      attachmentIds,
      messageId,
      conversationId,
    });

    const { timeZone, locale } = new Intl.DateTimeFormat().resolvedOptions();
    const body: NewMessage = {
      id: messageId,
      text,
      attachmentIds,
      timezone: timeZone,
      locale,
    };
    try {
      if (!destination.conversationId) {
        const conversation = { id: conversationId, scope: destination.scope };
        await http.post('/conversations', conversation, conversationSchema);
      }
      const path = `/conversations/${conversationId}/messages`;
      const { message, answer, run } = await http.post(
        path,
        body,
        sentMessageSchema,
      );
      drafts.change(key, { attempt: undefined });
      drafts.removeAttachments(key, attachmentIds);
      threads.add(conversationId, [message, withRun(answer, run)]);
      return answer;
    } catch (error) {
      if (error instanceof RefusalError && error.status === 404) {
        // The conversation of an earlier attempt has since been deleted.
        drafts.change(key, { attempt: undefined });
      }
      throw error;
    }
  };
}
