import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { brandColors } from '@/theme/palettes';
import { motionMs, radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppPressable } from './AppPressable';
import type { IconComponent } from './Icon';
import { ListItem } from './ListItem';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The whole row is the control, because the system switch alone is under 44 points high. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = value ? palette.accent : palette.inputBorder;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motionMs.press }) }],
  }));

  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <ListItem
        title={label}
        subtitle={description}
        icon={icon}
        disabled={disabled}
        trailing={
          <View style={[styles.track, { backgroundColor }, disabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, paddingRight: 3 + THUMB_TRAVEL, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: brandColors.white,
  },
});
