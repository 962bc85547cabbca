import { formatTime, parseTime, type ClockTime } from '@inkfold/core/time/clockTime';
import { useTranslation } from 'react-i18next';

import { DateRow, TimeRow } from '../ui/DateTimeRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';

interface EventTimeRowsProps {
  eventTime: string;
  onChange(eventTime: string): void;
}

export function EventTimeRows({ eventTime, onChange }: EventTimeRowsProps) {
  const { t } = useTranslation();
  const [date, time] = eventTime.split('T');

  function setTime(clockTime: ClockTime) {
    onChange(`${date}T${formatTime(clockTime)}`);
  }

  return (
    <RowGroup>
      <DateRow
        title={t('composer.eventDate')}
        icon="calendar-outline"
        date={date || null}
        onChange={(nextDate) => onChange(time ? `${nextDate}T${time}` : nextDate)}
      />
      {date ? (
        <TimeRow
          title={t('composer.eventTime')}
          icon="clock-outline"
          time={time ? parseTime(time) : null}
          onChange={setTime}
        />
      ) : null}
      {date && time ? (
        <ListRow
          title={t('composer.removeEventTime')}
          icon="clock-remove-outline"
          trailing={null}
          onPress={() => onChange(date)}
        />
      ) : null}
    </RowGroup>
  );
}
