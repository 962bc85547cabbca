import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../NativeViews';

export function InlineDateTimePicker({
  colorScheme,
  onChange,
  ...pickerProps
}: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** Opens Android's dialog once. The library's component resets it to `value` whenever a handler changes. */
export function DialogDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const handleChange = useEffectEvent(props.onChange);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      display: 'spinner',
      onValueChange: (_event, pickedValue) => handleChange(pickedValue),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
