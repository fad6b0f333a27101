import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useCallback } from 'react';
import { tabOf } from './routes';

/** Returns a function that closes the screen. After a deep link, which has no history, it opens the screen's tab. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { name } = useRoute();
  return useCallback(() => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.dispatch(
        StackActions.replace('Tabs', { screen: tabOf(name) }),
      );
    }
  }, [navigation, name]);
}
