import {
  isFinal,
  messageSchema,
  pageSchema,
  runSchema,
  type Conversation,
  type Message,
  type Page,
  type Run,
} from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import { coalesce } from '../api/coalesce';
import type { HttpClient } from '../api/http';
import { messageOf, RefusalError } from '../api/httpErrors';
import type { Cache } from './cache';
import { createPrefetchQueue } from './prefetchQueue';
import { createRuns, type Runs } from './runs';
import {
  areAdjacent,
  mergeMessages,
  runOf,
  UNOPENED,
  withNewestPage,
  withRun,
  type Thread,
} from './thread';
import { createThreadCache } from './threadCache';

const PAGE_SIZE = 10;
/** The last question and its answer, which fill the screen on opening. */
const PREFETCH_SIZE = 2;
/** Must exceed the prefetch queue's length, or visible rows would evict one another. */
const THREADS_IN_MEMORY = 20;
const messagesSchema = pageSchema(messageSchema);

export interface Threads {
  store: StoreApi<Record<string, Thread>>;
  runs: Runs;
  /** Shows the cached messages, then fetches the newest. */
  refreshThread(conversationId: string): Promise<void>;
  /** Loads the last turn of each unopened conversation. It stays `stale` until `refreshThread`, which also reports any error. */
  prefetchThreads(conversations: Conversation[]): Promise<void>;
  loadOlder(conversationId: string): Promise<void>;
  add(conversationId: string, messages: Message[]): void;
  removeThread(conversationId: string): void;
}

/** The messages of opened conversations, with their runs kept live. */
export function createThreads(http: HttpClient, cache: Cache): Threads {
  const store = createStore<Record<string, Thread>>(() => ({}));
  const threadCache = createThreadCache(cache);
  const runs = createRuns(
    id => http.get(`/runs/${id}`, runSchema),
    handleRunChange,
  );
  /** In order of last use. */
  const refreshers = new Map<string, () => Promise<void>>();
  /** The `updatedAt` of each prefetched thread, or undefined after a failed request. Separate, so that a prefetch never evicts an opened one. */
  const prefetchedVersions = new Map<string, string | undefined>();
  const loadingOlder = new Set<string>();

  function threadOf(id: string): Thread {
    return store.getState()[id] ?? UNOPENED;
  }

  function update(id: string, change: Partial<Thread>): void {
    if (threadOf(id).status !== 'gone') {
      store.setState({ [id]: { ...threadOf(id), ...change } });
    }
  }

  function withLatestRun(message: Message): Message {
    const run = runOf(message);
    return run && !isFinal(run.state)
      ? withRun(message, runs.follow(run))
      : message;
  }

  function add(id: string, messages: Message[]): void {
    const latest = messages.map(withLatestRun);
    update(id, { messages: mergeMessages(threadOf(id).messages, latest) });
  }

  function handleRunChange(run: Run): void {
    const id = run.conversationId;
    const message = threadOf(id).messages.find(m => m.id === run.messageId);
    const refreshOpenedThread = refreshers.get(id);
    if (message) {
      add(id, [withRun(message, run)]);
    }
    if (refreshOpenedThread && !message) {
      void refreshOpenedThread();
    } else if (refreshOpenedThread && isFinal(run.state)) {
      threadCache.write(id, threadOf(id).messages);
    } else if (isFinal(run.state)) {
      // An answer to another device is saved too, to be read offline.
      requestPage(id).then(
        ({ items }) => threadCache.write(id, items),
        () => {},
      );
    }
  }

  function removeThread(id: string): void {
    runs.forget(id);
    threadCache.write(id, []);
    if (refreshers.has(id) || prefetchedVersions.has(id)) {
      update(id, { messages: [], status: 'gone' });
    }
  }

  function requestPage(
    id: string,
    { cursor, limit = PAGE_SIZE }: { cursor?: string; limit?: number } = {},
  ): Promise<Page<Message>> {
    const path = `/conversations/${encodeURIComponent(id)}/messages`;
    return http.get(path, messagesSchema, { query: { cursor, limit } });
  }

  async function fetchPage(
    id: string,
    cursor?: string,
  ): Promise<Page<Message> | undefined> {
    update(id, { error: undefined });
    try {
      return await requestPage(id, { cursor });
    } catch (error) {
      if (error instanceof RefusalError && error.status === 404) {
        removeThread(id);
      } else {
        update(id, { error: messageOf(error) });
      }
    }
  }

  function addAdjacentMessages(id: string, messages: Message[]): void {
    if (areAdjacent(threadOf(id).messages, messages)) {
      add(id, messages);
    }
  }

  async function loadNewestPage(id: string): Promise<void> {
    const request = fetchPage(id);
    if (threadOf(id).status === 'stale') {
      addAdjacentMessages(id, await threadCache.read(id));
    }
    const page = await request;
    if (page) {
      const items = page.items.map(withLatestRun);
      update(id, withNewestPage(threadOf(id), { ...page, items }));
      threadCache.write(id, threadOf(id).messages);
    }
  }

  /** Moves `id` to the end of `entries`, and evicts the threads beyond `THREADS_IN_MEMORY`. */
  function setMostRecent<Value>(
    entries: Map<string, Value>,
    id: string,
    value: Value,
  ): void {
    entries.delete(id);
    entries.set(id, value);
    for (const evictedId of [...entries.keys()].slice(0, -THREADS_IN_MEMORY)) {
      entries.delete(evictedId);
      store.setState({ [evictedId]: UNOPENED });
    }
  }

  function refreshThread(id: string): Promise<void> {
    const refresher = refreshers.get(id) ?? coalesce(() => loadNewestPage(id));
    prefetchedVersions.delete(id);
    setMostRecent(refreshers, id, refresher);
    return refresher();
  }

  async function prefetchThread({
    id,
    updatedAt,
  }: Conversation): Promise<void> {
    if (refreshers.has(id)) {
      return;
    }
    const isPrefetched = prefetchedVersions.get(id) === updatedAt;
    setMostRecent(prefetchedVersions, id, updatedAt);
    if (isPrefetched) {
      return;
    }
    const page = await requestPage(id, { limit: PREFETCH_SIZE }).catch(
      () => undefined,
    );
    // The thread may have been opened or evicted during the request.
    if (refreshers.has(id)) {
      addAdjacentMessages(id, page?.items ?? []);
    } else if (page && prefetchedVersions.has(id)) {
      update(id, { messages: page.items.map(withLatestRun) });
    } else if (prefetchedVersions.has(id)) {
      prefetchedVersions.set(id, undefined);
    }
  }

  async function loadOlder(id: string): Promise<void> {
    const { older } = threadOf(id);
    if (!older || loadingOlder.has(id)) {
      return;
    }
    loadingOlder.add(id);
    const page = await fetchPage(id, older);
    loadingOlder.delete(id);
    if (page && threadOf(id).older === older) {
      add(id, page.items);
      update(id, { older: page.next });
    }
  }

  return {
    store,
    runs,
    refreshThread,
    prefetchThreads: createPrefetchQueue(prefetchThread),
    loadOlder,
    add,
    removeThread,
  };
}
