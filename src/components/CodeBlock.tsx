import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, MONOSPACE } from '../theme';
import { Text } from './Text';

interface CodeBlockProps {
  /** The accessible name. */
  label: string;
  text: string;
}

export function CodeBlock({ label, text }: CodeBlockProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label={label} style={styles.frame}>
      <Text selectable variant="caption" color="secondary" style={styles.code}>
        {text}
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
