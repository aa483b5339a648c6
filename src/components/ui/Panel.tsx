import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';

interface PanelProps {
  variant?: 'default' | 'highlight';
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ variant = 'default', style, ...props }: PanelProps): ReactElement {
  const palette = usePalette();
  const variantStyle =
    variant === 'highlight'
      ? [styles.highlight, { backgroundColor: palette.accentTint, borderColor: palette.accentBorder }]
      : { backgroundColor: palette.surface, borderColor: palette.border };
  const Container = props.onPress ? AppPressable : View;
  return <Container {...props} style={[styles.panel, variantStyle, style]} />;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.panel },
  highlight: { padding: spacing.xl, borderRadius: radii.highlightPanel },
});
