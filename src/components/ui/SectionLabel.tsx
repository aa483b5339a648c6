import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="overline" tone="muted" role="heading" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  label: { flex: 1 },
});
