import type { ReactElement } from 'react';
import { IconButton } from '../components';
import { usePreferences } from '../stores/preferences';
import { useGoBack } from './useGoBack';

export function BackButton(): ReactElement {
  const goBack = useGoBack();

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
