import type { TimelinePayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { formatCount, formatWallDate } from '../../format';
import { makeStyles } from '../../theme';
import { CitationMarks } from '../citations/CitationMarks';
import { Note } from '../tile/Note';
import { TextButton } from '../tile/TextButton';
import { chronological } from './chronological';

const MOST_IN_TILE = 6;
const DOT = 10;

interface TimelineProps {
  items: TimelinePayload['items'];
  onExpand?: () => void;
}

export function Timeline({ items, onExpand }: TimelineProps): ReactElement {
  const styles = useStyles();
  const shown = chronological(items).slice(0, onExpand && MOST_IN_TILE);
  if (items.length === 0) {
    return <Note>No events</Note>;
  }
  return (
    <>
      <View role="list">
        {shown.map(({ at, label, citations }, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <View style={styles.rail}>
              <View style={styles.dot} />
              {index < items.length - 1 && <View style={styles.thread} />}
            </View>
            <View style={styles.words}>
              <Text variant="caption" color="quiet">
                {formatWallDate(at)}
              </Text>
              <Text selectable variant="label">
                {label}
                <CitationMarks ids={citations} />
              </Text>
            </View>
          </View>
        ))}
      </View>
      {shown.length < items.length && (
        <TextButton
          label={`Show all ${formatCount(items.length, 'event')}`}
          onPress={onExpand}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, fontScale, radius, space }) => ({
  item: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: 3 },
  dot: {
    width: DOT,
    height: DOT,
    marginTop: space.sm * fontScale - DOT / 2,
    borderRadius: radius.round,
    backgroundColor: colors.series[0],
  },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  words: { flex: 1, gap: 1, paddingBottom: space.md },
}));
