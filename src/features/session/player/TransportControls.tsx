import { useAtomValue } from 'jotai';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sessionControllerAtom } from '../../../state/playback';
import { IconButton } from '../../../ui/controls/IconButton';

interface TransportControlsProps {
  isPlaying: boolean;
  onDim: () => void;
}

export const TransportControls = memo(function TransportControls({
  isPlaying,
  onDim,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation();
  const controller = useAtomValue(sessionControllerAtom);
  return (
    <View style={styles.controls}>
      <IconButton icon={Square} label={t('session.player.stop')} onPress={controller.stopSession} />
      <IconButton
        variant="primary"
        size={76}
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'session.player.pause' : 'session.player.resume')}
        onPress={isPlaying ? controller.pauseSession : controller.resumeSession}
      />
      <IconButton icon={Moon} label={t('session.player.dim')} onPress={onDim} />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 28 },
});
