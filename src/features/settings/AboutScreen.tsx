import Constants from 'expo-constants';
import { router } from 'expo-router';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteVisual } from '../../ui/artwork/NoteVisual';
import { RowCard } from '../../ui/layout/Card';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Section } from '../../ui/layout/Section';
import { LinkRow } from '../../ui/rows/LinkRow';
import { Row } from '../../ui/rows/Row';
import { SafetyCard } from '../onboarding/SafetyCard';

const PRIVACY_ITEMS = [
  { key: 'voice', icon: MicOff },
  { key: 'tracking', icon: ShieldCheck },
  { key: 'storage', icon: Smartphone },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <NoteVisual size={160} hasTightFit />
      <Heading
        variant="headline"
        title={t('settings.about.appName')}
        subtitle={version && t('settings.about.version', { version })}
      />
      <Section title={t('settings.about.safety')}>
        <SafetyCard />
      </Section>
      <Section title={t('settings.about.privacy')}>
        <RowCard>
          {PRIVACY_ITEMS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`settings.about.privacyItems.${key}.title`)}
              detail={t(`settings.about.privacyItems.${key}.detail`)}
            />
          ))}
        </RowCard>
      </Section>
      <RowCard>
        <LinkRow
          icon={ScrollText}
          title={t('settings.licenses.title')}
          onPress={() => router.navigate('/licenses')}
        />
      </RowCard>
    </Screen>
  );
}
