import type { WeeklyTime } from '@inkfold/core/time/schedule';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/ui/useFormatter';

import { ChoiceRow } from '../ui/ChoiceRow';
import { RowGroup } from '../ui/Section';
import { TimeZoneRow } from './TimeZoneRow';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function ScheduleFields({
  value,
  onChange,
}: {
  value: WeeklyTime;
  onChange(schedule: WeeklyTime): void;
}) {
  const { t } = useTranslation();
  const { formatWeekday, formatClockTime } = useFormatter();
  return (
    <RowGroup>
      <ChoiceRow
        title={t('circles.form.weekday')}
        icon="calendar-week"
        value={value.publishWeekday}
        options={WEEKDAYS_FROM_MONDAY.map((weekday) => ({
          value: weekday,
          label: formatWeekday(weekday),
        }))}
        onChange={(publishWeekday) => onChange({ ...value, publishWeekday })}
      />
      <ChoiceRow
        title={t('circles.form.hour')}
        icon="clock-outline"
        value={value.publishHour}
        options={HOURS.map((hour) => ({ value: hour, label: formatClockTime(hour) }))}
        onChange={(publishHour) => onChange({ ...value, publishHour })}
      />
      <TimeZoneRow
        value={value.timeZone}
        onChange={(timeZone) => onChange({ ...value, timeZone })}
      />
    </RowGroup>
  );
}
