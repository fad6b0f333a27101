import type { ConversationScope } from '@binnacle/protocol';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IconName } from '../components';
import {
  createLazyScreen,
  type LazyScreen,
  type ScreenLoader,
} from './lazyScreen';

/** The sections of the tab bar and the sidebar, in order. */
const tabTable = {
  Conversations: tab(
    'conversations',
    'chatbubbles-outline',
    'chatbubbles',
    async () =>
      (await import('../screens/conversations/ConversationsScreen'))
        .ConversationsScreen,
  ),
  Journal: tab(
    'journal',
    'book-outline',
    'book',
    async () =>
      (await import('../screens/journal/JournalScreen')).JournalScreen,
  ),
  Memory: tab(
    'memory',
    'bulb-outline',
    'bulb',
    async () => (await import('../screens/memory/MemoryScreen')).MemoryScreen,
  ),
  Tasks: tab(
    'tasks',
    'alarm-outline',
    'alarm',
    async () => (await import('../screens/tasks/TasksScreen')).TasksScreen,
  ),
  Settings: tab(
    'settings',
    'settings-outline',
    'settings',
    async () =>
      (await import('../screens/settings/SettingsScreen')).SettingsScreen,
  ),
};

/** The screens that open over the tabs. Each belongs to the tab whose path starts its own. */
const pageTable = {
  Conversation: page(
    'conversations/thread/:conversationId?',
    async () =>
      (await import('../screens/conversation/ConversationScreen'))
        .ConversationScreen,
  ),
  TaskEditor: page(
    'tasks/edit/:taskId?',
    async () =>
      (await import('../screens/tasks/editor/TaskEditorScreen'))
        .TaskEditorScreen,
  ),
  JournalEntry: page(
    'journal/entry/:entryId?',
    async () =>
      (await import('../screens/journal/JournalEntryScreen'))
        .JournalEntryScreen,
  ),
  Attachment: page(
    'conversations/file/:attachmentId',
    async () =>
      (await import('../screens/attachments/AttachmentScreen'))
        .AttachmentScreen,
  ),
  Permissions: page(
    'settings/permissions',
    async () =>
      (await import('../screens/permissions/PermissionsScreen'))
        .PermissionsScreen,
    {
      title: 'Permissions',
      subtitle: 'Choose which tools the assistant may use',
      icon: 'shield-checkmark-outline',
    },
  ),
  Audit: page(
    'settings/audit',
    async () => (await import('../screens/audit/AuditScreen')).AuditScreen,
    {
      title: 'Audit log',
      subtitle: 'Review and verify everything that was done',
      icon: 'receipt-outline',
    },
  ),
  Devices: page(
    'settings/devices',
    async () =>
      (await import('../screens/account/DevicesScreen')).DevicesScreen,
  ),
  Workspace: page(
    'settings/workspace',
    async () =>
      (await import('../screens/workspace/WorkspaceScreen')).WorkspaceScreen,
    {
      title: 'Device workspace',
      subtitle: 'The folder the assistant may work in',
      icon: 'folder-outline',
    },
  ),
  FormatHandlers: page(
    'settings/format-handlers',
    async () =>
      (await import('../screens/formatHandlers/FormatHandlersScreen'))
        .FormatHandlersScreen,
    {
      title: 'Format handlers',
      subtitle: 'Readers built for unfamiliar files',
      icon: 'extension-puzzle-outline',
    },
  ),
  ServiceStatus: page(
    'settings/services',
    async () =>
      (await import('../screens/serviceStatus/ServiceStatusScreen'))
        .ServiceStatusScreen,
  ),
};

/** Only pages that take parameters are listed. */
type PageParams = {
  Attachment: { attachmentId: string; citationId?: string };
  JournalEntry: { entryId?: string } | undefined;
  TaskEditor:
    | { taskId?: string; conversationId?: string; messageId?: string }
    | undefined;
  Conversation:
    { conversationId?: string; scope?: ConversationScope } | undefined;
};

export type TabName = keyof typeof tabTable;
type PageName = keyof typeof pageTable;
export type PlainPageName = Exclude<PageName, keyof PageParams>;

export type TabParams = Record<TabName, undefined>;
export type StackParams = PageParams &
  Record<PlainPageName, undefined> & { Tabs: NavigatorScreenParams<TabParams> };
export type ScreenProps<Name extends keyof PageParams> = NativeStackScreenProps<
  PageParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

interface Page {
  /** Its address, under /app/. */
  path: string;
  component: LazyScreen;
  /** Lists the page in Settings. */
  settingsRow?: { title: string; subtitle: string; icon: IconName };
}

interface Tab extends Page {
  icon: IconName;
  activeIcon: IconName;
}

function page(
  path: string,
  load: ScreenLoader,
  settingsRow?: Page['settingsRow'],
): Page {
  return { path, component: createLazyScreen(load), settingsRow };
}

function tab(
  path: string,
  icon: IconName,
  activeIcon: IconName,
  load: ScreenLoader,
): Tab {
  return { ...page(path, load), icon, activeIcon };
}

function listOf<Name extends string, Entry>(
  table: Record<Name, Entry>,
): (Entry & { name: Name })[] {
  return (Object.keys(table) as Name[]).map(name => ({ ...table[name], name }));
}

export const tabs = listOf(tabTable);
export const pages = listOf(pageTable);

export async function preloadConversationScreens(): Promise<void> {
  await tabTable.Conversations.component.preload();
  await pageTable.Conversation.component.preload();
}

export function tabOf(screenName: string | undefined): TabName {
  const screen = [...tabs, ...pages].find(({ name }) => name === screenName);
  return (
    tabs.find(({ path }) => screen?.path.startsWith(path))?.name ??
    'Conversations'
  );
}
