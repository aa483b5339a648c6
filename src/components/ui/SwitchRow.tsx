import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { brandColors } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';
import { playSelectionHaptic } from '@/utils/haptics';

import type { IconComponent } from './Icon';
import { ListItem } from './ListItem';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListItem
      title={label}
      subtitle={description}
      icon={icon}
      disabled={disabled}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          thumbColor={brandColors.white}
          trackColor={{ false: palette.inputBorder, true: palette.accent }}
          onValueChange={(nextValue) => {
            playSelectionHaptic();
            onChange(nextValue);
          }}
        />
      }
    />
  );
}
