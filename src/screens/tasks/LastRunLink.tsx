import type { RunState, ScheduledTask } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Icon, Text, Touchable, type IconName } from '../../components';
import { makeStyles, type ColorName } from '../../theme';
import { formatRunTime, getDeviceTimezone } from './scheduleText';

interface StatusDisplay {
  label: string;
  icon: IconName;
  color: ColorName;
}

const RUNNING: StatusDisplay = {
  label: 'Running',
  icon: 'ellipsis-horizontal-circle',
  color: 'secondary',
};
const AWAITING_USER: StatusDisplay = {
  label: 'Needs your answer',
  icon: 'help-circle',
  color: 'link',
};
const DISPLAY_BY_RUN_STATE: Record<RunState, StatusDisplay> = {
  queued: RUNNING,
  running: RUNNING,
  awaiting_permission: AWAITING_USER,
  awaiting_confirmation: AWAITING_USER,
  completed: { label: 'Finished', icon: 'checkmark-circle', color: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'danger' },
  cancelled: { label: 'Stopped', icon: 'stop-circle', color: 'secondary' },
};

/** Displays the state of the task's last run, and links to its conversation. */
export function LastRunLink({
  task: { conversationId, lastRunAt, lastRunState },
  now,
}: {
  task: ScheduledTask;
  now: Date;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!conversationId || !lastRunAt || !lastRunState) {
    return null;
  }
  const { label, icon, color } = DISPLAY_BY_RUN_STATE[lastRunState];
  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      style={styles.link}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" weight="medium" color={color}>
        {label}
      </Text>
      <Text variant="small" color="quiet" style={styles.time}>
        {formatRunTime(new Date(lastRunAt), now, getDeviceTimezone())}
      </Text>
      <Icon name="chevron-forward" size={18} color="quiet" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  time: { flex: 1 },
}));
