import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../state/services';
import { INITIAL_PROGRESS } from './createHumListener';
import { startHumRecording, type Recording } from './startHumRecording';

const INITIAL_RECORDING: Recording = { status: 'inProgress', progress: INITIAL_PROGRESS };

/** Records while the screen is focused, and starts again once a missing permission is granted. */
export function useHumRecording(): { recording: Recording; restartRecording: () => void } {
  const { microphone } = useServices();
  const [recording, setRecording] = useState(INITIAL_RECORDING);
  const cancelRecordingRef = useRef<() => void>(null);

  const restartRecording = useCallback(() => {
    cancelRecordingRef.current?.();
    setRecording(INITIAL_RECORDING);
    cancelRecordingRef.current = startHumRecording(microphone, setRecording);
  }, [microphone]);

  useFocusEffect(
    useCallback(() => {
      restartRecording();
      return () => cancelRecordingRef.current?.();
    }, [restartRecording]),
  );

  const isPermissionMissing =
    recording.status === 'failed' && ['denied', 'blocked'].includes(recording.failure);

  useEffect(() => {
    if (!isPermissionMissing) return;
    let isWaiting = true;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void microphone.hasPermission().then((hasPermission) => {
        if (hasPermission && isWaiting) restartRecording();
      });
    });
    return () => {
      isWaiting = false;
      subscription.remove();
    };
  }, [isPermissionMissing, microphone, restartRecording]);

  return { recording, restartRecording };
}
