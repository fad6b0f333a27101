import type { JournalVersion } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '../../components';
import { formatDateTime } from '../../format';
import { makeStyles } from '../../theme';

interface VersionCardProps {
  version: JournalVersion;
  onRestore: () => void;
  onDiscard: () => void;
}

export function VersionCard({
  version: { title, body, updatedAt },
  onRestore,
  onDiscard,
}: VersionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="small" color="quiet">
        Written {formatDateTime(updatedAt)}
      </Text>
      {title !== '' && <Text weight="semibold">{title}</Text>}
      <Text selectable variant="callout" color="secondary">
        {body}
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
