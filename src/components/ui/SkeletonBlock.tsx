import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { usePalette } from '@/theme/usePalette';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height = 14, radius = 7 }: SkeletonBlockProps): ReactElement {
  const { surfaceMuted } = usePalette();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: surfaceMuted }} />;
}
