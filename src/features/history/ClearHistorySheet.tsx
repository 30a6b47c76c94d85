import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearSessionRecords } from '../../database/sessionRepository';
import { useServices } from '../../state/services';
import { showToastAtom } from '../../state/toast';
import { useAsyncAction } from '../../state/useAsyncAction';
import { ConfirmSheet } from '../../ui/overlays/ConfirmSheet';

interface ClearHistorySheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ClearHistorySheet({ isVisible, onClose }: ClearHistorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useSetAtom(showToastAtom);
  const [clearHistory, isClearing] = useAsyncAction(
    () => clearSessionRecords(database).finally(onClose),
    () => showToast(t('history.clear.failed')),
  );
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('history.clear.title')}
      message={t('history.clear.message')}
      confirmLabel={t('history.clear.confirm')}
      isBusy={isClearing}
      onConfirm={clearHistory}
      onClose={onClose}
    />
  );
}
