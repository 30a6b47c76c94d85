import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';
import { colors, radii, sizes, spacing } from '../tokens';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the system Back action and for a tap outside the sheet. */
  onClose: () => void;
  /** Called once the sheet's window can take the keyboard. */
  onShow?: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet that stays above the keyboard. iOS cannot present a sheet while another one is
 * closing, so a flow of several steps changes the content of one Sheet.
 */
export function Sheet({ isVisible, title, onClose, onShow, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.scrim, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  scrim: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xl },
});
