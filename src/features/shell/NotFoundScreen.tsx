import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { settingsAtom } from '../../state/settings';
import { Button } from '../../ui/controls/Button';
import { Screen } from '../../ui/layout/Screen';
import { StatusMessage } from '../../ui/layout/StatusMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const homePath = useAtomValue(settingsAtom).safetyAcknowledged ? '/' : '/welcome';
  return (
    <Screen
      footer={
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo(homePath)} />
      }
    >
      <StatusMessage
        icon={Compass}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    </Screen>
  );
}
