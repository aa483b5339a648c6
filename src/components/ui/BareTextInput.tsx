import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/theme/textStyles';
import { MAX_FONT_SCALE, sizes } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

export interface BareTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a box. Its parent draws the box and the focus ring. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.accent}
      // iOS draws the cursor in this colour. Android would draw an opaque highlight with it.
      selectionColor={Platform.OS === 'ios' ? palette.accent : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minimumTouchTarget,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
