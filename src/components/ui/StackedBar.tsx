import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { getToneColor, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

interface StackedBarProps {
  parts: readonly { value: number; tone: Tone }[];
  max: number;
}

/** Decorative: show the same counts as text beside it. */
export function StackedBar({ parts, max }: StackedBarProps): ReactElement {
  const palette = usePalette();
  const remainder = max - parts.reduce((sum, part) => sum + part.value, 0);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.surfaceMuted }]}>
      {parts
        .filter((part) => part.value > 0)
        .map(({ value, tone }, index) => (
          <View
            key={index}
            style={[styles.part, { flex: value, backgroundColor: getToneColor(palette, tone) }]}
          />
        ))}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  part: { minWidth: 3 },
});
