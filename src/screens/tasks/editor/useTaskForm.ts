import { TASK_CONFLICT_CODE } from '@binnacle/protocol';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { shallow } from 'zustand/shallow';
import { RefusalError } from '../../../api/httpErrors';
import { useAttempt } from '../../../hooks/useAttempt';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import {
  toTaskInput,
  validateForm,
  type TaskFormErrors,
  type TaskFormValues,
} from './formValues';
import { buildTaskChange } from './taskChange';

interface TaskFormState {
  values: TaskFormValues;
  errors: TaskFormErrors;
  nextRunAt: Date | null;
  dirty: boolean;
  saving: boolean;
  saveError?: string;
  /** The prompt that another device saved meanwhile. The next save replaces it. */
  conflictingPrompt?: string;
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
  const [conflictingPrompt, setConflictingPrompt] = useState<string>();
  const request = useAttempt();
  // Re-renders every minute, so that nextRunAt stays current.
  useNow();
  const { errors, nextRunAt } = validateForm(values, new Date());

  async function saveChanges(id: string): Promise<void> {
    const prompt = conflictingPrompt ?? initialValues.prompt;
    const change = buildTaskChange({ ...initialValues, prompt }, values);
    try {
      await tasks.updateTask(id, change);
    } catch (error) {
      if (error instanceof RefusalError && error.code === TASK_CONFLICT_CODE) {
        setConflictingPrompt((await tasks.fetchTask(id))?.prompt);
      }
      throw error;
    }
  }

  async function saveTask(): Promise<void> {
    // Called before any await: browsers prompt only during a user gesture.
    void taskAlerts.requestPermission();
    if (taskId) {
      await saveChanges(taskId);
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
    conflictingPrompt,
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
