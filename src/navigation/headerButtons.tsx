import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../components';
import { usePreferences } from '../stores/preferences';
import { tabOf } from './routes';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  const { name } = useRoute();

  function goBack(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      // A page that was opened by its address has nothing beneath it.
      navigation.dispatch(
        StackActions.replace('Tabs', { screen: tabOf(name) }),
      );
    }
  }

  return (
    <IconButton
      variant="floating"
      icon="chevron-back"
      label="Back"
      onPress={goBack}
    />
  );
}

export function SidebarSwitch(): ReactElement {
  const { sidebarOpen, choose } = usePreferences();
  return (
    <IconButton
      variant="floating"
      icon="menu"
      label={sidebarOpen ? 'Hide sidebar' : 'Show sidebar'}
      onPress={() => choose({ sidebarOpen: !sidebarOpen })}
    />
  );
}
