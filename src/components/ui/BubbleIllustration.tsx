import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { brandColors } from '@/theme/palettes';
import { radii } from '@/theme/tokens';
import { getToneBackground, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconComponent } from './Icon';

interface BubbleIllustrationProps {
  icon: IconComponent;
  tone?: Tone;
}

export function BubbleIllustration({ icon, tone = 'accent' }: BubbleIllustrationProps): ReactElement {
  const backgroundColor = getToneBackground(usePalette(), tone);
  return (
    <View aria-hidden style={[styles.bubble, { backgroundColor }]}>
      <Icon icon={icon} size={54} tone={tone} />
      <View style={styles.dot} />
      <View style={styles.coin} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: 120,
    height: 120,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 60,
    borderBottomLeftRadius: 12,
  },
  dot: {
    position: 'absolute',
    top: 6,
    left: -16,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: brandColors.violet,
  },
  coin: {
    position: 'absolute',
    right: -18,
    bottom: 2,
    width: 34,
    height: 34,
    borderRadius: 17,
    borderBottomRightRadius: 5,
    backgroundColor: brandColors.mint,
  },
});
