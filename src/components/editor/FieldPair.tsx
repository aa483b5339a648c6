import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { spacing } from '@/theme/tokens';

interface FieldPairProps {
  first: ReactNode;
  second: ReactNode;
  errors: (string | undefined)[];
  /** The narrowest that a field can be. Below it, the fields stack. */
  minFieldWidth?: number;
}

/** Two fields side by side, with their errors below at full width. */
export function FieldPair({ first, second, errors, minFieldWidth = 120 }: FieldPairProps): ReactElement {
  const fieldStyle = { flexGrow: 1, flexBasis: minFieldWidth, minWidth: 0 };
  const messages = new Set(errors.filter((message) => message !== undefined));

  return (
    <View style={styles.pair}>
      <View style={styles.fields}>
        <View style={fieldStyle}>{first}</View>
        <View style={fieldStyle}>{second}</View>
      </View>
      {[...messages].map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 6 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
});
