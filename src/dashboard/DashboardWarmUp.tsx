import type { ComponentContent, DashboardComponent } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Dashboard } from './Dashboard';

const POINTS = [
  { x: '2000-01-01', y: 1 },
  { x: '2000-01-08', y: 2.5 },
];

/** A minimal payload for each type that can start a dashboard. */
const CONTENTS: ComponentContent[] = [
  { type: 'card', payload: { title: 'A', body: '- **A** b', tone: 'lead' } },
  { type: 'metric', payload: { label: 'A', value: 1, unit: '', caption: 'A' } },
  {
    type: 'chart',
    payload: {
      title: 'A',
      kind: 'line',
      series: [{ name: 'A', points: POINTS }],
    },
  },
  {
    type: 'table',
    payload: {
      title: 'A',
      columns: ['A', 'B'],
      rows: POINTS.map(({ x, y }) => [x, y]),
    },
  },
];

const COMPONENTS: DashboardComponent[] = CONTENTS.map((content, order) => ({
  ...content,
  id: `warm-up-${order}`,
  messageId: 'warm-up',
  order,
}));

/**
 * An invisible dashboard. Most of the first dashboard's render time is one-time
 * initialisation: Intl, the Markdown parser, schemas, style sheets, fonts and SVG.
 * Unmount it in `onComplete`.
 */
export function DashboardWarmUp({
  onComplete,
}: {
  onComplete: () => void;
}): ReactElement {
  return (
    <View aria-hidden onLayout={onComplete} style={styles.invisible}>
      <Dashboard components={COMPONENTS} onAction={() => {}} />
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: {
    position: 'absolute',
    width: '100%',
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
    // Keeps its buttons out of a browser's tab order.
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
});
