import Check from 'lucide-react-native/icons/check';
import Headphones from 'lucide-react-native/icons/headphones';
import Speaker from 'lucide-react-native/icons/speaker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTPUTS, type Output } from '../../domain/sound';
import { Icon } from '../../ui/Icon';
import { RowCard } from '../../ui/layout/Card';
import { Sheet } from '../../ui/overlays/Sheet';
import { LinkRow } from '../../ui/rows/LinkRow';
import { PressableRow } from '../../ui/rows/PressableRow';
import { sizes } from '../../ui/tokens';

const OUTPUT_ICONS = { headphones: Headphones, speaker: Speaker };

interface OutputRowProps {
  value: Output;
  onChange: (output: Output) => void;
}

export function OutputRow({ value, onChange }: OutputRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectOutput(output: Output): void {
    setIsSheetVisible(false);
    onChange(output);
  }

  return (
    <>
      <LinkRow
        icon={OUTPUT_ICONS[value]}
        title={t('settings.output')}
        valueText={t(`session.outputs.${value}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('session.output')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('session.output')}>
          <RowCard>
            {OUTPUTS.map((output) => (
              <PressableRow
                key={output}
                role="radio"
                icon={OUTPUT_ICONS[output]}
                title={t(`session.outputs.${output}`)}
                detail={t(`settings.outputDetails.${output}`)}
                isChecked={output === value}
                onPress={() => selectOutput(output)}
              >
                <View style={styles.checkSlot}>
                  {output === value && <Icon icon={Check} tone="accent" />}
                </View>
              </PressableRow>
            ))}
          </RowCard>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ checkSlot: { width: sizes.icon } });
