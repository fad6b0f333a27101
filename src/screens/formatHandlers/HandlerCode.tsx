import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, MONOSPACE } from '../../theme';

export function HandlerCode({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label="Handler code" style={styles.frame}>
      <Text selectable variant="caption" color="secondary" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  code: { fontFamily: MONOSPACE },
}));
