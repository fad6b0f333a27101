import {
  ATTACHMENT_COUNT_MESSAGE,
  MAX_ATTACHMENTS_PER_MESSAGE,
} from '@binnacle/protocol';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { messageOf } from '../../api/httpErrors';
import type { PickedFile } from '../../platform/files';
import { useServices } from '../../services';
import { useDraftFiles } from './useDraftFiles';
import { validateFiles } from './validateFiles';

export type FilePicker = (maxCount: number) => Promise<PickedFile[]>;

interface FileInput {
  /** Why files of the last selection were not attached. */
  error?: string;
  isDragging: boolean;
  clearError(): void;
  openPicker(pickFiles: FilePicker): Promise<void>;
}

/** Validates picked, dropped and pasted files, and adds them to the draft `draftKey`. */
export function useFileInput(draftKey: string, isEnabled: boolean): FileInput {
  const { attachments, platform } = useServices();
  const { attachmentIds, uploads } = useDraftFiles(draftKey);
  const isListening = useIsFocused() && isEnabled;
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [isDragging, setIsDragging] = useState(false);
  const freeSlotCount =
    MAX_ATTACHMENTS_PER_MESSAGE - attachmentIds.length - uploads.length;

  function addFiles(files: PickedFile[]): void {
    const result = validateFiles(files, freeSlotCount);
    setErrors({ [draftKey]: result.errors.join('\n') });
    result.accepted.forEach(file => attachments.addFile(draftKey, file));
  }

  const handleTransfer = useEffectEvent(addFiles);
  useEffect(() => {
    if (isListening) {
      return platform.files.addTransferListener?.({
        onFiles: files => handleTransfer(files),
        onDragChange: setIsDragging,
      });
    }
  }, [isListening, platform]);

  return {
    error: errors[draftKey] || undefined,
    isDragging: isDragging && isListening,
    clearError: () => setErrors({}),
    async openPicker(pickFiles) {
      if (freeSlotCount <= 0) {
        setErrors({ [draftKey]: ATTACHMENT_COUNT_MESSAGE });
        return;
      }
      try {
        addFiles(await pickFiles(freeSlotCount));
      } catch (error) {
        setErrors({ [draftKey]: messageOf(error) });
      }
    },
  };
}
