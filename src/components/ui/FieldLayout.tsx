import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Palette } from '@/theme/palettes';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps {
  counter?: ReactNode;
  children: ReactNode;
}

/** The bordered box that text, dropdown and picker fields share. */
export function getFieldBoxStyle(
  palette: Palette,
  state: { hasError: boolean; isFocused?: boolean; isDisabled?: boolean },
): ViewStyle {
  const borderWidth = state.hasError || state.isFocused ? 2 : 1;
  const restingColor = state.isDisabled ? palette.border : palette.inputBorder;
  const validColor = state.isFocused ? palette.accent : restingColor;
  return {
    minHeight: sizes.input,
    // Border and padding add up to the same in every state, so focus moves nothing.
    paddingHorizontal: 15 - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderRadius: radii.control,
    borderColor: state.hasError ? palette.danger : validColor,
    backgroundColor: state.isDisabled ? palette.surfaceMuted : palette.surface,
  };
}

export function FieldLayout({
  label,
  hideLabel = false,
  error,
  hint,
  counter,
  style,
  children,
}: FieldLayoutProps): ReactElement {
  const hasFooter = error !== undefined || hint !== undefined || counter !== undefined;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="overline" tone="muted">
          {label}
        </AppText>
      )}
      {children}
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error !== undefined && <FieldError message={error} />}
            {error === undefined && hint !== undefined && (
              <AppText variant="secondary" tone="muted">
                {hint}
              </AppText>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
