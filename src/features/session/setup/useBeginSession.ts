import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { SessionConfig } from '../../../domain/sessionConfig';
import type { SessionTexts } from '../../../playback/SessionController';
import { sessionControllerAtom } from '../../../state/playback';
import { settingsAtom } from '../../../state/settings';
import { showToastAtom } from '../../../state/toast';
import { useAsyncAction } from '../../../state/useAsyncAction';
import { useSessionName } from '../useSessionName';

export function useBeginSession(
  config: SessionConfig,
): [beginSession: () => void, isBeginning: boolean] {
  const { t } = useTranslation();
  const controller = useAtomValue(sessionControllerAtom);
  const { masterVolume } = useAtomValue(settingsAtom);
  const showToast = useSetAtom(showToastAtom);
  const displayName = useSessionName(config);

  return useAsyncAction(async () => {
    const texts: SessionTexts = {
      displayName,
      notificationLabels: {
        channel: t('session.notification.channel'),
        pause: t('session.player.pause'),
        resume: t('session.player.resume'),
        stop: t('session.player.stop'),
      },
      formatRemainingTime: (remainingSec) =>
        t('session.notification.remaining', { value: Math.ceil(remainingSec / 60) }),
    };
    const result = await controller.beginSession({ config, masterVolume, texts });
    if (result === 'limitReached') router.navigate('/upgrade');
    if (result === 'audioUnavailable') showToast(t('common.audioUnavailable'));
    if (result === 'entitlementLoadFailed') showToast(t('session.setup.entitlementLoadFailed'));
  });
}
