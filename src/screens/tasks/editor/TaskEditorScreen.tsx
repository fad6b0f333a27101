import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Screen } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { useGoBack } from '../../../navigation/useGoBack';
import { useServices } from '../../../services';
import { AwaitingSync } from '../../AwaitingSync';
import { OfflineBanner } from '../../OfflineBanner';
import { createFormValues, type TaskFormValues } from './formValues';
import { TaskForm } from './TaskForm';

type EditorProps = ScreenProps<'TaskEditor'>;

export function TaskEditorScreen(props: EditorProps): ReactElement {
  const loaded = useStore(useServices().tasks.store, state => state.loaded);
  const taskId = props.route.params?.taskId;
  return (
    <Screen scroll title={taskId ? 'Edit task' : 'New task'}>
      <OfflineBanner />
      {loaded ? (
        <TaskEditor key={taskId} {...props} />
      ) : (
        <AwaitingSync what="tasks" />
      )}
    </Screen>
  );
}

function TaskEditor({ route }: EditorProps): ReactElement {
  const { taskId, conversationId, messageId } = route.params ?? {};
  const { tasks, threads } = useServices();

  function readInitialValues(): TaskFormValues | undefined {
    if (taskId) {
      const task = tasks.store.getState().items.find(({ id }) => id === taskId);
      return task && createFormValues(task, new Date());
    }
    const thread = threads.store.getState()[conversationId ?? ''];
    const message = thread?.messages.find(({ id }) => id === messageId);
    const prompt = message?.run?.question;
    return createFormValues({ conversationId, prompt }, new Date());
  }

  // Read once, so that a sync cannot overwrite unsaved input.
  const [initialValues] = useState(readInitialValues);

  const closeEditor = useGoBack();

  return initialValues ? (
    <TaskForm
      taskId={taskId}
      initialValues={initialValues}
      onClose={closeEditor}
    />
  ) : (
    <EmptyState
      icon="alarm-outline"
      title="This task no longer exists"
      action={{ label: 'Go back', onPress: closeEditor }}
    />
  );
}
