import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const ANCHOR_GAP = 10;

interface AxisPlacementProps {
  axis: 'row' | 'column';
  /** The available size along `axis`, in dp. */
  length: number;
  /** A position between 0 and `length`. */
  anchor: number;
  /** Places `children` left of or above `anchor`. */
  before: boolean;
  children: ReactNode;
}

/** Places `children` next to `anchor`. A shrinkable spacer keeps them within `length` without measuring them. */
export function AxisPlacement({
  axis,
  length,
  anchor,
  before,
  children,
}: AxisPlacementProps): ReactElement {
  const container: ViewStyle = {
    flexDirection: before ? `${axis}-reverse` : axis,
    [axis === 'row' ? 'width' : 'height']: length,
  };
  const flexBasis = (before ? length - anchor : anchor) + ANCHOR_GAP;
  return (
    <View style={[styles.container, container]}>
      <View style={[styles.spacer, { flexBasis }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  spacer: { flexShrink: 1 },
});
