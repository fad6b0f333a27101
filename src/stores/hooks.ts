import type { Conversation, User } from '@binnacle/protocol';
import { useStore } from 'zustand';
import { useServices } from '../services';

export function useUser(): User | undefined {
  return useStore(useServices().account.store, ({ items }) => items[0]);
}

export function useOffline(): boolean {
  const { connection } = useServices();
  return useStore(connection.store, ({ status }) => status === 'offline');
}

/** Both this and `useOffline` are false while the socket is connecting. */
export function useOnline(): boolean {
  const { connection } = useServices();
  return useStore(connection.store, ({ status }) => status === 'online');
}

export function useConversation(id?: string): Conversation | undefined {
  return useStore(useServices().conversations.store, ({ items }) =>
    items.find(conversation => conversation.id === id),
  );
}
