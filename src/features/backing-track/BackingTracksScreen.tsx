import { useAtomValue, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Music from 'lucide-react-native/icons/music';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { isPlusOwnedAtom } from '../../state/entitlement';
import { sessionDraftAtom } from '../../state/sessionDraft';
import { Button } from '../../ui/controls/Button';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { StatusMessage } from '../../ui/layout/StatusMessage';
import { colors } from '../../ui/tokens';
import { getSessionPalette } from '../session/getSessionPalette';
import { RedirectHome } from '../session/RedirectHome';
import { MAX_TRACK_MEGABYTES } from './megabytes';
import { TrackActions } from './TrackActions';
import { importStateAtom, loadTracksAtom, resetTrackScreenAtom, trackListAtom } from './trackAtoms';
import { TrackList } from './TrackList';
import { useTrackDeletion } from './useTrackDeletion';

export function BackingTracksScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useAtomValue(sessionDraftAtom);
  const isPlusOwned = useAtomValue(isPlusOwnedAtom);
  const tracks = useAtomValue(trackListAtom);
  const importState = useAtomValue(importStateAtom);
  const loadTracks = useSetAtom(loadTracksAtom);
  const resetScreen = useSetAtom(resetTrackScreenAtom);
  const [requestDeletion, confirmSheet] = useTrackDeletion();

  useEffect(() => {
    void loadTracks();
    return resetScreen;
  }, [loadTracks, resetScreen]);

  if (!draft || !isPlusOwned) return <RedirectHome />;

  const screenProps = {
    palette: getSessionPalette(draft),
    header: <ScreenHeader title={t('backingTrack.title')} />,
  };

  if (tracks === 'loading') {
    return (
      <Screen {...screenProps}>
        <ActivityIndicator
          aria-label={t('backingTrack.loading')}
          color={colors.textMuted}
          style={styles.spinner}
        />
      </Screen>
    );
  }

  if (tracks === 'failed') {
    const retryButton = <Button label={t('common.retry')} onPress={() => void loadTracks()} />;
    return (
      <Screen {...screenProps} footer={retryButton}>
        <StatusMessage
          icon={CircleAlert}
          title={t('backingTrack.loadFailed.title')}
          message={t('backingTrack.loadFailed.message')}
        />
      </Screen>
    );
  }

  const pendingName = importState.status === 'copying' ? importState.pickedName : null;
  return (
    <Screen {...screenProps} footer={<TrackActions hasTracks={tracks.length > 0} />}>
      {tracks.length > 0 || pendingName !== null ? (
        <TrackList tracks={tracks} pendingName={pendingName} onDelete={requestDeletion} />
      ) : (
        <StatusMessage
          icon={Music}
          title={t('backingTrack.empty.title')}
          message={t('backingTrack.empty.message', { limit: MAX_TRACK_MEGABYTES })}
        />
      )}
      {confirmSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
