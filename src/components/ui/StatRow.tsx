import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';

interface StatRowProps {
  stats: readonly { label: string; value: string; tone?: Tone }[];
}

export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="overline" tone="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="itemTitle" tone={tone}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  stat: { gap: 2 },
  label: { letterSpacing: 0 },
});
