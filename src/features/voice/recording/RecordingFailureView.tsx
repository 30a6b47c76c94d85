import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Ear from 'lucide-react-native/icons/ear';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../state/services';
import { showToastAtom } from '../../../state/toast';
import { useAsyncAction } from '../../../state/useAsyncAction';
import { Button } from '../../../ui/controls/Button';
import { Screen } from '../../../ui/layout/Screen';
import { StatusMessage } from '../../../ui/layout/StatusMessage';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { RecordHeader } from './RecordHeader';
import type { RecordingFailure } from './startHumRecording';

const FAILURE_ICONS: Record<RecordingFailure, LucideIcon> = {
  tooQuiet: Ear,
  unsteady: AudioWaveform,
  interrupted: MicOff,
  unavailable: MicOff,
  denied: MicOff,
  blocked: MicOff,
};

interface RecordingFailureViewProps {
  failure: RecordingFailure;
  onRetry: () => void;
}

function RecoveryButtons({ failure, onRetry }: RecordingFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const { microphone } = useServices();
  const showToast = useSetAtom(showToastAtom);
  const [openSettings] = useAsyncAction(
    () => microphone.openSystemSettings(),
    () => showToast(t('voice.settingsUnavailable')),
  );

  if (failure === 'denied') {
    return (
      <>
        <Button label={t('voice.openSettings')} variant="text" onPress={openSettings} />
        <Button label={t('voice.allowMicrophone')} onPress={onRetry} />
      </>
    );
  }
  // Android also reports a dismissed first prompt as blocked, although it would ask again.
  const isBlocked = failure === 'blocked';
  return (
    <>
      <Button
        label={t('common.retry')}
        icon={RotateCcw}
        variant={isBlocked ? 'text' : 'primary'}
        onPress={onRetry}
      />
      {isBlocked && <Button label={t('voice.openSettings')} onPress={openSettings} />}
    </>
  );
}

export function RecordingFailureView({
  failure,
  onRetry,
}: RecordingFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`voice.failures.${failure}.title`);
  useAnnouncement(title);
  return (
    <Screen
      header={<RecordHeader />}
      footer={
        <>
          <RecoveryButtons failure={failure} onRetry={onRetry} />
          <Button
            label={t('voice.pickByHand')}
            icon={CircleDot}
            variant="secondary"
            onPress={() => router.replace('/pick-note')}
          />
        </>
      }
    >
      <StatusMessage
        icon={FAILURE_ICONS[failure]}
        title={title}
        message={t(`voice.failures.${failure}.message`)}
      />
    </Screen>
  );
}
