import { agentSchema } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { agents, Group, Screen, Text } from '../../components';
import { useServices } from '../../services';
import { makeStyles } from '../../theme';
import { AwaitingSync } from '../AwaitingSync';
import { OfflineBanner } from '../OfflineBanner';
import { PermissionRow } from './PermissionRow';

export function PermissionsScreen(): ReactElement {
  const styles = useStyles();
  const { permissions } = useServices();
  const { items, loaded } = useStore(permissions.store);

  return (
    <Screen title="Permissions" scroll>
      <OfflineBanner />
      {!loaded && (
        <AwaitingSync what="permissions" load={permissions.refreshTools} />
      )}
      {agentSchema.options.map(agent => {
        const own = items.filter(tool => tool.agent === agent);
        return (
          own.length > 0 && (
            <Group key={agent} title={agents[agent].label}>
              {own.map(permission => (
                <PermissionRow key={permission.tool} permission={permission} />
              ))}
            </Group>
          )
        );
      })}
      <Text variant="small" color="quiet" style={styles.note}>
        The assistant asks before it uses a tool that is off. It never uses a
        denied tool, and never asks for it.
      </Text>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  note: { paddingHorizontal: space.xs },
}));
