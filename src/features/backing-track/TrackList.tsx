import { useAtomValue, useSetAtom } from 'jotai';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BackingTrack } from '../../domain/backingTrack';
import { formatClock } from '../../i18n/createFormatters';
import { sessionDraftAtom, updateSessionDraftAtom } from '../../state/sessionDraft';
import { IconButton } from '../../ui/controls/IconButton';
import { Card, RowCard } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { spacing } from '../../ui/tokens';
import { getDisplayedMegabytes } from './megabytes';
import { PendingTrackOption, TrackOption } from './TrackOption';

interface TrackListProps {
  tracks: BackingTrack[];
  /** Name of the file that is being copied. */
  pendingName: string | null;
  onDelete: (track: BackingTrack) => void;
}

export function TrackList({ tracks, pendingName, onDelete }: TrackListProps): ReactElement {
  const { t } = useTranslation();
  const selectedTrack = useAtomValue(sessionDraftAtom)?.backingTrack;
  const updateDraft = useSetAtom(updateSessionDraftAtom);

  return (
    <>
      <Card style={styles.noneCard}>
        <TrackOption
          title={t('backingTrack.none')}
          detail={t('backingTrack.noneDetail')}
          isSelected={!selectedTrack}
          onSelect={() => updateDraft({ backingTrack: null })}
        />
      </Card>
      <Section title={t('backingTrack.listTitle')} caption={t('backingTrack.listCaption')}>
        <RowCard>
          {pendingName !== null && (
            <PendingTrackOption title={pendingName} detail={t('backingTrack.copying')} />
          )}
          {tracks.map((track) => (
            <TrackOption
              key={track.id}
              title={track.displayName}
              detail={t('backingTrack.details', {
                duration: formatClock(Math.max(track.durationSec, 1)),
                megabytes: getDisplayedMegabytes(track.sizeBytes),
              })}
              isSelected={track.id === selectedTrack?.id}
              onSelect={() => updateDraft({ backingTrack: track })}
              action={
                <IconButton
                  variant="plain"
                  icon={Trash}
                  label={t('backingTrack.deletion.label', { name: track.displayName })}
                  onPress={() => onDelete(track)}
                />
              }
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ noneCard: { marginTop: spacing.sm } });
