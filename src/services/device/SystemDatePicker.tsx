import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './deviceServices';

export function SystemDatePicker({
  label,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const theme = useTheme();

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={label}
      themeVariant={theme.dark ? 'dark' : 'light'}
      accentColor={theme.colors.primary}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onValueChange={(_event, date) => onSelect(format(date, 'yyyy-MM-dd'))}
      onDismiss={onDismiss}
    />
  );
}
