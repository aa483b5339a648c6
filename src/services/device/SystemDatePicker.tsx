import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toDate } from '@/utils/formatDate';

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
      value={toDate(value)}
      minimumDate={minimumDate ? toDate(minimumDate) : undefined}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}
