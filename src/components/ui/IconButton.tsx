import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { Icon, type IconComponent } from './Icon';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  tone?: Tone;
  showDot?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone = variant === 'plain' ? 'muted' : 'default',
  showDot = false,
  disabled = false,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const outline = { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.surface };
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variant === 'outlined' && outline, disabled && styles.disabled]}
    >
      <Icon icon={icon} tone={tone} />
      {showDot && <View style={[styles.dot, { backgroundColor: palette.accent }]} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minimumTouchTarget,
    height: sizes.minimumTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.4 },
  dot: { position: 'absolute', top: 9, right: 10, width: 8, height: 8, borderRadius: radii.pill },
});
