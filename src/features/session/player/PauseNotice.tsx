import { useAtomValue } from 'jotai';
import Headphones from 'lucide-react-native/icons/headphones';
import Phone from 'lucide-react-native/icons/phone';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Output } from '../../../domain/sound';
import type { PauseReason } from '../../../playback/SessionController';
import { sessionControllerAtom } from '../../../state/playback';
import { Button } from '../../../ui/controls/Button';
import { Card } from '../../../ui/layout/Card';
import { Row } from '../../../ui/rows/Row';
import { spacing } from '../../../ui/tokens';

interface PauseNoticeProps {
  reason: PauseReason;
  output: Output;
}

/** Explains a pause that the user did not ask for. */
export function PauseNotice({ reason, output }: PauseNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const controller = useAtomValue(sessionControllerAtom);

  function resumeSessionOnSpeaker(): void {
    controller.setOutput('speaker');
    controller.resumeSession();
  }

  if (reason === 'user') return null;
  const isDisconnect = reason === 'disconnect';
  const isSpeakerOffered = isDisconnect && output === 'headphones';
  return (
    <Card>
      <Row
        icon={isDisconnect ? Headphones : Phone}
        title={t(`session.player.pauseReasons.${reason}`)}
        detail={t(isSpeakerOffered ? 'session.player.speakerOffer' : 'session.player.resumeHint')}
      />
      {isSpeakerOffered && (
        <View style={styles.action}>
          <Button
            label={t('session.useSpeaker')}
            icon={Speaker}
            variant="secondary"
            onPress={resumeSessionOnSpeaker}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
