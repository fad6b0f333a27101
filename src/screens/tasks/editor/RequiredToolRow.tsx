import type { ToolPermission } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { agents, Banner, Button, Row, Text } from '../../../components';
import { useAttempt } from '../../../hooks/useAttempt';
import { useServices } from '../../../services';
import { makeStyles } from '../../../theme';

const DENIED_EXPLANATION =
  'You have denied this tool, so the task will run without it. You can change that in Permissions.';

export function RequiredToolRow({
  permission,
}: {
  permission: ToolPermission;
}): ReactElement {
  const styles = useStyles();
  const { permissions } = useServices();
  const { busy, error, run } = useAttempt();
  const { tool, agent, name, purpose } = permission;
  const { decision } = useStore(
    permissions.store,
    ({ items }) => items.find(item => item.tool === tool) ?? permission,
  );
  return (
    <View>
      <Row
        icon={agents[agent].icon}
        title={name}
        subtitle={decision === 'denied' ? DENIED_EXPLANATION : purpose}
        trailing={
          decision === 'allowed' && (
            <Text variant="cardTitle" color="success">
              Allowed
            </Text>
          )
        }
      />
      {decision === 'unset' && (
        <View style={styles.actions}>
          {error !== undefined && <Banner tone="danger" message={error} />}
          <Button
            compact
            label="Always allow"
            aria-label={`Always allow ${name}`}
            busy={busy}
            onPress={() => run(() => permissions.decide(tool, 'allowed'))}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { gap: space.sm, padding: space.card, paddingTop: 0 },
}));
