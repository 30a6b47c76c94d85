import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

// The router evaluates a route's modules when it is first opened, so launch does not load this.
import notices from '../../../assets/notices.json';
import { Button } from '../../ui/controls/Button';
import { FontScaleContext } from '../../ui/FontScaleContext';
import { Card } from '../../ui/layout/Card';
import { Screen, screenStyles } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Sheet } from '../../ui/overlays/Sheet';
import { LinkRow } from '../../ui/rows/LinkRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

type Component = (typeof notices.components)[number];

/** The largest scale at which the longest word of a package name fits a row at 320 dp. */
const MAX_ROW_FONT_SCALE = 1.6;

/** A zero-width space lets a scoped package name wrap after its slash. */
function formatComponentName({ name }: Component): string {
  return name.replace('/', '/\u200b');
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const rowFontScale = Math.min(use(FontScaleContext), MAX_ROW_FONT_SCALE);
  // Kept after closing, so that the sheet does not empty while it fades out.
  const [selectedComponent, setSelectedComponent] = useState<Component | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showLicense(component: Component): void {
    setSelectedComponent(component);
    setIsSheetVisible(true);
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.licenses.title')} />} hasOwnScrolling>
      <FlatList
        data={notices.components}
        keyExtractor={({ name, version }) => [name, version].join('@')}
        initialNumToRender={12}
        indicatorStyle="white"
        contentContainerStyle={[screenStyles.content, styles.list]}
        ListHeaderComponent={
          <Text tone="muted" align="center" style={styles.introduction}>
            {t('settings.licenses.introduction')}
          </Text>
        }
        renderItem={({ item }) => (
          <FontScaleContext value={rowFontScale}>
            <Card>
              <LinkRow
                title={formatComponentName(item)}
                detail={[item.version, item.license].filter(Boolean).join(' · ')}
                onPress={() => showLicense(item)}
              />
            </Card>
          </FontScaleContext>
        )}
      />
      {selectedComponent && (
        <Sheet
          isVisible={isSheetVisible}
          title={formatComponentName(selectedComponent)}
          onClose={() => setIsSheetVisible(false)}
        >
          <Text variant="caption" tone="muted">
            {notices.texts[selectedComponent.textIndex]}
          </Text>
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={() => setIsSheetVisible(false)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  introduction: { marginBottom: spacing.sm },
});
