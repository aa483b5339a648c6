import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';
import { formatCents } from '@/utils/formatNumber';

import { AppText } from './AppText';

interface AmountLineProps {
  label: string;
  cents: number;
  tone?: Tone;
  isTotal?: boolean;
}

/** One line of a money statement. */
export function AmountLine({ label, cents, tone, isTotal = false }: AmountLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <AppText
        variant={isTotal ? 'itemTitle' : 'body'}
        tone={isTotal ? 'default' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'amount' : 'itemTitle'} tone={tone}>
        {formatCents(cents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
