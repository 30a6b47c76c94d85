import { useAtomValue, useSetAtom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/layout/Notice';
import { spacing } from '../../ui/tokens';
import { useGoBack } from '../../ui/useGoBack';
import {
  startStoreActivityAtom,
  storeActivityAtom,
  type PurchaseOutcome,
  type StoreActivity,
} from './purchaseAtoms';
import { usePrice } from './usePrice';

/** The other outcomes show nothing here: a cancellation is silent, and success has its heading. */
const NOTICE_STYLES = {
  pending: { icon: Hourglass },
  unconfirmed: { icon: Hourglass },
  nothingToRestore: { icon: Info },
  grantFailed: { icon: Info },
  unavailable: { icon: CloudOff, isError: true },
  declined: { icon: CircleAlert, isError: true },
  saveFailed: { icon: CircleAlert, isError: true },
} satisfies Partial<Record<PurchaseOutcome, { icon: LucideIcon; isError?: boolean }>>;

function hasNotice(outcome: PurchaseOutcome | null): outcome is keyof typeof NOTICE_STYLES {
  return outcome !== null && outcome in NOTICE_STYLES;
}

interface PurchaseActionsProps {
  outcome: PurchaseOutcome | null;
  onOutcomeChange: (outcome: PurchaseOutcome | null) => void;
}

/** The footer for a user without Plus. Mounting it contacts the store. */
export function PurchaseActions({ outcome, onOutcomeChange }: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const activity = useAtomValue(storeActivityAtom);
  const startStoreActivity = useSetAtom(startStoreActivityAtom);
  const [priceState, retryPrice] = usePrice();
  const notice = outcome ?? (priceState.status === 'failed' && !activity ? 'unavailable' : null);

  function startActivity(newActivity: StoreActivity): void {
    onOutcomeChange(null);
    void startStoreActivity(newActivity).then(onOutcomeChange);
  }

  function retryLoading(): void {
    onOutcomeChange(null);
    retryPrice();
  }

  function getPrimaryAction(): { label: string; onPress: () => void; isBusy?: boolean } {
    const buyPlus = (): void => startActivity('purchasing');
    if (activity === 'purchasing') {
      return { label: t('purchase.purchasing'), onPress: buyPlus, isBusy: true };
    }
    if (outcome === 'pending' || outcome === 'grantFailed') {
      return { label: t('common.done'), onPress: goBack };
    }
    switch (priceState.status) {
      case 'loading':
        return { label: t('purchase.loadingPrice'), onPress: buyPlus, isBusy: true };
      case 'failed':
        return { label: t('common.retry'), onPress: retryLoading };
      case 'loaded':
        return { label: t('purchase.buy', { price: priceState.price }), onPress: buyPlus };
    }
  }

  return (
    <>
      {hasNotice(notice) && (
        <Notice
          {...NOTICE_STYLES[notice]}
          title={t(`purchase.notices.${notice}.title`)}
          detail={t(`purchase.notices.${notice}.detail`)}
        />
      )}
      <View style={styles.buttons}>
        <Button {...getPrimaryAction()} isDisabled={activity === 'restoring'} />
        <Button
          variant="text"
          label={t(activity === 'restoring' ? 'purchase.restoring' : 'purchase.restore')}
          isBusy={activity === 'restoring'}
          isDisabled={activity === 'purchasing'}
          onPress={() => startActivity('restoring')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });
