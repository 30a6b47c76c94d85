import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasBreathingGuide } from '../../../domain/breathing';
import type { SessionConfig } from '../../../domain/sessionConfig';
import { updateSessionDraftAtom } from '../../../state/sessionDraft';
import { Button } from '../../../ui/controls/Button';
import { TextLink } from '../../../ui/controls/TextLink';
import { RowCard } from '../../../ui/layout/Card';
import { Screen } from '../../../ui/layout/Screen';
import { SwitchRow } from '../../../ui/rows/SwitchRow';
import { Text } from '../../../ui/Text';
import { sizes } from '../../../ui/tokens';
import { BackingTrackRow } from '../../backing-track/BackingTrackRow';
import { getSessionPalette } from '../getSessionPalette';
import { OutputControl } from '../OutputControl';
import { VibrationSwitch } from '../VibrationSwitch';
import { LengthPicker } from './LengthPicker';
import { SetupIntro } from './SetupIntro';
import { useBeginSession } from './useBeginSession';

export function SetupForm({ draft }: { draft: SessionConfig }): ReactElement {
  const { t } = useTranslation();
  const updateDraft = useSetAtom(updateSessionDraftAtom);
  const [beginSession, isBeginning] = useBeginSession(draft);

  return (
    <Screen
      palette={getSessionPalette(draft)}
      footer={
        <Button label={t('session.setup.begin')} isBusy={isBeginning} onPress={beginSession} />
      }
    >
      <SetupIntro draft={draft} />
      <LengthPicker
        minutes={draft.plannedMinutes}
        onChange={(plannedMinutes) => updateDraft({ plannedMinutes })}
      />
      <View>
        <OutputControl value={draft.output} onChange={(output) => updateDraft({ output })} />
        <View style={styles.outputNote}>
          {draft.output === 'headphones' ? (
            <TextLink
              label={t('session.setup.testHeadphones')}
              onPress={() => router.navigate('/headphone-test')}
            />
          ) : (
            <Text variant="caption" tone="muted" align="center">
              {t('session.setup.speakerNote')}
            </Text>
          )}
        </View>
        <RowCard>
          {hasBreathingGuide(draft.sound.breath) && (
            <VibrationSwitch
              value={draft.vibration}
              onChange={(vibration) => updateDraft({ vibration })}
            />
          )}
          <SwitchRow
            icon={Bell}
            title={t('session.startBell')}
            value={draft.startBell}
            onChange={(startBell) => updateDraft({ startBell })}
          />
          <SwitchRow
            icon={Bell}
            title={t('session.endBell')}
            value={draft.endBell}
            onChange={(endBell) => updateDraft({ endBell })}
          />
          <BackingTrackRow />
        </RowCard>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outputNote: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
