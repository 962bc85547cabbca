import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The picker reads and writes its fields in the phone's time zone. */
  value: Date;
  /** Required, because Android's picker otherwise starts at 1970. */
  minimumDate: Date;
  maximumDate?: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  onDismiss(): void;
}

/** Components that need native code. */
export interface NativeViews {
  /** `dialog`: mounting opens a system dialog, and `onChange` ends it. `inline`: it renders in place. */
  pickerPresentation: 'dialog' | 'inline';
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
