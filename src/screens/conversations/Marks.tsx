import type { Conversation } from '@binnacle/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Spinner } from '../../components';
import { makeStyles } from '../../theme';

export function spokenMarks(conversation: Conversation): string[] {
  return (['running', 'unread', 'pinned'] as const).filter(
    mark => conversation[mark],
  );
}

export function Marks({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      {conversation.running && <Spinner size={16} />}
      {conversation.unread && <View style={styles.unread} />}
      {conversation.pinned && <Icon name="pin" size={16} color="quiet" />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  unread: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.link,
  },
}));
