import type { ScheduledTask } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  Banner,
  Card,
  Icon,
  SwitchRow,
  Text,
  Touchable,
} from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { makeStyles } from '../../theme';
import { LastRunLink } from './LastRunLink';
import { formatRunTime, formatSchedule } from './scheduleText';

function formatNextRun(task: ScheduledTask, now: Date): string {
  if (task.nextRunAt) {
    return `Next run: ${formatRunTime(new Date(task.nextRunAt), now, task.timezone)}`;
  }
  return task.recurrence === 'once' && task.lastRunAt
    ? 'No more runs'
    : 'Paused';
}

export function TaskCard({
  task,
  now,
}: {
  task: ScheduledTask;
  now: Date;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { tasks } = useServices();
  const offline = useOffline();
  const { error, run } = useAttempt();
  return (
    <Card role="group" aria-label={task.prompt} style={styles.card}>
      <Touchable
        aria-label={`Edit task: ${task.prompt}`}
        onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
        style={styles.header}
      >
        <Text weight="semibold" numberOfLines={2} style={styles.prompt}>
          {task.prompt}
        </Text>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Touchable>
      <SwitchRow
        label={formatSchedule(task)}
        subtitle={formatNextRun(task, now)}
        value={task.active}
        disabled={offline}
        onChange={active => run(() => tasks.updateTask(task.id, { active }))}
      />
      {task.conversationId === null && (
        <Banner
          message="Paused because its conversation was deleted. Switch it on to post in a new one."
          style={styles.banner}
        />
      )}
      {error !== undefined && (
        <Banner tone="danger" message={error} style={styles.banner} />
      )}
      <LastRunLink task={task} now={now} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  prompt: { flex: 1 },
  banner: { margin: space.card, marginTop: 0 },
}));
