import {
  deletionLookupSchema,
  userSchema,
  type User,
} from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import type { HttpClient } from '../api/http';
import { sendRequest } from '../api/httpRequest';
import type { Cache } from './cache';

type DeletionState = Partial<Pick<User, 'deletionStatus' | 'purgeAt'>>;

export interface Deletion {
  store: StoreApi<DeletionState>;
  /** Does nothing after the first success, because a later request ends the session. */
  loadStatus(): Promise<void>;
  acknowledge(): Promise<void>;
}

export function createDeletion(http: HttpClient, cache: Cache): Deletion {
  const store = createStore<DeletionState>(() => ({}));

  async function loadStatus(): Promise<void> {
    if (store.getState().deletionStatus) {
      return;
    }
    const user = await http.get('/me', userSchema).catch(() => undefined);
    if (!user) {
      return;
    }
    store.setState({
      deletionStatus: user.deletionStatus,
      purgeAt: user.purgeAt,
    });
    if (user.deletionStatus === 'requested') {
      cache.close();
      await cache.wipe();
    }
  }

  async function acknowledge(): Promise<void> {
    const { deletionStatus } = await http.post(
      '/me/deletion/acknowledge',
      {},
      userSchema,
    );
    store.setState({ deletionStatus });
  }

  return { store, loadStatus, acknowledge };
}

/** Needs no session. Resolves to false if the server is unreachable. */
export function isAccountDeleted(
  http: HttpClient,
  userId: string,
): Promise<boolean> {
  const url = http.url(`/users/${userId}/deletion`);
  return sendRequest(url, { method: 'GET' }, deletionLookupSchema).then(
    ({ deleted }) => deleted,
    () => false,
  );
}
