import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface TabHeaderProps {
  overline: string;
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ overline, title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="overline" tone="muted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {overline}
        </AppText>
        <AppText variant="titleLarge" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
