import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, type TextVariant } from '@/theme/textStyles';
import { getToneColor, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getToneColor(usePalette(), tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[textStyles[variant], { color, textAlign: align }, style]}
    />
  );
}
