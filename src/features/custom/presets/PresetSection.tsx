import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { CustomPreset } from '../../../domain/presets';
import { IconButton } from '../../../ui/controls/IconButton';
import { Card } from '../../../ui/layout/Card';
import { Section } from '../../../ui/layout/Section';
import { Row } from '../../../ui/rows/Row';
import { spacing } from '../../../ui/tokens';
import type { LoadPurpose } from '../useCustomForm';
import { PresetCard } from './PresetCard';
import { PresetOptionsSheet, type PresetStep } from './PresetOptionsSheet';
import type { Presets } from './usePresets';

interface PresetSectionProps {
  presets: Presets;
  loadedPresetId: string | undefined;
  editedPreset: CustomPreset | null;
  hasUnsavedChanges: boolean;
  onLoad: (preset: CustomPreset, purpose: LoadPurpose) => void;
  onStopEditing: () => void;
}

export const PresetSection = memo(function PresetSection({
  presets,
  loadedPresetId,
  editedPreset,
  hasUnsavedChanges,
  onLoad,
  onStopEditing,
}: PresetSectionProps): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ preset: CustomPreset; initialStep: PresetStep } | null>(
    null,
  );
  const { status, list } = presets;

  function selectPreset(preset: CustomPreset): void {
    if (hasUnsavedChanges) setSheet({ preset, initialStep: 'play' });
    else onLoad(preset, 'play');
  }

  return (
    <Section title={t('custom.presets.title')}>
      {status === 'loading' && <View style={styles.placeholder} />}
      {status === 'failed' && (
        <Card>
          <Row icon={CircleAlert} title={t('custom.presets.loadFailed')}>
            <IconButton
              icon={RotateCcw}
              label={t('common.retry')}
              onPress={presets.reloadPresets}
            />
          </Row>
        </Card>
      )}
      {status === 'ready' && list.length === 0 && (
        <Card>
          <Row
            icon={Bookmark}
            title={t('custom.presets.empty')}
            detail={t('custom.presets.emptyDetail')}
          />
        </Card>
      )}
      {list.length > 0 && (
        <FlatList
          // A new first preset resets the scroll position, so that it is in view once saved.
          key={list[0]?.id}
          horizontal
          data={list}
          initialNumToRender={4}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => (
            <PresetCard
              preset={item}
              isLoaded={item.id === loadedPresetId}
              onLoad={() => selectPreset(item)}
              onOpenOptions={() => setSheet({ preset: item, initialStep: 'options' })}
            />
          )}
        />
      )}
      {editedPreset && (
        <Card>
          <Row icon={Pencil} title={t('custom.presets.editing', { name: editedPreset.name })}>
            <IconButton
              icon={X}
              variant="plain"
              label={t('custom.presets.stopEditing')}
              onPress={onStopEditing}
            />
          </Row>
        </Card>
      )}
      {sheet && (
        <PresetOptionsSheet
          {...sheet}
          presets={presets}
          hasUnsavedChanges={hasUnsavedChanges}
          onLoad={onLoad}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  placeholder: { height: 62 },
  list: { marginHorizontal: -spacing.screen },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
