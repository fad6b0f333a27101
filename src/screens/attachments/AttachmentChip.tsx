import type { AttachmentState } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { messageOf } from '../../api/httpErrors';
import { showToast, Skeleton } from '../../components';
import { useServices } from '../../services';
import { AskingContext } from '../conversation/useAsking';
import { getStatusDetail } from './attachmentStates';
import { FileChip, type ChipAction } from './FileChip';

interface AttachmentChipProps {
  attachmentId: string;
  onBuildHandler(fileName: string): void;
  onRemove?: () => void;
}

/** The chip of a file that the server has stored. Sync keeps its state current. */
export function AttachmentChip({
  attachmentId,
  onBuildHandler,
  onRemove,
}: AttachmentChipProps): ReactElement {
  const navigation = useNavigation();
  const { attachments } = useServices();
  const { canAsk } = useContext(AskingContext);
  const isLoaded = useStore(attachments.store, ({ loaded }) => loaded);
  const attachment = useStore(attachments.store, ({ items }) =>
    items.find(({ id }) => id === attachmentId),
  );

  if (!attachment) {
    // Only an unsent upload can expire; a sent file is still on its way through sync.
    return isLoaded && onRemove ? (
      <FileChip
        fileName="Expired file"
        state="failed"
        detail="Attach it again"
        onRemove={onRemove}
      />
    ) : (
      <Skeleton width={160} height={48} />
    );
  }

  const { fileName, state } = attachment;
  const actions: Partial<Record<AttachmentState, ChipAction>> = {
    failed: {
      label: 'Retry',
      onPress: () =>
        attachments
          .retryProcessing(attachmentId)
          .catch(error => showToast(messageOf(error), 'danger')),
    },
    unsupported: {
      label: 'Build handler?',
      disabled: !canAsk,
      onPress: () => onBuildHandler(fileName),
    },
  };
  return (
    <FileChip
      fileName={fileName}
      state={state}
      detail={getStatusDetail(attachment)}
      action={actions[state]}
      onOpen={
        state === 'ready'
          ? () => navigation.navigate('Attachment', { attachmentId })
          : undefined
      }
      onRemove={onRemove}
    />
  );
}
