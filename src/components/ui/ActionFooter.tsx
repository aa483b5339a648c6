import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { ActionGroup, type ActionGroupProps } from './ActionGroup';

interface ActionFooterProps extends ActionGroupProps {
  children: ReactNode;
}

export function ActionFooter(props: ActionFooterProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.footer, { borderTopColor: palette.border }]}>
      <ActionGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
