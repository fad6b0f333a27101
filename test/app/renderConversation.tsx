import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '../../src/components';
import { PlatformContext, type Platform } from '../../src/platform/platform';
import { ConversationScreen } from '../../src/screens/conversation/ConversationScreen';
import { createServices, ServicesProvider } from '../../src/services';

const Stack = createNativeStackNavigator();

/** Does something, then lets the app finish reacting. Needs Jest's fake timers. */
export function settle(
  action?: () => unknown,
  milliseconds = 0,
): Promise<void> {
  return act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(milliseconds);
  });
}

export function press(name: string | RegExp): Promise<void> {
  return settle(() => fireEvent.press(screen.getByRole('button', { name })));
}

export async function renderConversation(
  platform: Platform,
  conversationId?: string,
): Promise<void> {
  render(
    <PlatformContext value={platform}>
      <ServicesProvider services={createServices(platform)}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="Conversation"
              component={ConversationScreen}
              initialParams={{ conversationId }}
            />
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </ServicesProvider>
    </PlatformContext>,
  );
  await settle();
  await settle();
}
