import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FilterPill } from '@/components/ui/FilterPill';
import { PillRow } from '@/components/ui/PillRow';
import { spacing } from '@/theme/tokens';

interface PillChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PillChoice<Value>({ label, options, value, onChange }: PillChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="overline" tone="muted">
        {label}
      </AppText>
      <PillRow>
        {options.map((option) => (
          <FilterPill
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
});
