import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/IconName';
import { useServices } from '@/context/ServicesContext';
import { useColorScheme } from '@/context/ThemeContext';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { DateTimePickerProps } from '@/services/NativeViews';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface DateTimeRowProps extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'
> {
  title: string;
  subtitle: string;
  icon?: IconName;
}

/** A row that opens the platform's picker. Screens use `DateRow` and `TimeRow`. */
export function DateTimeRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  ...range
}: DateTimeRowProps) {
  const { t } = useTranslation();
  const { DateTimePicker, pickerPresentation } = useServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const [pendingValue, setPendingValue] = useState(value);
  const closePicker = () => setIsOpen(false);
  const pickerProps = {
    ...range,
    value: pendingValue,
    locale: useFormatter().locale,
    colorScheme: useColorScheme(),
    onDismiss: closePicker,
  };

  function openPicker() {
    setPendingValue(value);
    setIsOpen(true);
  }

  function commitValue(pickedValue: Date) {
    closePicker();
    onChange(pickedValue);
  }

  return (
    <>
      <ListRow title={title} subtitle={subtitle} icon={icon} onPress={openPicker} />
      {pickerPresentation === 'dialog' && isOpen && (
        <DateTimePicker {...pickerProps} onChange={commitValue} />
      )}
      {pickerPresentation === 'inline' && (
        <Sheet isOpen={isOpen} onClose={closePicker} title={title} hasOwnGestures>
          <DateTimePicker {...pickerProps} onChange={setPendingValue} />
          <Button label={t('common.done')} onPress={() => commitValue(pendingValue)} />
        </Sheet>
      )}
    </>
  );
}
