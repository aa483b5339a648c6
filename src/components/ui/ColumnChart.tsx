import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';

export interface ChartColumn {
  value: number;
  /** Above the column, such as "$4.00". */
  valueLabel: string;
  /** Below the column, such as "Dec 7". */
  label: string;
  /** What a screen reader says instead of the two labels. */
  description?: string;
  dimmed?: boolean;
}

interface ColumnChartProps {
  columns: readonly ChartColumn[];
}

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

export function ColumnChart({ columns }: ColumnChartProps): ReactElement {
  const palette = usePalette();
  const maxValue = Math.max(1, ...columns.map((column) => column.value));
  const labelProps = {
    variant: 'secondary',
    tone: 'muted',
    align: 'center',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    style: styles.label,
  } as const;

  return (
    <View style={styles.chart}>
      {columns.map(({ value, valueLabel, label, description, dimmed }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={description ?? `${label}: ${valueLabel}`}
          style={styles.column}
        >
          <AppText {...labelProps}>{valueLabel}</AppText>
          <View
            style={[
              styles.bar,
              dimmed && styles.dimmedBar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT),
                backgroundColor: value > 0 ? palette.accent : palette.inputBorder,
              },
            ]}
          />
          <AppText {...labelProps}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: { marginHorizontal: spacing.xs, borderRadius: 6 },
  dimmedBar: { opacity: 0.4 },
  label: { fontSize: 12 },
});
