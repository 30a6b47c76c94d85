import { useNavigation } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToastAtom } from '../../state/toast';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { Notice } from '../../ui/layout/Notice';
import { useGoBack } from '../../ui/useGoBack';
import { MAX_TRACK_MEGABYTES } from './megabytes';
import { addTrackAtom, importStateAtom, isImportingAtom } from './trackAtoms';

export function TrackActions({ hasTracks }: { hasTracks: boolean }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const importState = useAtomValue(importStateAtom);
  const isImporting = useAtomValue(isImportingAtom);
  const navigation = useNavigation();
  const store = useStore();

  async function addTrack(): Promise<void> {
    await store.set(addTrackAtom);
    // A copy continues after the user has left, where the notice below cannot be seen.
    const finalState = store.get(importStateAtom);
    if (finalState.status === 'failed' && !navigation.isFocused()) {
      store.set(showToastAtom, t(`backingTrack.failures.${finalState.failure}.title`));
    }
  }

  const addProps = { label: t('backingTrack.add'), onPress: () => void addTrack() };

  return (
    <>
      {importState.status === 'failed' && (
        <Notice
          isError
          icon={CircleAlert}
          title={t(`backingTrack.failures.${importState.failure}.title`)}
          detail={t(`backingTrack.failures.${importState.failure}.detail`, {
            limit: MAX_TRACK_MEGABYTES,
          })}
        />
      )}
      {hasTracks ? (
        <ButtonRow>
          <Button {...addProps} variant="secondary" isDisabled={isImporting} />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      ) : (
        <Button {...addProps} icon={Plus} isBusy={isImporting} />
      )}
    </>
  );
}
