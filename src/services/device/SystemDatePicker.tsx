import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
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
  // On Android a new callback opens the dialog again, which resets the date that the user has tapped.
  const callbacks = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacks.current = { onSelect, onDismiss };
  });
  const selectDate = useCallback(
    (_event: unknown, date: Date) => callbacks.current.onSelect(toCalendarDate(date)),
    [],
  );
  const dismissPicker = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={label}
      themeVariant={theme.dark ? 'dark' : 'light'}
      accentColor={theme.colors.primary}
      value={toDate(value)}
      minimumDate={minimumDate ? toDate(minimumDate) : undefined}
      onValueChange={selectDate}
      onDismiss={dismissPicker}
    />
  );
}
