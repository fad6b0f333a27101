import { useState, type ReactElement } from 'react';
import { IconButton, Row, Sheet } from '../../components';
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

  // The menu closes afterwards: iOS cannot present a picker while a modal is being dismissed.
  async function openPicker(pickFiles: FilePicker): Promise<void> {
    await onOpenPicker(pickFiles);
    setIsMenuOpen(false);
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
          pickPhotos ? setIsMenuOpen(true) : openPicker(pickDocuments)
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
