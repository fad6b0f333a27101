import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  Notifications,
  Reminder,
  TaskNotification,
} from '../notifications';

const CHANNEL = { id: 'tasks', name: 'Scheduled tasks' };
// notifee rejects a trigger whose timestamp has passed by the time it is validated.
const MIN_TRIGGER_DELAY_MS = 1000;

function getReminderId(taskId: string): string {
  return `reminder-${taskId}`;
}

async function buildNotification(
  id: string,
  { title, body, conversationId }: TaskNotification,
): Promise<Notification> {
  return {
    id,
    title,
    // Android renders the body as HTML.
    body:
      Platform.OS === 'android'
        ? body.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
        : body,
    data: { conversationId },
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: {
      sound: 'default',
      // In the foreground the app displays its own banner.
      foregroundPresentationOptions: { banner: false, sound: false },
    },
  };
}

async function replacePending(reminders: Reminder[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders) {
    const timestamp = Date.parse(reminder.dueAt);
    if (timestamp > Date.now() + MIN_TRIGGER_DELAY_MS) {
      // No alarmManager option: without SCHEDULE_EXACT_ALARM, Android drops such triggers.
      await notifee.createTriggerNotification(
        await buildNotification(getReminderId(reminder.taskId), reminder),
        { type: TriggerType.TIMESTAMP, timestamp },
      );
    }
  }
}

/** Call it at module scope: notifee requires its background handler before the app mounts. */
export function createPhoneNotifications(): Notifications {
  let pressListener: ((conversationId: string) => void) | undefined;
  let pendingConversationId: string | undefined;

  function flushPendingPress(): void {
    if (pressListener && pendingConversationId) {
      pressListener(pendingConversationId);
      pendingConversationId = undefined;
    }
  }

  function handlePress(notification?: Notification): void {
    const conversationId = notification?.data?.conversationId;
    if (typeof conversationId === 'string') {
      pendingConversationId = conversationId;
      flushPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    // iOS reports the press that launched the app as a foreground event instead.
    void notifee
      .getInitialNotification()
      .then(initial => handlePress(initial?.notification));
  }

  return {
    async requestPermission() {
      await notifee.requestPermission();
    },
    async showNotification(notification) {
      await notifee.displayNotification(
        await buildNotification(notification.taskId, notification),
      );
    },
    clearNotifications: () => notifee.cancelAllNotifications(),
    addPressListener(listener) {
      pressListener = listener;
      flushPendingPress();
      return () => {
        pressListener = undefined;
      };
    },
    reminders: {
      replacePending,
      dismissDisplayed: taskId =>
        notifee.cancelDisplayedNotification(getReminderId(taskId)),
    },
  };
}
