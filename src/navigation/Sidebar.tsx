import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Icon, IconButton, Text, Touchable } from '../components';
import { ConversationList } from '../screens/conversations/ConversationList';
import { makeStyles } from '../theme';
import { tabOf, tabs } from './routes';

interface SidebarProps {
  /** The name of the open tab or page. */
  screen: string;
  conversationId?: string;
}

export function Sidebar({
  screen,
  conversationId,
}: SidebarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // The Conversations screen is this same list, at full size.
  const showsList = screen !== 'Conversations';

  const openConversation = useCallback(
    (id?: string) => {
      if (screen !== 'Conversation' || id !== conversationId) {
        navigation.dispatch(
          StackActions.push(
            'Conversation',
            id ? { conversationId: id } : undefined,
          ),
        );
      }
    },
    [navigation, screen, conversationId],
  );

  function openTab(name: string): void {
    if (name !== screen) {
      navigation.dispatch(StackActions.push('Tabs', { screen: name }));
    }
  }

  function leaveIfOpen(deletedId: string): void {
    if (deletedId === conversationId) {
      navigation.dispatch(StackActions.replace('Conversation'));
    }
  }

  const clearance = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: insets.bottom,
  };
  return (
    <View
      role="complementary"
      aria-label="Sidebar"
      style={[styles.sidebar, clearance]}
    >
      <View style={styles.brand}>
        <BrandMark />
        <Text variant="title" numberOfLines={1} style={styles.label}>
          Binnacle
        </Text>
        {showsList && (
          <IconButton
            icon="create-outline"
            label="New conversation"
            color="text"
            iconSize={22}
            onPress={() => openConversation()}
          />
        )}
      </View>
      <View role="navigation" aria-label="Sections" style={styles.sections}>
        {tabs.map(({ name, icon, activeIcon }) => {
          const current = name === tabOf(screen);
          const ink = current ? 'text' : 'secondary';
          return (
            <Touchable
              key={name}
              current={current}
              onPress={() => openTab(name)}
              style={styles.section}
            >
              <Icon name={current ? activeIcon : icon} color={ink} />
              <Text
                variant="callout"
                color={ink}
                weight={current ? 'semibold' : 'medium'}
                numberOfLines={1}
                style={styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {showsList && (
        <ConversationList
          compact
          openId={conversationId}
          onOpen={openConversation}
          onDeleted={leaveIfOpen}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  sidebar: { width: size.sidebar, backgroundColor: colors.sidebar },
  brand: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 14,
    marginBottom: 6,
    paddingLeft: 22,
    paddingRight: space.md,
  },
  sections: { paddingHorizontal: space.md, paddingBottom: space.lg },
  section: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
  label: { flex: 1 },
}));
