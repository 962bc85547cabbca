import dayjs from 'dayjs';
import { TextInput } from 'react-native';

import type { DateTimePickerProps, NativeViews } from '@/services/NativeViews';

function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps) {
  const formatValue = (date: Date) => dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
  return (
    <input
      type={mode}
      data-testid="date-time-picker"
      defaultValue={formatValue(value)}
      min={formatValue(minimumDate)}
      max={maximumDate && formatValue(maximumDate)}
      onChange={({ target }) => {
        if (target.value)
          onChange(
            new Date(mode === 'date' ? `${target.value}T12:00` : `2024-01-15T${target.value}`),
          );
      }}
      style={{ padding: 12, font: '20px system-ui', colorScheme }}
    />
  );
}

export const browserViews: NativeViews = {
  pickerPresentation: 'inline',
  DateTimePicker,
  SheetTextInput: TextInput,
};
