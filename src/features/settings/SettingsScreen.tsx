import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { entitlementAtom } from '../../state/entitlement';
import { RowCard } from '../../ui/layout/Card';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { TabHeader } from '../../ui/layout/TabHeader';
import { LinkRow } from '../../ui/rows/LinkRow';
import { LanguageControl } from '../onboarding/LanguageControl';
import { ErasureRow } from './ErasureRow';
import { SessionDefaultsCard } from './SessionDefaultsCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { plusOwned } = useAtomValue(entitlementAtom);
  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <Section title={t('common.language')}>
        <LanguageControl />
      </Section>
      <Section title={t('settings.sessionDefaults')}>
        <SessionDefaultsCard />
      </Section>
      <RowCard>
        <LinkRow
          icon={Sparkles}
          title={t('settings.plus.title')}
          detail={plusOwned ? undefined : t('settings.plus.offer')}
          valueText={plusOwned ? t('settings.plus.owned') : undefined}
          onPress={() => router.navigate('/upgrade')}
        />
        <LinkRow
          icon={Info}
          title={t('settings.about.title')}
          onPress={() => router.navigate('/about')}
        />
      </RowCard>
      <Section title={t('settings.yourData')}>
        <RowCard>
          <ErasureRow erasure="deleteVoiceData" icon={Trash2} />
          <ErasureRow erasure="resetApp" icon={RotateCcw} />
        </RowCard>
      </Section>
    </Screen>
  );
}
