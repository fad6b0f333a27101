import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../components';
import { formatCount } from '../../format';
import { makeStyles } from '../../theme';

interface TableOverviewProps {
  name: string;
  rowCount: number;
  columnNames: string[];
  notes?: string[];
}

export function TableOverview({
  name,
  rowCount,
  columnNames,
  notes = [],
}: TableOverviewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name="grid-outline" size={18} color="quiet" />
      <View style={styles.labels}>
        <Text variant="label" weight="medium">
          {name} · {formatCount(rowCount, 'row')}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={3}>
          {columnNames.join(', ')}
        </Text>
        {notes.map(note => (
          <Text key={note} variant="small" color="secondary">
            {note}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  labels: { flex: 1, gap: 2 },
}));
