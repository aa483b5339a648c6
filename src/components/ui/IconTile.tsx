import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneBackground, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactElement {
  const backgroundColor = getToneBackground(usePalette(), tone);
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
