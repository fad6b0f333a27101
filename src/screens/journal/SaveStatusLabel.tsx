import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { makeStyles } from '../../theme';
import { SAVE_STATUS_DISPLAY, type SaveStatus } from './entryStatus';

export function SaveStatusLabel({
  status,
}: {
  status: SaveStatus;
}): ReactElement {
  const styles = useStyles();
  const { label, icon, color } = SAVE_STATUS_DISPLAY[status];
  return (
    <View style={styles.container}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  container: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
}));
