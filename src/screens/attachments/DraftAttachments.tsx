import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../../services';
import type { Upload } from '../../stores/attachments';
import { makeStyles } from '../../theme';
import { AttachmentChip } from './AttachmentChip';
import { FileChip } from './FileChip';
import { useDraftFiles } from './useDraftFiles';

function UploadChip({ upload }: { upload: Upload }): ReactElement {
  const { attachments } = useServices();
  const { file, progress, error } = upload;
  const cancelUpload = (): void => attachments.cancelUpload(upload);
  return error === undefined ? (
    <FileChip
      fileName={file.name}
      state="uploading"
      detail={`${Math.floor(progress * 100)}%`}
      progress={progress}
      onRemove={cancelUpload}
    />
  ) : (
    <FileChip
      fileName={file.name}
      state="failed"
      detail={error}
      action={{
        label: 'Retry',
        onPress: () => attachments.retryUpload(upload),
      }}
      onRemove={cancelUpload}
    />
  );
}

interface DraftAttachmentsProps {
  draftKey: string;
  onBuildHandler(fileName: string): void;
}

export function DraftAttachments({
  draftKey,
  onBuildHandler,
}: DraftAttachmentsProps): ReactElement | null {
  const styles = useStyles();
  const { attachments } = useServices();
  const { attachmentIds, uploads } = useDraftFiles(draftKey);
  if (attachmentIds.length + uploads.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.chips}
    >
      {attachmentIds.map(id => (
        <AttachmentChip
          key={id}
          attachmentId={id}
          onBuildHandler={onBuildHandler}
          onRemove={() => attachments.removeFromDraft(draftKey, id)}
        />
      ))}
      {uploads.map(upload => (
        <UploadChip key={upload.id} upload={upload} />
      ))}
    </ScrollView>
  );
}

/** Three rows and part of a fourth, which signals scrolling and leaves room for the keyboard. */
const MAX_LIST_HEIGHT = 190;

const useStyles = makeStyles(({ space }) => ({
  list: { flexGrow: 0, maxHeight: MAX_LIST_HEIGHT },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.sm,
  },
}));
