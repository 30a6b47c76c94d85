import { useSetAtom } from 'jotai';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToastAtom } from './toast';

/**
 * Wraps an action that a button starts. A second call is ignored while the first is pending, and a
 * rejection goes to `onError`, which by default shows the failed-save message.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onError?: () => void,
): [runAction: (...args: Args) => void, isPending: boolean] {
  const { t } = useTranslation();
  const showToast = useSetAtom(showToastAtom);
  const [isPending, setIsPending] = useState(false);
  // A double tap can arrive before React has rendered isPending.
  const isPendingRef = useRef(false);

  function runAction(...args: Args): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...args)
      .catch((error: unknown) => {
        console.warn('A user action failed', error);
        if (onError) onError();
        else showToast(t('common.saveFailed'));
      })
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return [runAction, isPending];
}
