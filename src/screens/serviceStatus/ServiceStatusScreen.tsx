import { serviceNameSchema } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Button, Group, Screen, Text } from '../../components';
import { makeStyles } from '../../theme';
import { ServiceStatusRow } from './ServiceStatusRow';

export function ServiceStatusScreen(): ReactElement {
  const styles = useStyles();
  // Used as a key: incrementing it remounts the rows, which repeats their requests.
  const [refreshCount, setRefreshCount] = useState(0);
  return (
    <Screen title="Services" scroll>
      <Group key={refreshCount}>
        {serviceNameSchema.options.map(service => (
          <ServiceStatusRow key={service} service={service} />
        ))}
      </Group>
      <Button
        icon="refresh"
        label="Check again"
        onPress={() => setRefreshCount(refreshCount + 1)}
      />
      <Text variant="small" color="quiet" style={styles.note}>
        A check sends each service a fixed test request, and nothing of yours.
        Whoever runs your server changes these settings in its .env file, then
        restarts it.
      </Text>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  note: { paddingHorizontal: space.xs },
}));
