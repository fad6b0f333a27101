export interface TaskNotification {
  taskId: string;
  /** Passed to the press listener. */
  conversationId: string;
  title: string;
  body: string;
}

/** A notification that the operating system displays at `dueAt`, even if the app is closed. */
export interface Reminder extends TaskNotification {
  dueAt: string;
}

/** System notifications. Nothing is displayed unless the user has granted permission. */
export interface Notifications {
  /** Prompts only if the user has not decided yet. */
  requestPermission(): Promise<void>;
  /** Replaces the task's previous notification. */
  showNotification(notification: TaskNotification): Promise<void>;
  /** Removes all displayed notifications and pending reminders. */
  clearNotifications(): Promise<void>;
  /** Returns the unsubscribe function. */
  addPressListener(listener: (conversationId: string) => void): () => void;
  /** Undefined in browsers, which cannot schedule notifications. */
  reminders?: {
    replacePending(reminders: Reminder[]): Promise<void>;
    dismissDisplayed(taskId: string): Promise<void>;
  };
}
