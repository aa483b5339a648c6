import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { getToneColor, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  compact?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const variantTones: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'default',
  danger: 'inverse',
  text: 'accent',
  dangerText: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  trailingIcon,
  busy = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isText = variant === 'text' || variant === 'dangerText';
  const tone = disabled ? 'muted' : variantTones[variant];
  const surfaceStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: disabled ? palette.surfaceMuted : palette.accent },
    danger: { backgroundColor: disabled ? palette.surfaceMuted : palette.danger },
    secondary: { borderWidth: 1, borderColor: disabled ? palette.border : palette.inputBorder },
    text: styles.text,
    dangerText: styles.text,
  };

  return (
    <AppPressable
      aria-label={ariaLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, compact && styles.compact, surfaceStyles[variant], style]}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon icon={icon} size={18} tone={tone} />}
        <AppText
          variant="itemTitle"
          tone={tone}
          align="center"
          style={[styles.label, (compact || isText) && styles.compactLabel]}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={18} tone={tone} />}
      </View>
      {busy && (
        <ActivityIndicator aria-hidden color={getToneColor(palette, tone)} style={StyleSheet.absoluteFill} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.minimumTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.minimumTouchTarget, paddingHorizontal: spacing.lg },
  text: { minHeight: sizes.minimumTouchTarget, paddingHorizontal: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, letterSpacing: 0 },
  compactLabel: { fontSize: 15 },
});
