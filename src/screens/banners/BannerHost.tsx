import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/platform';
import { makeStyles } from '../../theme';
import { TaskAlertBanner } from './TaskAlertBanner';
import { UpdateBanner } from './UpdateBanner';

/** Stacks the floating banners at the top of the window. Requires a NavigationContainer. */
export function BannerHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { updates } = usePlatform();
  return (
    <View style={[styles.host, { marginTop: insets.top }]}>
      <TaskAlertBanner />
      {updates && <UpdateBanner updates={updates} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  host: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    left: space.sm,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
}));
