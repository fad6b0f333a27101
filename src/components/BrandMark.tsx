import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';

const DRAWN_SIZE = 96;

/** A compass needle in its bowl. Plain views keep the SVG library out of the first load. */
export function BrandMark({ size = 24 }: { size?: number }): ReactElement {
  const styles = useStyles();
  const transform = [{ scale: size / DRAWN_SIZE }, { rotate: '45deg' }];
  return (
    <View
      aria-hidden
      style={[styles.centre, styles.bowl, { width: size, height: size }]}
    >
      <View style={[styles.centre, styles.drawing, { transform }]}>
        <View style={styles.needle} />
        <View style={styles.pivot} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  centre: { alignItems: 'center', justifyContent: 'center' },
  bowl: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
  drawing: { width: DRAWN_SIZE, height: DRAWN_SIZE },
  needle: {
    width: 52,
    height: 52,
    borderRadius: 4,
    backgroundColor: colors.onAction,
    transform: [{ scaleX: 0.42 }, { rotate: '45deg' }],
  },
  pivot: {
    position: 'absolute',
    width: 11,
    height: 11,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
