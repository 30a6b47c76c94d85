import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../FontScaleContext';
import { Icon } from '../Icon';
import { usePalette } from '../PaletteContext';
import { Text } from '../Text';
import { colors, opacities, radii, sizes, spacing } from '../tokens';
import { useToneColor, type Tone } from '../useToneColor';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const { highlight } = usePalette();
  const isLargeText = useIsLargeText();
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: highlight },
    destructive: { backgroundColor: colors.destructive },
    secondary: styles.secondary,
    text: styles.text,
  };
  const isFilled = variant === 'primary' || variant === 'destructive';
  const enabledTone: Tone = isFilled ? 'onAccent' : 'default';
  const tone = isDisabled ? 'disabled' : enabledTone;
  const spinnerColor = useToneColor(tone);

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variantStyles[variant],
        isDisabled && isFilled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={isFilled ? 'button' : 'bodyMedium'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.surface },
  pressed: { opacity: opacities.pressed, transform: [{ scale: 0.985 }] },
  label: { flexShrink: 1 },
});
