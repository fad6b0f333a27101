import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Cache } from './cache';

const PREFIX = 'drafts/';

const draftSchema = z.object({
  text: z.string(),
  attachmentIds: z.array(z.string()).optional(),
  /** A send that got no reply, and so may have reached the server. */
  attempt: z
    .object({
      text: z.string(),
      attachmentIds: z.array(z.string()),
      messageId: z.string(),
      conversationId: z.string(),
    })
    .optional(),
});
type Draft = z.infer<typeof draftSchema>;

export interface Drafts {
  store: StoreApi<Record<string, Draft>>;
  restore(): Promise<void>;
  change(key: string, change: Partial<Draft>): void;
  /** Whatever was typed while the text was on its way is the conversation's draft. */
  removeSent(key: string, sent: string, conversationId: string): void;
  addAttachment(key: string, id: string): void;
  removeAttachments(key: string, ids: string[]): void;
  /** Resolves once `attempt` is stored, so that a resend after a restart reuses its ids. */
  saveAttempt(key: string, attempt: Draft['attempt']): Promise<void>;
  settleAttempt(key: string): void;
  discard(key: string): void;
}

/** What has been typed and not yet sent, for each conversation. */
export function createDrafts(cache: Cache): Drafts {
  const store = createStore<Record<string, Draft>>(() => ({}));

  async function saveChange(
    key: string,
    changed: Partial<Draft>,
  ): Promise<void> {
    const draft = { text: '', ...store.getState()[key], ...changed };
    store.setState({ [key]: draft });
    if (draft.text || draft.attempt || draft.attachmentIds?.length) {
      await cache.write({ [PREFIX + key]: draft });
    } else {
      await cache.remove([PREFIX + key]);
    }
  }

  function change(key: string, changed: Partial<Draft>): void {
    void saveChange(key, changed);
  }

  function getAttachmentIds(key: string): string[] {
    return store.getState()[key]?.attachmentIds ?? [];
  }

  function removeAttachments(key: string, ids: string[]): void {
    change(key, {
      attachmentIds: getAttachmentIds(key).filter(id => !ids.includes(id)),
    });
  }

  return {
    store,
    async restore() {
      for (const key of await cache.keys(PREFIX)) {
        const draft = await cache.read(key, draftSchema);
        if (draft) {
          store.setState(typed => ({
            [key.slice(PREFIX.length)]: draft,
            ...typed,
          }));
        }
      }
    },
    change,
    removeSent(key, sent, conversationId) {
      const text = store.getState()[key]?.text;
      if (text?.startsWith(sent)) {
        change(key, { text: '' });
        change(conversationId, { text: text.slice(sent.length) });
      }
    },
    addAttachment: (key, id) =>
      change(key, { attachmentIds: [...getAttachmentIds(key), id] }),
    removeAttachments,
    saveAttempt: (key, attempt) => saveChange(key, { attempt }),
    settleAttempt(key) {
      const { text = '', attempt } = store.getState()[key] ?? {};
      const unsent = text.trim() === attempt?.text ? '' : text;
      change(key, { text: unsent, attempt: undefined });
      removeAttachments(key, attempt?.attachmentIds ?? []);
    },
    discard(key) {
      if (key in store.getState()) {
        change(key, { text: '', attachmentIds: [], attempt: undefined });
      }
    },
  };
}
