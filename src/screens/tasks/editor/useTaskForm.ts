import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import { useAttempt } from '../../../hooks/useAttempt';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import {
  toTaskInput,
  validateForm,
  type TaskFormErrors,
  type TaskFormValues,
} from './formValues';

interface TaskFormState {
  values: TaskFormValues;
  errors: TaskFormErrors;
  nextRunAt: Date | null;
  dirty: boolean;
  saving: boolean;
  saveError?: string;
  /** Set once the task has been saved. */
  savedTaskId?: string;
  updateValues(change: Partial<TaskFormValues>): void;
  submitForm(): void;
}

/** Edits the task `taskId`, or a new task if it is undefined. */
export function useTaskForm(
  taskId: string | undefined,
  initialValues: TaskFormValues,
): TaskFormState {
  const { tasks, taskAlerts } = useServices();
  const [newTaskId] = useState(() => uuid());
  const [values, setValues] = useState(initialValues);
  const [submitted, setSubmitted] = useState(false);
  const [savedTaskId, setSavedTaskId] = useState<string>();
  const request = useAttempt();
  // Re-renders every minute, so that nextRunAt stays current.
  useNow();
  const { errors, nextRunAt } = validateForm(values, new Date());

  async function saveTask(): Promise<void> {
    // Called before any await: browsers prompt only during a user gesture.
    void taskAlerts.requestPermission();
    if (taskId) {
      await tasks.updateTask(taskId, toTaskInput(values));
    } else {
      await tasks.createTask({ ...toTaskInput(values), id: newTaskId });
    }
    setSavedTaskId(taskId ?? newTaskId);
  }

  return {
    values,
    errors:
      submitted || values.prompt ? errors : { ...errors, prompt: undefined },
    nextRunAt,
    dirty: !savedTaskId && !shallow(values, initialValues),
    saving: request.busy,
    saveError: request.error,
    savedTaskId,
    updateValues: change => setValues(current => ({ ...current, ...change })),
    submitForm() {
      setSubmitted(true);
      if (Object.keys(errors).length === 0) {
        void request.run(saveTask);
      }
    },
  };
}
