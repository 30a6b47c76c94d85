import { useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Music from 'lucide-react-native/icons/music';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPlusOwnedAtom } from '../../state/entitlement';
import { NoteVisual } from '../../ui/artwork/NoteVisual';
import { SphereText } from '../../ui/artwork/SphereText';
import { Button } from '../../ui/controls/Button';
import { Icon } from '../../ui/Icon';
import { RowCard } from '../../ui/layout/Card';
import { Heading } from '../../ui/layout/Heading';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { NOTE_PALETTES } from '../../ui/palettes';
import { Row } from '../../ui/rows/Row';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useGoBack } from '../../ui/useGoBack';
import { PurchaseActions } from './PurchaseActions';
import { isUpgradeScreenOpenAtom, type PurchaseOutcome } from './purchaseAtoms';

const BENEFITS = [
  { key: 'sessions', icon: InfinityIcon },
  { key: 'music', icon: Music },
] as const;

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isPlusOwned = useAtomValue(isPlusOwnedAtom);
  const setIsScreenOpen = useSetAtom(isUpgradeScreenOpenAtom);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(
    isPlusOwned ? 'alreadyOwned' : null,
  );
  const ownedHeading = outcome === 'alreadyOwned' || outcome === 'restored' ? outcome : 'purchased';
  const heading = isPlusOwned ? ownedHeading : 'offer';

  useEffect(() => {
    setIsScreenOpen(true);
    return () => setIsScreenOpen(false);
  }, [setIsScreenOpen]);

  return (
    <Screen
      palette={NOTE_PALETTES.D}
      header={<ScreenHeader exit="close" />}
      footer={
        isPlusOwned ? (
          <Button label={t('purchase.continue')} onPress={goBack} />
        ) : (
          <PurchaseActions outcome={outcome} onOutcomeChange={setOutcome} />
        )
      }
    >
      <NoteVisual size={280}>
        <SphereText fontSize={38}>{t('purchase.plus')}</SphereText>
      </NoteVisual>
      <Heading
        title={t(`purchase.headings.${heading}.title`)}
        subtitle={t(`purchase.headings.${heading}.subtitle`)}
      />
      <View style={styles.benefits}>
        <RowCard>
          {BENEFITS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`purchase.benefits.${key}.title`)}
              detail={t(`purchase.benefits.${key}.detail`)}
            >
              {isPlusOwned && <Icon icon={Check} tone="accent" />}
            </Row>
          ))}
        </RowCard>
        {!isPlusOwned && (
          <Text variant="caption" tone="muted" align="center">
            {t('purchase.staysFree')}
          </Text>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ benefits: { gap: spacing.md, marginVertical: spacing.md } });
