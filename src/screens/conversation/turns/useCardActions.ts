import type { CardAction } from '@binnacle/protocol';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenProps } from '../../../navigation/routes';

/** Carries out the button on a card. */
export function useCardActions(): (action: CardAction) => void {
  const navigation = useNavigation<ScreenProps<'Conversation'>['navigation']>();
  return useCallback(
    ({ kind }) => {
      if (kind === 'open_permissions') {
        navigation.navigate('Permissions');
      }
    },
    [navigation],
  );
}
