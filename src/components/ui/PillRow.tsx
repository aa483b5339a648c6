import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

interface PillRowProps {
  /** Scrolls sideways to the screen's edges instead of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export function PillRow({ scroll = false, children }: PillRowProps): ReactElement {
  if (!scroll) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.screenPadding, marginVertical: -spacing.xs },
  scrollContent: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
});
