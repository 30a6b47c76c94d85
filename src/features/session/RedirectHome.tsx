import { router, useFocusEffect } from 'expo-router';

function returnHome(): void {
  router.dismissTo('/');
}

/** Rendered by a session screen that was opened without a session, for example by a link. */
export function RedirectHome(): null {
  useFocusEffect(returnHome);
  return null;
}
