import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` when it switches the content below it, `radio` when it sets a value. */
  role?: 'radio' | 'tab';
  disabled?: boolean;
}

const TRACK_INSET = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  disabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role={role}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            disabled={disabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: palette.text }]}>
              <AppText
                variant="label"
                tone={isSelected ? 'inverse' : 'muted'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: TRACK_INSET, borderRadius: radii.control },
  touchTarget: { flex: 1, minHeight: sizes.minimumTouchTarget, paddingVertical: TRACK_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_INSET,
  },
});
