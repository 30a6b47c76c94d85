import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isPlusOwnedAtom } from '../../state/entitlement';
import { sessionDraftAtom } from '../../state/sessionDraft';
import { Chip } from '../../ui/layout/Chip';
import { LinkRow } from '../../ui/rows/LinkRow';
import { PressableRow } from '../../ui/rows/PressableRow';

/** The row of Session setup that leads to the track list, or to the Upgrade screen without Plus. */
export function BackingTrackRow(): ReactElement {
  const { t } = useTranslation();
  const isPlusOwned = useAtomValue(isPlusOwnedAtom);
  const selectedTrack = useAtomValue(sessionDraftAtom)?.backingTrack;

  if (!isPlusOwned) {
    return (
      <PressableRow
        icon={Music}
        title={t('backingTrack.title')}
        valueText={t('purchase.plus')}
        onPress={() => router.navigate('/upgrade')}
      >
        <Chip icon={Lock} label={t('purchase.plus')} />
      </PressableRow>
    );
  }
  return (
    <LinkRow
      icon={Music}
      title={t('backingTrack.title')}
      valueText={selectedTrack?.displayName ?? t('backingTrack.none')}
      onPress={() => router.navigate('/backing-tracks')}
    />
  );
}
