import type { Conversation, RunState, ScheduledTask } from '@binnacle/protocol';
import { createStore, type StoreApi } from 'zustand';
import { coalesce } from '../api/coalesce';
import type {
  Notifications,
  Reminder,
  TaskNotification,
} from '../platform/notifications';
import type { Collection } from './collection';

const TITLE_BY_RUN_STATE: Partial<Record<RunState, string>> = {
  completed: 'Task finished',
  failed: 'Task failed',
  awaiting_permission: 'Task needs permission',
  awaiting_confirmation: 'Task needs confirmation',
};

export interface TaskAlerts {
  /** The notification that the in-app banner displays. */
  store: StoreApi<{ alert?: TaskNotification }>;
  requestPermission(): Promise<void>;
}

interface TaskAlertSources {
  tasks: Pick<Collection<ScheduledTask>, 'store'>;
  conversations: Pick<Collection<Conversation>, 'store'>;
}

function listReminders(tasks: ScheduledTask[]): Reminder[] {
  return tasks.flatMap(({ id, conversationId, prompt, nextRunAt }) =>
    conversationId && nextRunAt
      ? {
          taskId: id,
          conversationId,
          title: 'Task due',
          body: prompt,
          dueAt: nextRunAt,
        }
      : [],
  );
}

/** Tasks absent from `previousTasks` are excluded, so a first sync reports no old results. */
function findRunStateChanges(
  tasks: ScheduledTask[],
  previousTasks: ScheduledTask[],
): ScheduledTask[] {
  return tasks.filter(task =>
    previousTasks.some(
      ({ id, lastRunAt, lastRunState }) =>
        id === task.id &&
        (lastRunAt !== task.lastRunAt || lastRunState !== task.lastRunState),
    ),
  );
}

/** Derives notifications from sync, so results that arrived while offline notify too. */
export function createTaskAlerts(
  { tasks, conversations }: TaskAlertSources,
  notifications: Notifications,
): TaskAlerts {
  const store: TaskAlerts['store'] = createStore(() => ({}));
  const { reminders } = notifications;
  const updateReminders = coalesce(async () => {
    await reminders
      ?.replacePending(listReminders(tasks.store.getState().items))
      .catch(console.warn);
  });

  function isResultRead(task: ScheduledTask): boolean {
    const { items } = conversations.store.getState();
    const conversation = items.find(({ id }) => id === task.conversationId);
    return task.lastStatus !== null && conversation?.unread === false;
  }

  function notifyRunState(task: ScheduledTask): void {
    const { id: taskId, conversationId, prompt, lastRunState } = task;
    const title = lastRunState && TITLE_BY_RUN_STATE[lastRunState];
    if (!title || !conversationId) {
      return;
    }
    reminders?.dismissDisplayed(taskId).catch(console.warn);
    if (!isResultRead(task)) {
      const alert = { taskId, conversationId, title, body: prompt };
      store.setState({ alert });
      notifications.showNotification(alert).catch(console.warn);
    }
  }

  tasks.store.subscribe(({ items }, previous) => {
    findRunStateChanges(items, previous.items).forEach(notifyRunState);
    void updateReminders();
  });

  return {
    store,
    async requestPermission() {
      await notifications.requestPermission().catch(console.warn);
      // iOS discards triggers that were created before permission was granted.
      await updateReminders();
    },
  };
}
