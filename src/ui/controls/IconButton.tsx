import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { usePalette } from '../PaletteContext';
import { colors, opacities, sizes } from '../tokens';

interface IconButtonProps {
  icon: LucideIcon;
  /** Spoken by a screen reader. */
  label: string;
  onPress: () => void;
  variant?: 'secondary' | 'primary' | 'plain';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { highlight } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        variant === 'secondary' && styles.secondary,
        variant === 'primary' && { backgroundColor: highlight },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        icon={icon}
        size={Math.max(sizes.icon, Math.round(size * 0.37))}
        tone={variant === 'primary' ? 'onAccent' : 'default'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  pressed: { opacity: opacities.pressed, transform: [{ scale: 0.94 }] },
  disabled: { opacity: opacities.disabled },
});
