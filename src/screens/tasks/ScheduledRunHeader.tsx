import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconBadge, Text } from '../../components';
import { formatDateTime } from '../../format';
import { makeStyles } from '../../theme';

const LATE_THRESHOLD_MS = 5 * 60_000;

interface ScheduledRunHeaderProps {
  prompt: string;
  scheduledFor: string;
  startedAt: string;
}

/** Precedes a scheduled run's answer, which has no user message. */
export function ScheduledRunHeader({
  prompt,
  scheduledFor,
  startedAt,
}: ScheduledRunHeaderProps): ReactElement {
  const styles = useStyles();
  const delayMs = Date.parse(startedAt) - Date.parse(scheduledFor);
  return (
    <View style={styles.header}>
      <IconBadge name="alarm-outline" size={36} />
      <View style={styles.content}>
        <Text variant="caption" color="quiet">
          Scheduled for {formatDateTime(scheduledFor)}
          {delayMs > LATE_THRESHOLD_MS &&
            ` · ran late, on ${formatDateTime(startedAt)}`}
        </Text>
        <Text selectable variant="callout" weight="medium" numberOfLines={3}>
          {prompt}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  content: { flex: 1 },
}));
