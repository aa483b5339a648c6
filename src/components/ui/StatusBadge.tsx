import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii, spacing } from '@/theme/tokens';
import { getToneBackground, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps): ReactElement {
  const backgroundColor = getToneBackground(usePalette(), tone);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={13} tone={tone} />}
        <AppText variant="badge" tone={tone} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its own size in a parent that stretches its children.
  container: { flexDirection: 'row', alignItems: 'flex-start' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
