import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../state/useAsyncAction';
import { Button } from '../../ui/controls/Button';
import { Screen } from '../../ui/layout/Screen';
import { StatusMessage } from '../../ui/layout/StatusMessage';

interface FailureScreenProps {
  failure: 'loadFailed' | 'renderFailed';
  onRetry: () => Promise<void>;
}

/** Replaces the whole app when it cannot be shown. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [retry, isRetrying] = useAsyncAction(onRetry);
  return (
    <Screen
      footer={
        <Button label={t('common.retry')} icon={RotateCcw} isBusy={isRetrying} onPress={retry} />
      }
    >
      <StatusMessage
        icon={CircleAlert}
        title={t(`common.${failure}.title`)}
        message={t(`common.${failure}.message`)}
      />
    </Screen>
  );
}
