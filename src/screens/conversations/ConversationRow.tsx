import type { Conversation, ConversationMatch } from '@binnacle/protocol';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '../../components';
import { makeStyles, type Theme } from '../../theme';
import { Excerpt } from './Excerpt';
import { Marks, spokenMarks } from './Marks';

interface ConversationRowProps {
  conversation: ConversationMatch;
  when: string;
  query?: string;
  compact: boolean;
  current: boolean;
  onOpen: (id: string) => void;
  onMenu: (conversation: Conversation) => void;
}

/** The height of a row without an excerpt. Knowing it, the list need measure nothing. */
export function rowHeight({ fontScale }: Theme, compact: boolean): number {
  return Math.ceil(compact ? 22 + 36 * fontScale : 27 + 42 * fontScale);
}

export const ConversationRow = memo(function Row({
  conversation,
  when,
  query = '',
  compact,
  current,
  onOpen,
  onMenu,
}: ConversationRowProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const [menuFocused, setMenuFocused] = useState(false);
  const { id, title, excerpt, unread } = conversation;
  const showsMenu = !compact || hovered || menuFocused;
  const strong = !compact || current || unread;

  return (
    <View
      onPointerEnter={({ nativeEvent }) =>
        setHovered(nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setHovered(false)}
      style={styles.item}
    >
      <Touchable
        aria-label={[title, when, ...spokenMarks(conversation), excerpt]
          .filter(Boolean)
          .join(', ')}
        current={current}
        onPress={() => onOpen(id)}
        onLongPress={() => onMenu(conversation)}
        style={[
          styles.row,
          compact && styles.compact,
          current && styles.current,
          showsMenu && styles.besideMenu,
        ]}
      >
        <View style={styles.words}>
          <Text
            variant={compact ? 'label' : 'body'}
            weight={strong ? 'semibold' : 'medium'}
            color={strong ? 'text' : 'secondary'}
            numberOfLines={1}
          >
            {title}
          </Text>
          {excerpt !== undefined && <Excerpt text={excerpt} query={query} />}
          <Text
            variant={compact ? 'caption' : 'small'}
            color="quiet"
            numberOfLines={1}
          >
            {when}
          </Text>
        </View>
        <Marks conversation={conversation} />
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={18}
        label={`Options for ${title}`}
        onPress={() => onMenu(conversation)}
        onFocus={() => setMenuFocused(true)}
        onBlur={() => setMenuFocused(false)}
        style={[styles.menu, !showsMenu && styles.unseen]}
      />
      {!compact && <View style={styles.line} />}
    </View>
  );
});

const useStyles = makeStyles(theme => {
  const { colors, radius, size, space } = theme;
  return {
    item: { justifyContent: 'center' },
    row: {
      minHeight: rowHeight(theme, false),
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: space.screen,
      paddingVertical: 10,
      borderRadius: radius.button,
    },
    compact: {
      minHeight: rowHeight(theme, true),
      paddingLeft: space.md,
      paddingRight: space.md,
    },
    current: { backgroundColor: colors.card },
    besideMenu: { paddingRight: size.touch + space.xs },
    words: { flex: 1, gap: 1 },
    menu: { position: 'absolute', right: space.xs },
    // Still there for the keyboard and for screen readers.
    unseen: { opacity: 0, pointerEvents: 'none' },
    line: {
      position: 'absolute',
      right: space.screen,
      bottom: 0,
      left: space.screen,
      height: 1,
      backgroundColor: colors.line,
    },
  };
});
