import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text } from '../../components';
import { makeStyles } from '../../theme';

interface ServerLineProps {
  serverUrl: string;
  onChange?: () => void;
}

export function ServerLine({
  serverUrl,
  onChange,
}: ServerLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name="server-outline" size={14} color="quiet" />
      <Text variant="small" color="quiet" style={styles.address}>
        {new URL(serverUrl).host}
      </Text>
      {onChange && (
        <Button
          compact
          variant="link"
          label="Change"
          aria-label="Change server"
          onPress={onChange}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  address: { flexShrink: 1, marginLeft: 6 },
}));
