import { useState, type ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { makeStyles } from '../../theme';
import { CELL_PADDING } from './columnWidths';

/** Fills its width and scrolls horizontally. A shadow on the right edge marks hidden content. */
export function HorizontalScroller({
  style,
  ...contentProps
}: ViewProps): ReactElement {
  const styles = useStyles();
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollX, setScrollX] = useState(0);
  const hiddenWidth = contentWidth - viewportWidth - scrollX;
  return (
    <View style={style}>
      <ScrollView
        horizontal
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) =>
          setViewportWidth(nativeEvent.layout.width)
        }
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollX(nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.fill}
      >
        <View {...contentProps} style={styles.fill} />
      </ScrollView>
      {hiddenWidth > CELL_PADDING && <View style={styles.overflowShadow} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flexGrow: 1 },
  overflowShadow: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: space.xl,
    boxShadow: `inset -18px 0 12px -12px ${colors.skeleton}`,
    pointerEvents: 'none',
  },
}));
