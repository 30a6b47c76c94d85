import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

/**
 * Returns a function that closes the calling screen. The action targets that screen, so a double
 * tap, or a save that ends after the user has left, closes no other one.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
  }, [navigation]);
}
