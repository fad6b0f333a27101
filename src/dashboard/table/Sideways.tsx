import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its width, and scrolls sideways when its rows need more. */
export function Sideways(props: ViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.fill}
    >
      <View {...props} style={styles.fill} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  fill: { flexGrow: 1 },
});
