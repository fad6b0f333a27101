import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

const SCREENS_KEPT = 3;

/** The sidebar adds to the history all day, so only the last few screens stay mounted. */
export function WhileNearTop({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const buried = useNavigationState(({ routes }) =>
    routes.slice(0, -SCREENS_KEPT).some(route => route.key === key),
  );
  return buried ? null : children;
}
