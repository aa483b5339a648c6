import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { getToneColor, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
  /** Draws one segment per step, as long as the segments stay wide enough to tell apart. */
  segmented?: boolean;
}

const MAX_SEGMENT_COUNT = 20;

export function ProgressBar({
  label,
  value,
  max,
  tone = 'accent',
  segmented = false,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const fill = { backgroundColor: getToneColor(palette, tone) };
  const track = { backgroundColor: palette.surfaceMuted };
  const ratio = max > 0 ? Math.min(value / max, 1) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      {segmented && max <= MAX_SEGMENT_COUNT ? (
        <View style={styles.segments}>
          {Array.from({ length: max }, (_, index) => (
            <View key={index} style={[styles.segment, index < value ? fill : track]} />
          ))}
        </View>
      ) : (
        <View style={[styles.track, track]}>
          <View style={[fill, { flex: ratio }]} />
          <View style={{ flex: 1 - ratio }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
