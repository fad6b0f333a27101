import type { CardAction } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Carries out the button on a card. */
export function useCardActions(): (action: CardAction) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ kind }) => {
      if (kind === 'open_permissions') {
        navigation.navigate('Permissions');
      }
    },
    [navigation],
  );
}
