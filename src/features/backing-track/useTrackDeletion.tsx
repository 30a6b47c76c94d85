import { useSetAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackingTrack } from '../../domain/backingTrack';
import { showToastAtom } from '../../state/toast';
import { useAsyncAction } from '../../state/useAsyncAction';
import { ConfirmSheet } from '../../ui/overlays/ConfirmSheet';
import { deleteTrackAtom } from './trackAtoms';

/** Returns a function that asks before deleting a track, and the sheet that the screen renders. */
export function useTrackDeletion(): [
  requestDeletion: (track: BackingTrack) => void,
  confirmSheet: ReactElement | null,
] {
  const { t } = useTranslation();
  const deleteTrack = useSetAtom(deleteTrackAtom);
  const showToast = useSetAtom(showToastAtom);
  // The track outlives isVisible, so that the sheet keeps its text while it fades out.
  const [track, setTrack] = useState<BackingTrack | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const [confirmDeletion, isDeleting] = useAsyncAction(async (confirmedTrack: BackingTrack) => {
    const result = await deleteTrack(confirmedTrack);
    setIsVisible(false);
    if (result !== 'deleted') showToast(t(`backingTrack.deletion.${result}`));
  });

  function requestDeletion(requestedTrack: BackingTrack): void {
    setTrack(requestedTrack);
    setIsVisible(true);
  }

  const confirmSheet = track && (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('backingTrack.deletion.title')}
      message={t('backingTrack.deletion.message', { name: track.displayName })}
      confirmLabel={t('common.delete')}
      isBusy={isDeleting}
      onConfirm={() => confirmDeletion(track)}
      onClose={() => setIsVisible(false)}
    />
  );
  return [requestDeletion, confirmSheet];
}
