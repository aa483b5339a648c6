import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Notice } from './Notice';

export interface ActionGroupProps {
  direction?: 'column' | 'row';
  caption?: string;
  /** Why the action is disabled. It replaces `caption`. */
  disabledReason?: string;
  /** Why the last attempt failed. */
  error?: string;
  children: ReactNode;
}

/** Buttons with the text that explains them. */
export function ActionGroup({
  direction = 'column',
  caption,
  disabledReason,
  error,
  children,
}: ActionGroupProps): ReactElement {
  const footnote = disabledReason ?? caption;
  return (
    <View style={styles.group}>
      {error !== undefined && <Notice tone="danger" message={error} />}
      <View style={direction === 'row' ? styles.row : styles.group}>{children}</View>
      {footnote !== undefined && (
        <AppText variant="secondary" tone="muted" align="center" aria-live="polite">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
