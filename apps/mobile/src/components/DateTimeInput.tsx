// The system's picker for a date or a time: in the line on iOS, and a dialog on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { atTimeOfDay, timeOfDay } from '../lib/reminders/timeOfDay';
import { useTheme } from '../theme/useTheme';
import { TextButton } from './TextButton';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD, or HH:MM. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { colours, isDark } = useTheme();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? parseISO(value) : atTimeOfDay(value, Date.now()),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(isDate ? format(date, 'yyyy-MM-dd') : timeOfDay(date)),
  } as const;
  const words = isDate ? format(picker.value, 'EEE d MMM yyyy') : value;
  return Platform.OS === 'android' ? (
    <TextButton
      label={words}
      aria-label={`${label}, ${words}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      accentColor={colours.tones.violet.ink}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
