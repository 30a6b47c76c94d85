import { useAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toastAtom } from '../../state/toast';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';

const VISIBLE_MS = { error: 8000, success: 3000 };

/** Shows toastAtom at the top of the screen until it is tapped or times out. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  return (
    <Animated.View
      key={toast.id}
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.host, { top: insets.top + spacing.sm }]}
    >
      <Pressable
        role="button"
        aria-label={toast.message}
        accessibilityHint={t('common.close')}
        onPress={() => setToast(null)}
        style={styles.toast}
      >
        <Icon icon={isError ? CircleAlert : Check} tone={isError ? 'destructive' : 'accent'} />
        <Text variant="option" style={styles.message}>
          {toast.message}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1 },
});
