import { getEntryHeading, type JournalEntry } from '@binnacle/protocol';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../components';
import { formatWallDate, formatWallTime, parseWallTime } from '../../format';
import { makeStyles } from '../../theme';
import { SAVE_STATUS_DISPLAY, type SaveStatus } from './entryStatus';
import { MOOD_LABELS, MoodFace } from './MoodFace';
import { SaveStatusLabel } from './SaveStatusLabel';

const PREVIEW_LENGTH = 240;

interface EntryRowProps {
  entry: JournalEntry;
  status: SaveStatus;
  /** The entry is the first of its month, and shows that month's heading. */
  startsMonth: boolean;
  onOpen: (entryId: string) => void;
}

/** The start of the body, without the line that serves as an untitled entry's heading. */
function getPreview({ title, body }: JournalEntry): string {
  const text = title.trim() ? body : body.trim().replace(/^.*/, '');
  return text.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

export const EntryRow = memo(function EntryRowView({
  entry,
  status,
  startsMonth,
  onOpen,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const { id, date, title, mood, tags, versionCount } = entry;
  const time = parseWallTime(date);
  const heading = getEntryHeading(entry) || 'Untitled entry';
  const preview = getPreview(entry);
  const isUnsynced = status === 'local' || status === 'failed';
  const accessibleName = [
    heading,
    formatWallDate(date),
    mood && `mood ${MOOD_LABELS[mood - 1]}`,
    isUnsynced && SAVE_STATUS_DISPLAY[status].label,
    versionCount > 0 && 'has an earlier version',
  ];

  return (
    <View>
      {startsMonth ? (
        <Text
          heading={2}
          variant="small"
          weight="semibold"
          color="quiet"
          style={styles.month}
        >
          {formatWallTime(time, { month: 'long', year: 'numeric' })}
        </Text>
      ) : (
        <View style={styles.separator} />
      )}
      <Touchable
        aria-label={accessibleName.filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        style={styles.row}
      >
        <View style={styles.day}>
          <Text variant="title" tabular>
            {new Date(time).getUTCDate()}
          </Text>
          <Text variant="caption" color="quiet">
            {formatWallTime(time, { weekday: 'short' })}
          </Text>
        </View>
        <View style={styles.content}>
          <Text weight="semibold" numberOfLines={title ? 1 : 2}>
            {heading}
          </Text>
          {preview !== '' && (
            <Text variant="label" color="secondary" numberOfLines={2}>
              {preview}
            </Text>
          )}
          {tags.length > 0 && (
            <Text variant="small" color="quiet" numberOfLines={1}>
              {tags.map(tag => `#${tag}`).join('  ')}
            </Text>
          )}
          {versionCount > 0 && (
            <Text variant="small" color="link">
              Has an earlier version
            </Text>
          )}
          {isUnsynced && <SaveStatusLabel status={status} />}
        </View>
        {mood !== null && <MoodFace mood={mood} size={24} color="quiet" />}
      </Touchable>
    </View>
  );
});

const useStyles = makeStyles(({ colors, fontScale, radius, space }) => ({
  month: { paddingHorizontal: space.screen, paddingTop: space.lg },
  separator: {
    height: 1,
    marginHorizontal: space.screen,
    backgroundColor: colors.line,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.screen,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  day: { minWidth: 32 * fontScale, alignItems: 'center' },
  content: { flex: 1, gap: 2 },
}));
