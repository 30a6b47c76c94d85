import { router, useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import { useCallback, type ReactElement } from 'react';

import { isSessionActiveAtom } from '../../state/playback';
import { TabBar, TABS } from './TabBar';

export function TabsLayout(): ReactElement {
  const isSessionActive = useAtomValue(isSessionActiveAtom);

  // The notification opens the app without a link, and Android may have recreated the navigator.
  useFocusEffect(
    useCallback(() => {
      if (isSessionActive) router.navigate('/player');
    }, [isSessionActive]),
  );

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
