import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTerminalState } from '../../domain/sessionRecord';
import { formatClock } from '../../i18n/createFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { SessionSnapshot } from '../../playback/SessionController';
import { sessionControllerAtom, sessionSnapshotAtom } from '../../state/playback';
import { NoteVisual } from '../../ui/artwork/NoteVisual';
import { Button } from '../../ui/controls/Button';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { Statistics } from '../../ui/layout/Statistics';
import { spacing } from '../../ui/tokens';
import { useGoBack } from '../../ui/useGoBack';
import { WeekChartCard } from '../history/WeekChartCard';
import { getSessionPalette } from './getSessionPalette';
import { RedirectHome } from './RedirectHome';

function Summary({ session }: { session: SessionSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useFormatters();
  const controller = useAtomValue(sessionControllerAtom);
  const goBack = useGoBack();
  const outcome = session.state === 'finished' ? 'finished' : 'stopped';
  useEffect(() => controller.dismissSession, [controller]);

  return (
    <Screen
      palette={getSessionPalette(session.config)}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <View style={styles.message}>
        <NoteVisual size={260} hasTightFit>
          <Icon icon={Check} size={46} />
        </NoteVisual>
        <Heading
          title={t(`session.summary.titles.${outcome}`)}
          subtitle={t('session.summary.subtitle')}
        />
      </View>
      <Card>
        <Statistics
          entries={[
            { value: formatClock(session.playedSeconds), label: t('session.summary.duration') },
            { value: formatNote(session.config.baseNote), label: t('session.summary.note') },
          ]}
        />
      </Card>
      <WeekChartCard onPress={() => router.navigate('/history')} />
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  const session = useAtomValue(sessionSnapshotAtom);
  return session && isTerminalState(session.state) ? (
    <Summary session={session} />
  ) : (
    <RedirectHome />
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.md },
});
