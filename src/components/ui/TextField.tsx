import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { countCodePoints } from '@/utils/countCodePoints';
import { formatCount } from '@/utils/formatNumber';

import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldLayout, getFieldBoxStyle, type FieldProps } from './FieldLayout';

export interface TextFieldProps extends FieldProps, Omit<BareTextInputProps, 'style'> {
  value: string;
  /** Shows a code point counter. Unlike `maxLength`, it never cuts what was typed or pasted. */
  characterLimit?: number;
  prefix?: string;
  trailing?: ReactNode;
  /** Colours the border when the message is shown elsewhere. */
  invalid?: boolean;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  style,
  characterLimit,
  prefix,
  trailing,
  invalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = getFieldBoxStyle(palette, {
    hasError: invalid || error !== undefined,
    isFocused,
    isDisabled: inputProps.editable === false,
  });
  const counter =
    characterLimit === undefined ? undefined : (
      <CharacterCounter text={inputProps.value} limit={characterLimit} />
    );

  return (
    <FieldLayout {...{ label, hideLabel, error, hint, counter, style }}>
      <View style={[styles.box, boxStyle]}>
        {prefix !== undefined && (
          <AppText variant="bodyLarge" tone="muted">
            {prefix}
          </AppText>
        )}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {trailing}
      </View>
    </FieldLayout>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const { t } = useTranslation('ui');
  const length = countCodePoints(text);
  return (
    <AppText variant="mono" tone={length > limit ? 'danger' : 'muted'}>
      {t('characterCount', { length: formatCount(length), maxLength: formatCount(limit) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
