import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';

export function IconBadge({
  name,
  size = 48,
}: {
  name: IconName;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.hover,
  },
}));
