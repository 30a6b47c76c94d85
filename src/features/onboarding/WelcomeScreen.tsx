import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateSettings } from '../../state/useUpdateSettings';
import { NoteVisual } from '../../ui/artwork/NoteVisual';
import { Button } from '../../ui/controls/Button';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { spacing } from '../../ui/tokens';
import { LanguageControl } from './LanguageControl';
import { SafetyCard } from './SafetyCard';

/** The safety notice. RootStack replaces it with the tabs once it is acknowledged. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <NoteVisual size={260} />
      <View style={styles.heading}>
        <Heading title={t('onboarding.title')} subtitle={t('onboarding.subtitle')} />
      </View>
      <SafetyCard />
      <LanguageControl />
      {/* Not a pinned footer: on a short screen the user scrolls past the advice to reach it. */}
      <Button
        label={t('onboarding.continue')}
        onPress={() => updateSettings({ safetyAcknowledged: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { width: '100%', maxWidth: 310, alignSelf: 'center', marginBottom: spacing.md },
});
