import type { Message } from '@binnacle/protocol';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { AskingContext } from '../conversation/useAsking';
import { AttachmentChip } from './AttachmentChip';

export function MessageAttachments({
  message: { text, attachmentIds = [] },
}: {
  message: Message;
}): ReactElement | null {
  const styles = useStyles();
  const { ask } = useContext(AskingContext);
  if (attachmentIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {attachmentIds.map(id => (
        <AttachmentChip
          key={id}
          attachmentId={id}
          onBuildHandler={() => ask(text, attachmentIds)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
}));
