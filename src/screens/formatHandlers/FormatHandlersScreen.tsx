import type { FormatHandler } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState, Group, Row, Screen, Text } from '../../components';
import { formatDay } from '../../format';
import { useServices } from '../../services';
import { AwaitingSync } from '../AwaitingSync';
import { OfflineBanner } from '../OfflineBanner';
import { HandlerSheet } from './HandlerSheet';

const STATUS_LABELS: Record<FormatHandler['status'], string> = {
  proposed: 'Not approved',
  approved: 'Approved, not in use',
  active: 'Active',
  rejected: 'Rejected',
};

function describeHandler({
  status,
  version,
  createdAt,
}: FormatHandler): string {
  return `${STATUS_LABELS[status]} · Version ${version} · ${formatDay(createdAt)}`;
}

function HandlerList({
  handlers,
}: {
  handlers: FormatHandler[];
}): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selected = handlers.find(({ id }) => id === selectedId);
  if (handlers.length === 0) {
    return (
      <EmptyState
        icon="extension-puzzle-outline"
        title="No format handlers yet"
        message="Attach a file that Binnacle can’t read, and it offers to build a handler for you to approve."
      />
    );
  }
  return (
    <>
      <Text variant="label" color="quiet">
        A handler reads one file format. It sees only the file it is given, and
        can’t reach the network.
      </Text>
      <Group>
        {handlers.map(handler => (
          <Row
            key={handler.id}
            chevron
            icon="extension-puzzle-outline"
            title={`${handler.formatName} files`}
            subtitle={describeHandler(handler)}
            onPress={() => setSelectedId(handler.id)}
          />
        ))}
      </Group>
      {selected && (
        <HandlerSheet
          handler={selected}
          subtitle={describeHandler(selected)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}

export function FormatHandlersScreen(): ReactElement {
  const { items, loaded } = useStore(useServices().formatHandlers.store);
  return (
    <Screen scroll title="Format handlers">
      <OfflineBanner />
      {loaded ? (
        <HandlerList handlers={items} />
      ) : (
        <AwaitingSync what="format handlers" />
      )}
    </Screen>
  );
}
