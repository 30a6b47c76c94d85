import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from './KeepAwake';

const TAG = 'VoiceTunedMeditation';

/** On Android both calls reject while the app has no activity, and so no display to keep on. */
function logFailure(error: unknown): void {
  console.warn('Keep-awake request failed', error);
}

export function createNativeKeepAwake(): KeepAwake {
  const locks = new Set<symbol>();

  return {
    acquireLock() {
      if (locks.size === 0) {
        // A rejected deactivation leaves TAG registered, and Android then ignores its activation.
        deactivateKeepAwake(TAG).catch(logFailure);
        activateKeepAwakeAsync(TAG).catch(logFailure);
      }
      const lock = Symbol();
      locks.add(lock);
      return () => {
        if (locks.delete(lock) && locks.size === 0) deactivateKeepAwake(TAG).catch(logFailure);
      };
    },
  };
}
