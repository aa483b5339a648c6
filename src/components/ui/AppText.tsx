import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, type TextVariant } from '@/theme/textStyles';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { getToneColor, type Tone } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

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
