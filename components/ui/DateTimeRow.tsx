import type { ClockTime } from '@inkfold/core/time/clockTime';
import dayjs from 'dayjs';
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

/** Dates are `YYYY-MM-DD`. */
interface DateRowProps extends Pick<DateTimeRowProps, 'title' | 'icon'> {
  date: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange(date: string): void;
}

/** Noon is on the same calendar day whatever the zone's historical offsets were. */
function getLocalNoon(date: string | null): Date {
  return dayjs(date ?? undefined)
    .startOf('day')
    .hour(12)
    .toDate();
}

export function DateRow({
  date,
  minimumDate = '1900-01-01',
  maximumDate,
  onChange,
  ...rowProps
}: DateRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  // A picker shows its minimum in place of an earlier value, and reports no change.
  const initialValue = new Date(
    Math.max(getLocalNoon(date).getTime(), getLocalNoon(minimumDate).getTime()),
  );
  return (
    <DateTimeRow
      {...rowProps}
      mode="date"
      subtitle={date ? formatDate(date) : t('common.choose')}
      value={initialValue}
      minimumDate={getLocalNoon(minimumDate)}
      maximumDate={maximumDate ? getLocalNoon(maximumDate) : undefined}
      onChange={(value) => onChange(dayjs(value).format('YYYY-MM-DD'))}
    />
  );
}

interface TimeRowProps extends Pick<DateTimeRowProps, 'title' | 'icon'> {
  time: ClockTime | null;
  onChange(time: ClockTime): void;
}

/** The picker needs a whole date; this one has no clock change. */
function toPickerDate({ hour, minute }: ClockTime): Date {
  return new Date(2024, 0, 15, hour, minute);
}

export function TimeRow({ time, onChange, ...rowProps }: TimeRowProps) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatter();
  return (
    <DateTimeRow
      {...rowProps}
      mode="time"
      subtitle={time ? formatClockTime(time.hour, time.minute) : t('common.choose')}
      value={toPickerDate(time ?? { hour: 12, minute: 0 })}
      minimumDate={toPickerDate({ hour: 0, minute: 0 })}
      onChange={(value) => onChange({ hour: value.getHours(), minute: value.getMinutes() })}
    />
  );
}
