import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/theme/textStyles';
import { sizes } from '@/theme/tokens';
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
