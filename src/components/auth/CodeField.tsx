import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BareTextInput } from '@/components/ui/BareTextInput';
import { FieldLayout, getFieldBoxStyle } from '@/components/ui/FieldLayout';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { CODE_LENGTH, extractCode } from './extractCode';

interface CodeFieldProps {
  label: string;
  code: string;
  error?: string;
  hint?: string;
  onChange: (code: string) => void;
}

/** One input lies over the digit boxes, so that paste and one-time-code autofill fill them all. */
export function CodeField({ code, onChange, ...fieldProps }: CodeFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldLayout hideLabel {...fieldProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const state = {
              hasError: fieldProps.error !== undefined,
              isFocused: isFocused && index === code.length,
            };
            return (
              <View key={index} style={[getFieldBoxStyle(palette, state), styles.box]}>
                <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                  {code[index]}
                </AppText>
              </View>
            );
          })}
        </View>
        <BareTextInput
          autoFocus
          caretHidden
          aria-label={fieldProps.label}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          selection={{ start: code.length, end: code.length }}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
