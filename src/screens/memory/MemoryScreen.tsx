import type { Memory } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  Confirmation,
  EmptyState,
  Group,
  IconButton,
  Screen,
  Sheet,
  SwitchRow,
} from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../services';
import { useOffline, useUser } from '../../stores/hooks';
import { makeStyles } from '../../theme';
import { AwaitingSync } from '../AwaitingSync';
import { OfflineBanner } from '../OfflineBanner';
import { MemoryEditor } from './MemoryEditor';
import { MemoryRow } from './MemoryRow';

export function MemoryScreen(): ReactElement {
  const styles = useStyles();
  const columnStyle = useColumnStyle('prose');
  const { memories } = useServices();
  const { items, loaded } = useStore(memories.store);
  const isEnabled = useUser()?.memoryEnabled ?? false;
  const isOffline = useOffline();
  const toggleRequest = useAttempt();
  const [editor, setEditor] = useState<{ memory?: Memory }>();
  const [memoryToDelete, setMemoryToDelete] = useState<Memory>();
  const canWrite = isEnabled && !isOffline;
  const addAction = {
    label: 'Add memory',
    icon: 'add',
    onPress: () => setEditor({}),
  } as const;

  async function deleteMemory({ id }: Memory): Promise<void> {
    await memories.deleteMemory(id);
    setMemoryToDelete(undefined);
  }

  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      {loaded && (
        <Group>
          <SwitchRow
            label="Use memory"
            subtitle={
              isEnabled
                ? 'Facts and preferences you mention shape later answers.'
                : 'Off. Nothing is remembered or used.'
            }
            value={isEnabled}
            disabled={isOffline}
            onChange={value =>
              toggleRequest.run(() => memories.setEnabled(value))
            }
          />
        </Group>
      )}
      {toggleRequest.error !== undefined && (
        <Banner tone="danger" message={toggleRequest.error} />
      )}
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="bulb-outline"
      title="No memories yet"
      message={
        isEnabled
          ? 'Say something like “I live in Bergen” in a conversation, or add it here.'
          : 'Turn memory on, and you won’t have to repeat things like your home town.'
      }
      action={canWrite ? addAction : undefined}
    />
  );

  return (
    <Screen
      title="Memory"
      actions={
        <IconButton variant="floating" disabled={!canWrite} {...addAction} />
      }
    >
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemoryRow
            memory={item}
            canEdit={canWrite}
            canDelete={!isOffline}
            onEdit={() => setEditor({ memory: item })}
            onDelete={() => setMemoryToDelete(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          loaded ? emptyState : <AwaitingSync what="memories" />
        }
        contentContainerStyle={[columnStyle, styles.list]}
      />
      {editor && (
        <MemoryEditor {...editor} onClose={() => setEditor(undefined)} />
      )}
      {memoryToDelete && (
        <Sheet
          title="Delete memory?"
          onClose={() => setMemoryToDelete(undefined)}
        >
          <Confirmation
            message={`“${memoryToDelete.text}” will no longer be used in any conversation.`}
            label="Delete"
            onConfirm={() => deleteMemory(memoryToDelete)}
            onCancel={() => setMemoryToDelete(undefined)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: {
    flexGrow: 1,
    paddingBottom: space.md,
  },
  header: { gap: space.md, paddingVertical: space.xs },
}));
