import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Confirmation, Sheet } from '../../../components';

/** While `enabled`, intercepts navigation that would remove the screen and asks for confirmation. */
export function DiscardChangesGuard({
  enabled,
}: {
  enabled: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) {
    return null;
  }
  const cancelNavigation = (): void => setBlockedAction(undefined);
  return (
    <Sheet title="Discard changes?" onClose={cancelNavigation}>
      <Confirmation
        message="Your changes to this task haven’t been saved."
        label="Discard"
        onConfirm={async () => navigation.dispatch(blockedAction)}
        onCancel={cancelNavigation}
      />
    </Sheet>
  );
}
