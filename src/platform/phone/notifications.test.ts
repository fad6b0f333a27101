import type { Notifications } from '../notifications';

const NOTIFICATION = {
  taskId: 'task-1',
  conversationId: 'conversation-1',
  title: 'Task finished',
  body: 'Weather in Oslo',
};
const PRESSED_NOTIFICATION = { data: { conversationId: 'conversation-1' } };
// notifee's EventType and AuthorizationStatus values.
const DISMISSED = 0;
const PRESS = 1;
const DENIED = 0;

/** Mocks only the native module, so notifee's own argument validation runs. */
async function loadNotifications(
  os: 'ios' | 'android',
  initialNotification: object | null = null,
) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitialNotification: jest.fn().mockResolvedValue(initialNotification),
    requestPermission: jest
      .fn()
      .mockResolvedValue({ authorizationStatus: DENIED }),
    createChannel: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    cancelTriggerNotifications: jest.fn().mockResolvedValue(null),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const notifications: Notifications =
    require('./notifications').createPhoneNotifications();
  await new Promise(resolve => setImmediate(resolve));
  return {
    notifications,
    nativeModule,
    emitForegroundEvent: (event: object) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    runHeadlessTask: (event: object) =>
      headlessTasks.get('app.notifee.notification-event')()(event),
  };
}

describe.each(['ios', 'android'] as const)('on %s', os => {
  test('a denied permission request resolves', async () => {
    const { notifications, nativeModule } = await loadNotifications(os);
    await notifications.requestPermission();
    expect(nativeModule.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a notification has the task’s id and conversation', async () => {
    const { notifications, nativeModule } = await loadNotifications(os);
    await notifications.showNotification(NOTIFICATION);
    expect(nativeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'task-1', ...PRESSED_NOTIFICATION }),
    );
  });

  test('a reminder becomes a timestamp trigger', async () => {
    const { notifications, nativeModule } = await loadNotifications(os);
    const dueAt = new Date(Date.now() + 3_600_000).toISOString();
    await notifications.reminders!.replacePending([{ ...NOTIFICATION, dueAt }]);
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder-task-1' }),
      expect.objectContaining({ timestamp: Date.parse(dueAt) }),
    );
  });

  test('a reminder in the past is skipped', async () => {
    const { notifications, nativeModule } = await loadNotifications(os);
    const dueAt = '2020-01-01T00:00:00Z';
    await notifications.reminders!.replacePending([{ ...NOTIFICATION, dueAt }]);
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('an empty reminder list cancels pending triggers', async () => {
    const { notifications, nativeModule } = await loadNotifications(os);
    await notifications.reminders!.replacePending([]);
    expect(nativeModule.cancelTriggerNotifications).toHaveBeenCalled();
  });

  test.each([
    { name: 'a press calls', type: PRESS, expected: [['conversation-1']] },
    { name: 'a dismissal does not call', type: DISMISSED, expected: [] },
  ])('$name the press listener', async ({ type, expected }) => {
    const { notifications, emitForegroundEvent } = await loadNotifications(os);
    const listener = jest.fn();
    notifications.addPressListener(listener);
    emitForegroundEvent({
      type,
      detail: { notification: PRESSED_NOTIFICATION },
    });
    expect(listener.mock.calls).toEqual(expected);
  });
});

describe('on android only', () => {
  test('the press that launched the app is delivered once', async () => {
    const { notifications } = await loadNotifications('android', {
      notification: PRESSED_NOTIFICATION,
      pressAction: { id: 'default' },
    });
    const listener = jest.fn();
    const unsubscribe = notifications.addPressListener(listener);
    unsubscribe();
    notifications.addPressListener(listener);
    expect(listener.mock.calls).toEqual([['conversation-1']]);
  });

  test('a background press is buffered until a listener subscribes', async () => {
    const { notifications, runHeadlessTask } =
      await loadNotifications('android');
    await runHeadlessTask({
      type: PRESS,
      detail: { notification: PRESSED_NOTIFICATION },
    });
    const listener = jest.fn();
    notifications.addPressListener(listener);
    expect(listener).toHaveBeenCalledWith('conversation-1');
  });

  test('markup in the body is escaped', async () => {
    const { notifications, nativeModule } = await loadNotifications('android');
    await notifications.showNotification({ ...NOTIFICATION, body: '<b>R&D' });
    expect(nativeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ body: '&lt;b>R&amp;D' }),
    );
  });
});
