import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';

import type { NativeViews } from '../NativeViews';
import { DialogDateTimePicker, InlineDateTimePicker } from './dateTimePickers';

const isAndroid = Platform.OS === 'android';

export const nativeViews: NativeViews = {
  pickerPresentation: isAndroid ? 'dialog' : 'inline',
  DateTimePicker: isAndroid ? DialogDateTimePicker : InlineDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
