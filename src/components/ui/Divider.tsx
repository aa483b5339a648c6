import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

interface DividerProps {
  variant?: 'default' | 'highlight';
}

export function Divider({ variant = 'default' }: DividerProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = variant === 'highlight' ? palette.accentBorder : palette.border;
  return <View style={[styles.divider, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
