import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/ui/useFormatter';

import { DateTimeRow, type DateTimeRowProps } from './DateTimeRow';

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
