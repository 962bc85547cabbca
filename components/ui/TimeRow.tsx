import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/ui/useFormatter';

import { DateTimeRow, type DateTimeRowProps } from './DateTimeRow';

export interface ClockTime {
  hour: number;
  minute: number;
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
