import type { TimelinePayload } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../format';
import { useTheme } from '../../theme';
import { Note } from '../tile/Note';
import { TextButton } from '../tile/TextButton';
import { useSize } from '../useSize';
import { sortEvents } from './sortEvents';
import { TimelineEvent } from './TimelineEvent';

const MAX_EVENTS_IN_TILE = 6;
/** The timeline runs horizontally when its tile is at least this wide, in dp. */
const HORIZONTAL_MIN_WIDTH = 800;

interface TimelineProps {
  items: TimelinePayload['items'];
  /** Undefined in the full view, which lists every event vertically. */
  onExpand?: () => void;
}

export function Timeline({ items, onExpand }: TimelineProps): ReactElement {
  const { fontScale } = useTheme();
  const { width, measured } = useSize();
  if (items.length === 0) {
    return <Note>No events</Note>;
  }
  const isInTile = onExpand !== undefined;
  const horizontal = isInTile && width >= HORIZONTAL_MIN_WIDTH * fontScale;
  const visibleItems = sortEvents(items).slice(
    0,
    isInTile ? MAX_EVENTS_IN_TILE : undefined,
  );
  return (
    <>
      <View role="list" {...measured} style={horizontal && styles.horizontal}>
        {visibleItems.map((item, index) => (
          <TimelineEvent
            key={index}
            item={item}
            horizontal={horizontal}
            hasNext={index < items.length - 1}
          />
        ))}
      </View>
      {visibleItems.length < items.length && (
        <TextButton
          label={`Show all ${formatCount(items.length, 'event')}`}
          onPress={onExpand}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ horizontal: { flexDirection: 'row' } });
