import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { makeStyles } from '../../../theme';

/** Shows in full, as plain text, what a step would send out. */
export function Outgoing({ texts }: { texts: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="caption" color="quiet">
        {texts.length > 0
          ? 'This leaves your server'
          : 'Nothing leaves your server'}
      </Text>
      {texts.map((text, index) => (
        <Text key={index} selectable variant="callout">
          {text}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    gap: 2,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
}));
