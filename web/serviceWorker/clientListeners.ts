import type { NotificationPressMessage } from './messages';

async function openConversation(
  { clients, registration }: ServiceWorkerGlobalScope,
  message: NotificationPressMessage,
): Promise<void> {
  // matchAll() sorts windows by most recent focus.
  const windows = await clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const client = windows.find(({ url }) => url.startsWith(registration.scope));
  if (client) {
    client.postMessage(message);
    await client.focus();
  } else {
    await clients.openWindow(`conversations/thread/${message.conversationId}`);
  }
}

/** Handles activation, the page's request to apply an update, and notification clicks. */
export function addClientListeners(worker: ServiceWorkerGlobalScope): void {
  worker.addEventListener('activate', event => {
    event.waitUntil(worker.clients.claim());
  });
  worker.addEventListener('message', event => {
    if (event.data?.type === 'SKIP_WAITING') {
      void worker.skipWaiting();
    }
  });
  worker.addEventListener('notificationclick', event => {
    event.notification.close();
    event.waitUntil(openConversation(worker, event.notification.data));
  });
}
