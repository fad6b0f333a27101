import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { usePreferences } from '../stores/preferences';
import type { StackParams } from './routes';
import { Sidebar } from './Sidebar';

interface SidebarLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

export function SidebarLayout({
  state,
  children,
}: SidebarLayoutProps): ReactElement {
  const { wide } = useLayout();
  const { sidebarOpen } = usePreferences();
  const route = state.routes[state.index];
  const screen =
    route?.name === 'Tabs' ? getFocusedRouteNameFromRoute(route) : route?.name;
  const params = route?.params as StackParams['Conversation'];
  return (
    <View style={styles.layout}>
      {wide && sidebarOpen && (
        <Sidebar
          screen={screen ?? 'Conversations'}
          conversationId={params?.conversationId}
        />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
