import {
  getFocusedRouteNameFromRoute,
  type NavigationContainerProps,
  type NavigationState,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../services';
import type { SessionStore } from '../stores/session';

/** Keyed by the app's session store, which outlives the component tree. */
const retainedStates = new WeakMap<
  SessionStore,
  { deviceId?: string; state?: NavigationState }
>();

/** On mount, `params.screen` overrides a route's nested state, so it must name the focused tab. */
function updateTabParams(state: NavigationState): NavigationState {
  const routes = state.routes.map(route =>
    route.name === 'Tabs' && route.params
      ? { ...route, params: { screen: getFocusedRouteNameFromRoute(route) } }
      : route,
  );
  return { ...state, routes };
}

/**
 * Android recreates the activity when the pixel density or font size changes,
 * which remounts the app but keeps the JavaScript runtime. Returns the
 * NavigationContainer props that reopen the same screens for the same sign-in.
 */
export function useRetainedNavigation(): Pick<
  NavigationContainerProps,
  'initialState' | 'onStateChange'
> {
  const { session } = useServices();
  const deviceId = useStore(session, ({ account }) => account?.deviceId);
  // In a browser, the URL holds the navigation state.
  if (Platform.OS === 'web') {
    return {};
  }
  const retained = retainedStates.get(session);
  return {
    initialState: retained?.deviceId === deviceId ? retained?.state : undefined,
    onStateChange: state =>
      retainedStates.set(session, {
        deviceId,
        state: state && updateTabParams(state),
      }),
  };
}
