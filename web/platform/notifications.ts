import type { Notifications } from '../../src/platform/notifications';
import type { NotificationPressMessage } from '../serviceWorker/messages';

// Safari on iOS exposes the Notifications API only to an installed app.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

function isGranted(): boolean {
  return isSupported && Notification.permission === 'granted';
}

/** Notifications go through the service worker: mobile browsers reject `new Notification()`. */
export const webNotifications: Notifications = {
  async requestPermission() {
    if (isSupported) {
      await Notification.requestPermission();
    }
  },
  async showNotification({ taskId, conversationId, title, body }) {
    if (isGranted()) {
      const data: NotificationPressMessage = {
        type: 'NOTIFICATION_PRESS',
        conversationId,
      };
      const icon = `${import.meta.env.BASE_URL}icons/icon-192.png`;
      const options = { body, data, icon, tag: taskId, renotify: true };
      const registration = await navigator.serviceWorker.ready;
      await registration.showNotification(title, options);
    }
  },
  async clearNotifications() {
    if (isGranted()) {
      const registration = await navigator.serviceWorker.ready;
      const displayed = await registration.getNotifications();
      displayed.forEach(notification => notification.close());
    }
  },
  addPressListener(listener) {
    function handleMessage({
      data,
    }: MessageEvent<NotificationPressMessage>): void {
      if (data.type === 'NOTIFICATION_PRESS') {
        listener(data.conversationId);
      }
    }
    navigator.serviceWorker?.addEventListener('message', handleMessage);
    return () =>
      navigator.serviceWorker?.removeEventListener('message', handleMessage);
  },
};
