import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isPlusOwnedAtom } from '../../state/entitlement';
import { i18nAtom } from '../../state/i18n';
import { servicesAtom } from '../../state/services';
import { showToastAtom } from '../../state/toast';
import { grantPlusAtom, isUpgradeScreenOpenAtom, recoverPurchaseAtom } from './purchaseAtoms';

/** Grants a purchase that completes outside the Upgrade screen. Needs the entitlement loaded. */
export function usePurchaseRecovery(): void {
  const store = useStore();

  useEffect(() => {
    const unsubscribeFromOwnership = store.sub(isPlusOwnedAtom, () => {
      if (store.get(isPlusOwnedAtom) && !store.get(isUpgradeScreenOpenAtom)) {
        store.set(showToastAtom, store.get(i18nAtom).t('purchase.unlocked'), 'success');
      }
    });
    const unsubscribeFromStore = store
      .get(servicesAtom)
      .purchaseGateway.addLatePurchaseListener((purchase) => {
        void store.set(grantPlusAtom, purchase);
      });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void store.set(recoverPurchaseAtom);
    });
    void store.set(recoverPurchaseAtom);

    return () => {
      unsubscribeFromOwnership();
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [store]);
}
