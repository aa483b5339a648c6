import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface FilterPillProps {
  label?: string;
  onPress: () => void;
  selected?: boolean;
  /** `checkbox` for a toggle, `radio` for one of a set, `button` for an action. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  'aria-label'?: string;
}

export function FilterPill({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  'aria-label': ariaLabel = label,
}: FilterPillProps): ReactElement {
  const palette = usePalette();
  const tone = selected ? 'inverse' : 'default';
  const colors = selected
    ? { backgroundColor: palette.text, borderColor: palette.text }
    : { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <AppPressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, colors]}>
        {icon && <Icon icon={icon} size={17} tone={tone} />}
        {label !== undefined && (
          <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', flexShrink: 1, paddingVertical: spacing.xs },
  pill: {
    minHeight: sizes.minimumTouchTarget - 2 * spacing.xs,
    minWidth: sizes.minimumTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
