import type { JournalVersion } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '../../components';
import { formatDateTime, formatWallDate } from '../../format';
import { makeStyles } from '../../theme';
import { MOOD_LABELS } from './MoodFace';

interface VersionCardProps {
  version: JournalVersion;
  onRestore: () => void;
  onDiscard: () => void;
}

function formatMetadata({ date, mood, tags }: JournalVersion): string {
  const parts = [
    formatWallDate(date),
    mood && `Mood: ${MOOD_LABELS[mood - 1]}`,
    tags.map(tag => `#${tag}`).join(' '),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function VersionCard({
  version,
  onRestore,
  onDiscard,
}: VersionCardProps): ReactElement {
  const styles = useStyles();
  const { title, body, updatedAt } = version;
  return (
    <Card style={styles.card}>
      <Text variant="small" color="quiet">
        Written {formatDateTime(updatedAt)}
      </Text>
      {title !== '' && <Text weight="semibold">{title}</Text>}
      <Text selectable variant="callout" color="secondary">
        {body}
      </Text>
      <Text variant="small" color="quiet">
        {formatMetadata(version)}
      </Text>
      <View style={styles.actions}>
        <Button compact label="Restore" onPress={onRestore} />
        <Button compact variant="danger" label="Discard" onPress={onDiscard} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.sm,
  },
}));
