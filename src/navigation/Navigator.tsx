import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { BannerHost } from '../screens/banners/BannerHost';
import { useTheme } from '../theme';
import { linking } from './linking';
import { pages, tabs, type StackParams, type TabParams } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { SidebarLayout } from './SidebarLayout';
import { TabBar } from './TabBar';
import { usePreloadConversation } from './usePreloadConversation';
import { useRetainedNavigation } from './useRetainedNavigation';
import { WhileNearTop } from './WhileNearTop';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? `${options.title} · Binnacle` : 'Binnacle',
};

interface Slot {
  children: ReactElement;
}

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);
const stackLayout = (
  props: ComponentProps<typeof SidebarLayout>,
): ReactElement => <SidebarLayout {...props} />;
const framed = ({ children }: Slot): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);
const stacked = ({ children }: Slot): ReactElement => (
  <WhileNearTop>{children}</WhileNearTop>
);
const stackedAndFramed = (slot: Slot): ReactElement =>
  stacked({ children: framed(slot) });

/** One tree serves every width, so folding, rotating or resizing remounts no screen. */
export function Navigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const { wide } = useLayout();
  const reducedMotion = useReducedMotion();
  const retainedNavigation = useRetainedNavigation();
  usePreloadConversation();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.canvas },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      {...retainedNavigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
    >
      <Stack.Navigator
        layout={stackLayout}
        screenOptions={{
          headerShown: false,
          animation: wide || reducedMotion ? 'none' : 'default',
          // From iOS 26 the default would turn a drag across a chart into Back.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} layout={stacked} />
        {pages.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={stackedAndFramed}
          />
        ))}
      </Stack.Navigator>
      <BannerHost />
    </NavigationContainer>
  );
}

function Tabs({
  route,
}: NativeStackScreenProps<StackParams, 'Tabs'>): ReactElement {
  return (
    <Tab.Navigator
      // `params.screen` applies only once, and WhileNearTop can remount this navigator.
      initialRouteName={route.params?.screen}
      backBehavior="fullHistory"
      tabBar={tabBar}
      screenLayout={framed}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
