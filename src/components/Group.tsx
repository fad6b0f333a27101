import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with lines between them, under a quiet heading. */
export function Group({ title, children }: GroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text
          heading={2}
          variant="small"
          weight="semibold"
          color="quiet"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  group: { gap: space.sm },
  title: { paddingHorizontal: space.xs },
  card: { padding: 0, overflow: 'hidden' },
  line: {
    height: 1,
    marginHorizontal: space.card,
    backgroundColor: colors.line,
  },
}));
