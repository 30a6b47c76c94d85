import { use, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FontScaleContext } from '../FontScaleContext';
import { usePalette } from '../PaletteContext';
import { Text } from '../Text';
import { colors, radii, sizes, spacing } from '../tokens';
import { getTextStyle } from '../typography';

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error: string | null;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const { base } = usePalette();
  // A line height shifts the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getTextStyle('body', use(FontScaleContext));
  const borderColor = error ? colors.destructive : base;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance="dark"
        selectionColor={base}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, { fontFamily, fontSize, borderColor }]}
      />
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" tone="destructive">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    backgroundColor: colors.surface,
    color: colors.text,
  },
});
