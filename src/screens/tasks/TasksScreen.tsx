import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState, IconButton, Screen } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { AwaitingSync } from '../AwaitingSync';
import { OfflineBanner } from '../OfflineBanner';
import { TaskCard } from './TaskCard';

export function TasksScreen(): ReactElement {
  const navigation = useNavigation();
  const { items, loaded } = useStore(useServices().tasks.store);
  const offline = useOffline();
  const now = useNow();
  const openNewTask = (): void => navigation.navigate('TaskEditor');

  return (
    <Screen
      scroll
      title="Tasks"
      actions={
        <IconButton
          variant="floating"
          icon="add"
          label="New task"
          disabled={offline}
          onPress={openNewTask}
        />
      }
    >
      <OfflineBanner />
      {!loaded && <AwaitingSync what="tasks" />}
      {loaded && items.length === 0 && (
        <EmptyState
          icon="alarm-outline"
          title="No tasks yet"
          message="Get the forecast each morning, or the week’s news on a topic every Friday. Tasks run even when the app is closed."
          action={
            offline
              ? undefined
              : { label: 'Schedule a task', onPress: openNewTask }
          }
        />
      )}
      {items.map(task => (
        <TaskCard key={task.id} task={task} now={now} />
      ))}
    </Screen>
  );
}
