import { useEffect } from 'react';

import { useServices } from './services';

/** Keeps the display on while the component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
  const { keepAwake } = useServices();
  useEffect(() => (isEnabled ? keepAwake.acquireLock() : undefined), [keepAwake, isEnabled]);
}
