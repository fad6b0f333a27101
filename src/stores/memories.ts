import { memorySchema, userSchema, type Memory } from '@binnacle/protocol';
import type { HttpClient } from '../api/http';
import type { Collection } from './collection';
import type { Sync } from './sync';

export interface Memories {
  /** Newest first. */
  store: Collection<Memory>['store'];
  setEnabled(memoryEnabled: boolean): Promise<void>;
  addMemory(text: string): Promise<void>;
  editMemory(id: string, text: string): Promise<void>;
  deleteMemory(id: string): Promise<void>;
}

export function createMemories(
  http: HttpClient,
  sync: Sync,
  { store }: Collection<Memory>,
): Memories {
  /** Only sync writes the store, so a slow response cannot undo a later change. */
  async function syncAfter(request: Promise<unknown>): Promise<void> {
    await request;
    await sync.pull();
  }

  return {
    store,
    setEnabled: memoryEnabled =>
      syncAfter(http.patch('/me', { memoryEnabled }, userSchema)),
    addMemory: text =>
      syncAfter(http.post('/memories', { text }, memorySchema)),
    editMemory: (id, text) =>
      syncAfter(http.patch(`/memories/${id}`, { text }, memorySchema)),
    deleteMemory: id => syncAfter(http.delete(`/memories/${id}`)),
  };
}
