import { usePreventRemove } from 'expo-router/react-navigation';
import { useAtomValue } from 'jotai';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlannedSec } from '../../../domain/sessionConfig';
import type { SessionSnapshot } from '../../../playback/SessionController';
import { sessionControllerAtom } from '../../../state/playback';
import { useKeepAwake } from '../../../state/useKeepAwake';
import { Screen } from '../../../ui/layout/Screen';
import { ConfirmSheet } from '../../../ui/overlays/ConfirmSheet';
import { PaletteContext } from '../../../ui/PaletteContext';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getSessionPalette } from '../getSessionPalette';
import { BreathingVisual } from './BreathingVisual';
import { DimmedPlayer } from './DimmedPlayer';
import { PauseNotice } from './PauseNotice';
import { PlayerStatus } from './PlayerStatus';
import { PlayerTitle } from './PlayerTitle';
import { TransportControls } from './TransportControls';
import { VolumeControls } from './VolumeControls';

function useStatusLabel({ state, phase }: SessionSnapshot): string {
  const { t } = useTranslation();
  if (state === 'paused') return t('session.player.paused');
  return phase ? t(`session.player.phases.${phase.name}`) : t('session.player.freeBreathing');
}

/** The screen of a playing or paused session. */
export function Player({ session }: { session: SessionSnapshot }): ReactElement {
  const { t } = useTranslation();
  const controller = useAtomValue(sessionControllerAtom);
  const [isDimmed, setIsDimmed] = useState(false);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const { config, pauseReason } = session;
  const isPlaying = session.state === 'playing';
  const statusLabel = useStatusLabel(session);
  const dimScreen = useCallback(() => setIsDimmed(true), []);

  useKeepAwake(!isDimmed);
  useAnnouncement(statusLabel);
  usePreventRemove(true, () => setIsConfirmingStop(true));

  const visual = (
    <BreathingVisual
      pattern={config.sound.breath}
      phaseStartSec={session.phase?.startSec}
      isPlaying={isPlaying}
      isStill={isDimmed || !isPlaying}
    />
  );

  return (
    <PaletteContext value={getSessionPalette(config)}>
      {isDimmed ? (
        <DimmedPlayer onPress={() => setIsDimmed(false)}>{visual}</DimmedPlayer>
      ) : (
        <Screen>
          <PlayerTitle config={config} />
          {visual}
          {pauseReason && <PauseNotice reason={pauseReason} output={config.output} />}
          <PlayerStatus
            label={statusLabel}
            remainingSec={getPlannedSec(config) - session.playedSeconds}
          />
          <TransportControls isPlaying={isPlaying} onDim={dimScreen} />
          <VolumeControls hasBackingTrack={session.hasBackingTrack} />
        </Screen>
      )}
      <ConfirmSheet
        isVisible={isConfirmingStop}
        title={t('session.player.confirmStop.title')}
        message={t('session.player.confirmStop.message')}
        confirmLabel={t('session.player.confirmStop.confirm')}
        cancelLabel={t('session.player.confirmStop.cancel')}
        variant="primary"
        onConfirm={controller.stopSession}
        onClose={() => setIsConfirmingStop(false)}
      />
    </PaletteContext>
  );
}
