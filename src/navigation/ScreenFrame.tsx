import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScreenPlaceContext } from '../components/screenPlace';
import { useLayout } from '../hooks/useLayout';
import { BackButton, SidebarSwitch } from './headerButtons';
import { tabOf } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Contains a screen's faults, and tells it where it stands. */
export function ScreenFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { name } = useRoute();
  const { wide } = useLayout();
  const covered = !useIsFocused();
  const setTitle = useCallback(
    (title: string) => navigation.setOptions({ title }),
    [navigation],
  );

  const place = useMemo(() => {
    const isTab = tabOf(name) === name;
    const inSidebar = wide && (isTab || name === 'Conversation');
    const leading = inSidebar ? <SidebarSwitch /> : !isTab && <BackButton />;
    return { leading, aboveTabBar: isTab && !wide, covered, setTitle };
  }, [name, wide, covered, setTitle]);

  return (
    <ScreenPlaceContext value={place}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenPlaceContext>
  );
}
