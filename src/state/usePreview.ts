import { useFocusEffect } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { PreviewPlayer, PreviewRequest, PreviewState } from '../playback/PreviewPlayer';
import { i18nAtom } from './i18n';
import { previewPlayerAtom } from './playback';
import { settingsAtom } from './settings';
import { showToastAtom } from './toast';

/** Only the Player has a volume control, so a session that ended muted must not mute previews. */
const MIN_PREVIEW_VOLUME = 40;

interface Preview extends Pick<PreviewPlayer, 'stopPreview' | 'updateSound'> {
  previewState: PreviewState;
  playPreview: (request: PreviewRequest) => void;
}

/** Plays short sounds for a screen, and stops them when the screen or the app is left. */
export function usePreview(): Preview {
  const store = useStore();
  const player = useAtomValue(previewPlayerAtom);
  const previewState = useSyncExternalStore(player.addStateListener, player.getState);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') player.stopPreview();
      });
      return () => {
        subscription.remove();
        player.stopPreview();
      };
    }, [player]),
  );

  const playPreview = useCallback(
    (request: PreviewRequest) => {
      const volume = Math.max(MIN_PREVIEW_VOLUME, store.get(settingsAtom).masterVolume);
      player.playPreview(request, volume).catch((error: unknown) => {
        console.warn('Starting the preview failed', error);
        store.set(showToastAtom, store.get(i18nAtom).t('common.audioUnavailable'));
      });
    },
    [player, store],
  );

  return {
    previewState,
    playPreview,
    stopPreview: player.stopPreview,
    updateSound: player.updateSound,
  };
}
