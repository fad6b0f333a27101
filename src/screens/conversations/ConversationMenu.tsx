import type { Conversation } from '@binnacle/protocol';
import { useState, type ReactElement } from 'react';
import { Banner, Confirmation, Group, Row, Sheet } from '../../components';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../services';
import { useOffline } from '../../stores/hooks';
import { RenameForm } from './RenameForm';

interface ConversationMenuProps {
  conversation: Conversation;
  visible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Pin, rename and delete, in one sheet: iOS can't open a modal while another closes. */
export function ConversationMenu(
  props: ConversationMenuProps,
): ReactElement | null {
  return props.visible ? <OpenMenu {...props} /> : null;
}

function OpenMenu({
  conversation,
  onClose,
  onDeleted,
}: ConversationMenuProps): ReactElement {
  const { conversations } = useServices();
  const offline = useOffline();
  const { error, run } = useAttempt();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const { id, title, pinned } = conversation;
  const titles = {
    menu: title,
    rename: 'Rename conversation',
    delete: 'Delete conversation?',
  };

  async function togglePin(): Promise<void> {
    await conversations.change(id, { pinned: !pinned });
    onClose();
  }

  async function remove(): Promise<void> {
    await conversations.remove(id);
    onClose();
    onDeleted?.();
  }

  return (
    <Sheet
      title={titles[step]}
      subtitle={offline ? 'Changes need a connection.' : undefined}
      onClose={onClose}
    >
      {step === 'menu' && error !== undefined && (
        <Banner tone="danger" message={error} />
      )}
      {step === 'menu' && (
        <Group>
          <Row
            icon="pin-outline"
            title={pinned ? 'Unpin' : 'Pin'}
            disabled={offline}
            onPress={() => run(togglePin)}
          />
          <Row
            icon="pencil-outline"
            title="Rename"
            disabled={offline}
            onPress={() => setStep('rename')}
          />
          <Row
            danger
            icon="trash-outline"
            title="Delete"
            disabled={offline}
            onPress={() => setStep('delete')}
          />
        </Group>
      )}
      {step === 'rename' && (
        <RenameForm conversation={conversation} onDone={onClose} />
      )}
      {step === 'delete' && (
        <Confirmation
          message={`“${title}” and its answers will be deleted from all your devices. This can't be undone.`}
          label="Delete"
          onConfirm={remove}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
