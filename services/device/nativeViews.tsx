import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePickerProps, NativeViews } from '../NativeViews';

function DateTimePicker({ colorScheme, onChange, ...pickerProps }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

export const nativeViews: NativeViews = {
  pickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  DateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
