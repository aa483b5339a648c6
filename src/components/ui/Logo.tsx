import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/theme/palettes';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 40 }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M24 6a20 20 0 1 1 0 40H6.5A2.5 2.5 0 0 1 4 43.5V26A20 20 0 0 1 24 6Z"
          fill={brandColors.violet}
        />
        <Path
          d="M42 20a19 19 0 0 1 19 19v16.5a2.5 2.5 0 0 1-2.5 2.5H42a19 19 0 0 1 0-38Z"
          fill={brandColors.mint}
        />
        <Path
          d="M47.5 34.2a7.2 7.2 0 1 0 0 9.6M42.2 28v22"
          fill="none"
          stroke={brandColors.black}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
