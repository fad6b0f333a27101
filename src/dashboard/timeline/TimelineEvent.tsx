import type { TimelinePayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { formatWallDate } from '../../format';
import { makeStyles } from '../../theme';
import { CitationMarks } from '../citations/CitationMarks';

const MARKER_SIZE = 10;

interface TimelineEventProps {
  item: TimelinePayload['items'][number];
  horizontal: boolean;
  /** Draws the connector towards the next event. */
  hasNext: boolean;
}

export function TimelineEvent({
  item,
  horizontal,
  hasNext,
}: TimelineEventProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="listitem"
      style={horizontal ? styles.horizontalItem : styles.verticalItem}
    >
      <View style={horizontal ? styles.horizontalAxis : styles.verticalAxis}>
        <View style={styles.marker} />
        {hasNext && <View style={styles.connector} />}
      </View>
      <View style={horizontal ? styles.horizontalText : styles.verticalText}>
        <Text variant="caption" color="quiet">
          {formatWallDate(item.at)}
        </Text>
        <Text selectable variant="label">
          {item.label}
          <CitationMarks ids={item.citations} />
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, fontScale, radius, space }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.series[0],
  },
  connector: {
    flex: 1,
    minWidth: 2,
    minHeight: 2,
    margin: 3,
    backgroundColor: colors.line,
  },

  verticalItem: { flexDirection: 'row', gap: space.md },
  verticalAxis: {
    alignItems: 'center',
    paddingTop: space.sm * fontScale - MARKER_SIZE / 2,
  },
  verticalText: { flex: 1, gap: 1, paddingBottom: space.md },

  horizontalItem: { flex: 1, gap: space.sm, paddingTop: space.xs },
  horizontalAxis: { flexDirection: 'row', alignItems: 'center' },
  horizontalText: { gap: 1, paddingRight: space.md },
}));
