/** A notification's `data`, which the service worker posts to the page on a click. */
export interface NotificationPressMessage {
  type: 'NOTIFICATION_PRESS';
  conversationId: string;
}
