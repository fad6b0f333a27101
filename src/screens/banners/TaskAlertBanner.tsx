import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  type ContextType,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { FloatingBanner } from '../../components/FloatingBanner';
import type { StackParams } from '../../navigation/routes';
import { useServices } from '../../services';

const DISPLAY_DURATION_MS = 10_000;

type RootNavigation = ContextType<typeof NavigationContainerRefContext>;

function openConversation(
  navigation: RootNavigation,
  conversationId: string,
): void {
  const route = navigation?.getCurrentRoute();
  const params = route?.params as StackParams['Conversation'];
  const isOpen =
    route?.name === 'Conversation' && params?.conversationId === conversationId;
  if (!isOpen) {
    navigation?.dispatch(StackActions.push('Conversation', { conversationId }));
  }
}

/** Displays the latest task alert, and handles presses on it and on system notifications. */
export function TaskAlertBanner(): ReactElement | null {
  const navigation = useContext(NavigationContainerRefContext);
  const { platform, taskAlerts } = useServices();
  const { alert } = useStore(taskAlerts.store);

  const dismissAlert = useCallback(
    () => taskAlerts.store.setState({ alert: undefined }),
    [taskAlerts],
  );
  const handlePress = useCallback(
    (conversationId: string) => {
      dismissAlert();
      openConversation(navigation, conversationId);
    },
    [dismissAlert, navigation],
  );

  useEffect(
    () => platform.notifications.addPressListener(handlePress),
    [platform, handlePress],
  );
  useEffect(() => {
    if (alert) {
      const timer = setTimeout(dismissAlert, DISPLAY_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [alert, dismissAlert]);

  if (!alert) {
    return null;
  }
  return (
    <FloatingBanner
      icon="alarm-outline"
      title={alert.title}
      message={alert.body}
      action={{
        label: 'Open',
        onPress: () => handlePress(alert.conversationId),
      }}
      onDismiss={dismissAlert}
    />
  );
}
