import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the current screen. A double tap closes no second screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}
