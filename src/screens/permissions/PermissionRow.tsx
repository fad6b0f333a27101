import type { Decision, ToolPermission } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Segmented, Text, type Segment } from '../../components';
import { formatDay } from '../../format';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { makeStyles } from '../../theme';

const DECISIONS: Segment<Decision>[] = [
  { value: 'unset', label: 'Off' },
  { value: 'allowed', label: 'Allowed', color: 'success' },
  { value: 'denied', label: 'Denied', color: 'danger' },
];

function lastChange(instant: string | null): string {
  if (!instant) {
    return 'Never changed';
  }
  const today = new Date(instant).toDateString() === new Date().toDateString();
  return `Changed ${today ? 'today' : formatDay(instant)}`;
}

export function PermissionRow({
  permission,
}: {
  permission: ToolPermission;
}): ReactElement {
  const styles = useStyles();
  const { permissions } = useServices();
  const offline = useOffline();
  const { busy, error, run } = useAttempt();
  const { tool, name, purpose, decision, updatedAt } = permission;
  return (
    <View style={styles.row}>
      <View>
        <View style={styles.heading}>
          <Text heading={3} weight="semibold" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="quiet">
            {busy ? 'Saving…' : lastChange(updatedAt)}
          </Text>
        </View>
        <Text variant="small" color="quiet">
          {purpose}
        </Text>
      </View>
      <Segmented
        label={name}
        options={DECISIONS}
        value={decision}
        disabled={offline}
        onChange={choice => run(() => permissions.decide(tool, choice))}
      />
      {error !== undefined && (
        <Banner tone="danger" title="Not saved" message={error} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { gap: 10, padding: space.card },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  name: { flexShrink: 1 },
}));
