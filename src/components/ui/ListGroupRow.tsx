import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Divider } from './Divider';

interface ListGroupRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a grouped panel, so that a virtualized list can draw the panel row by row. */
export function ListGroupRow({ isFirst, isLast, children }: ListGroupRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.surface, borderColor: palette.border },
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
