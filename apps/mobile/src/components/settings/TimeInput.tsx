// The system's time picker: in the line on iOS, and a dialog on Android.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { atTimeOfDay, timeOfDay } from '../../lib/reminders/timeOfDay';
import { useTheme } from '../../theme/useTheme';
import { TextButton } from '../TextButton';

export interface TimeInputProps {
  label: string;
  /** HH:MM. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeInput({ label, value, onChange }: TimeInputProps): ReactNode {
  const { colours, isDark } = useTheme();
  const picker = {
    mode: 'time',
    value: atTimeOfDay(value, Date.now()),
    onValueChange: (_event: unknown, date: Date) => onChange(timeOfDay(date)),
  } as const;
  return Platform.OS === 'android' ? (
    <TextButton
      label={value}
      aria-label={`${label}, ${value}`}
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
