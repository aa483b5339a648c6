import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { spacing } from '@/theme/tokens';

interface SkeletonProps {
  children: ReactNode;
}

const PULSE_DURATION_MS = 900;

/** Announces loading and pulses its blocks. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: SkeletonProps): ReactElement {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
