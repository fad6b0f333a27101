import { useState, type ReactElement } from 'react';
import {
  IconButton,
  Row,
  Sheet,
  waitForModalDismissal,
} from '../../components';
import { usePlatform } from '../../platform/platform';
import type { FilePicker } from './useFileInput';

interface AttachButtonProps {
  disabled: boolean;
  onOpenPicker(pickFiles: FilePicker): Promise<void>;
}

export function AttachButton({
  disabled,
  onOpenPicker,
}: AttachButtonProps): ReactElement {
  const { pickDocuments, pickPhotos } = usePlatform().files;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  // The menu closes first, because a picker resolves while its own dismissal is in progress.
  async function openPicker(pickFiles: FilePicker): Promise<void> {
    setIsMenuOpen(false);
    await waitForModalDismissal();
    await onOpenPicker(pickFiles);
  }

  return (
    <>
      <IconButton
        icon="attach"
        iconSize={24}
        color="secondary"
        label="Attach files"
        disabled={disabled}
        onPress={() =>
          pickPhotos ? setIsMenuOpen(true) : onOpenPicker(pickDocuments)
        }
      />
      {pickPhotos && (
        <Sheet
          visible={isMenuOpen}
          title="Attach"
          onClose={() => setIsMenuOpen(false)}
        >
          <Row
            icon="images-outline"
            title="Photos"
            subtitle="Pictures, screenshots and scans"
            onPress={() => openPicker(pickPhotos)}
          />
          <Row
            icon="document-text-outline"
            title="Files"
            subtitle="Documents, spreadsheets and archives"
            onPress={() => openPicker(pickDocuments)}
          />
        </Sheet>
      )}
    </>
  );
}
