import { useTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/device/deviceServices';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { colors, dark, fonts } = useTheme();

  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      required
      defaultValue={value}
      min={minimumDate}
      onChange={({ target }) => {
        // A partly typed year is a complete date below `min`, which must not close the picker.
        if (target.validity.valid) onSelect(target.value);
      }}
      onKeyDown={({ key }) => {
        if (key === 'Escape') onDismiss();
      }}
      style={{
        padding: 12,
        borderRadius: 12,
        border: `1px solid ${colors.primary}`,
        background: colors.card,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: fonts.regular.fontFamily,
        fontSize: 15,
      }}
    />
  );
}
