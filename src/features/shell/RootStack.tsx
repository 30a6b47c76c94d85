import { Stack } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { useServices } from '../../state/services';
import { settingsAtom } from '../../state/settings';
import { useTrackCleanup } from '../backing-track/useTrackCleanup';
import { usePurchaseRecovery } from '../purchase/usePurchaseRecovery';
import { TapGuard } from './TapGuard';

const isSafetyAcknowledgedAtom = atom((get) => get(settingsAtom).safetyAcknowledged);

export function RootStack(): ReactElement {
  const isSafetyAcknowledged = useAtomValue(isSafetyAcknowledgedAtom);
  const { backingTrackPlayer } = useServices();
  usePurchaseRecovery();
  useTrackCleanup();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSafetyAcknowledged}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="record" options={{ animation: 'fade_from_bottom' }} />
          <Stack.Screen name="pick-note" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="setup" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="headphone-test" />
          <Stack.Screen name="backing-tracks" />
          <Stack.Screen name="player" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="summary" options={{ animation: 'fade' }} />
          <Stack.Screen name="history" />
          <Stack.Screen name="upgrade" options={{ animation: 'fade_from_bottom' }} />
          <Stack.Screen name="about" />
          <Stack.Screen name="licenses" />
        </Stack.Protected>
        <Stack.Protected guard={!isSafetyAcknowledged}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <TapGuard />
      <backingTrackPlayer.Host />
    </>
  );
}
