import type { Circle } from '@inkfold/core/documents/circle';
import { formatTime, parseTime, type ClockTime } from '@inkfold/core/time/clockTime';
import { useTranslation } from 'react-i18next';

import { useDraftField } from '@/hooks/drafts/useDrafts';

import { DateRow, TimeRow } from '../ui/DateTimeRow';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/Section';
import { Column } from '../ui/Stack';
import { LateEventNotice } from './LateEventNotice';

export function EventTimeFields({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const [eventTime, setEventTime] = useDraftField(draftId, 'eventTime');
  const [date, time] = eventTime.split('T');

  function setTime(clockTime: ClockTime) {
    setEventTime(`${date}T${formatTime(clockTime)}`);
  }

  return (
    <Column gap="sm">
      <RowGroup>
        <DateRow
          title={t('composer.eventDate')}
          icon="calendar-outline"
          date={date || null}
          onChange={(nextDate) => setEventTime(time ? `${nextDate}T${time}` : nextDate)}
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
            onPress={() => setEventTime(date)}
          />
        ) : null}
      </RowGroup>
      <LateEventNotice draftId={draftId} circle={circle} />
    </Column>
  );
}
