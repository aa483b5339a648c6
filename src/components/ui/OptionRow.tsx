import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  /** Takes the start of the row, and moves the mark to its end. */
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  /** `plain` has no panel, for long lists. */
  variant?: 'panel' | 'plain';
  disabled?: boolean;
}

export function OptionRow({
  role,
  label,
  description,
  leading,
  selected,
  onPress,
  variant = 'panel',
  disabled = false,
}: OptionRowProps): ReactElement {
  const palette = usePalette();
  const panelStyle = selected
    ? [styles.selectedPanel, { backgroundColor: palette.accentTint, borderColor: palette.accent }]
    : [styles.panel, { backgroundColor: palette.surface, borderColor: palette.border }];
  const mark = <SelectionMark role={role} selected={selected} />;

  return (
    <AppPressable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.row, variant === 'panel' && panelStyle]}
    >
      {leading ?? mark}
      <View style={styles.titles}>
        <AppText
          variant={description === undefined ? 'bodyLarge' : 'itemTitle'}
          tone={disabled ? 'muted' : 'default'}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" tone="muted">
            {description}
          </AppText>
        )}
      </View>
      {leading ? mark : null}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  // Border and padding add up to the same in both states, so selection moves nothing.
  panel: { borderWidth: 1, paddingVertical: 16, paddingHorizontal: 16, borderRadius: radii.panel },
  selectedPanel: {
    borderWidth: 2,
    paddingVertical: 15,
    paddingHorizontal: 15,
    borderRadius: radii.panel,
  },
  titles: { flex: 1, gap: 2 },
});
