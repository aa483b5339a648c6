import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getToneColor, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** A decorative icon: the text or control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, tone = 'default', filled = false }: IconProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.9} />
    </View>
  );
}
