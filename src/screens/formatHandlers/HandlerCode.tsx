import type { ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { Text } from '../../components';
import { makeStyles } from '../../theme';

export function HandlerCode({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="region"
      aria-label="Handler code"
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <Text selectable variant="caption" color="secondary" style={styles.code}>
        {code}
      </Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: { borderRadius: radius.button, backgroundColor: colors.inset },
  content: { padding: space.md },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
