import { useStore } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToastAtom } from '../../state/toast';
import { useAsyncAction } from '../../state/useAsyncAction';
import { ConfirmSheet } from '../../ui/overlays/ConfirmSheet';
import { PressableRow } from '../../ui/rows/PressableRow';
import { deleteVoiceDataAtom, resetAppAtom, type ErasureOutcome } from './erasureAtoms';

const ERASURE_ATOMS = { deleteVoiceData: deleteVoiceDataAtom, resetApp: resetAppAtom };

interface ErasureRowProps {
  erasure: keyof typeof ERASURE_ATOMS;
  icon: LucideIcon;
}

/** Stays enabled with nothing to erase, so that an incomplete erasure can be repeated. */
export function ErasureRow({ erasure, icon }: ErasureRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const store = useStore();
  const [isConfirming, setIsConfirming] = useState(false);

  function reportOutcome(outcome: ErasureOutcome | 'failed'): void {
    setIsConfirming(false);
    // A reset can change the language, and `t` is bound to the previous one.
    const message = i18n.t(`settings.${erasure}.${outcome}`);
    store.set(showToastAtom, message, outcome === 'done' ? 'success' : 'error');
  }

  const [eraseData, isErasing] = useAsyncAction(
    async () => reportOutcome(await store.set(ERASURE_ATOMS[erasure])),
    () => reportOutcome('failed'),
  );

  return (
    <>
      <PressableRow
        icon={icon}
        title={t(`settings.${erasure}.label`)}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`settings.${erasure}.title`)}
        message={t(`settings.${erasure}.message`)}
        confirmLabel={t(`settings.${erasure}.confirm`)}
        isBusy={isErasing}
        onConfirm={eraseData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
