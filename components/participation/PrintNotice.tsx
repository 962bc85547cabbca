import type { CircleDate } from '@inkfold/core/calendar/CircleDate';
import {
  isSameCircleDate,
  type Calendar,
  type Occurrence,
} from '@inkfold/core/calendar/scheduleDates';
import { getYear, omitYear } from '@inkfold/core/calendar/yearlyDates';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useFormatter } from '@/hooks/ui/useFormatter';

const MAX_NAME_COUNT = 3;

interface PrintNoticeProps {
  calendar: Calendar;
  /** The date as the form would save it. */
  circleDate: CircleDate;
  occurrence: Occurrence;
  today: string;
}

/** Points out a duplicate, or else birthdays on the same day, which may be the same person's. */
function DuplicateHint({ calendar, circleDate, occurrence }: PrintNoticeProps) {
  const { t } = useTranslation();
  const isOther = (other: CircleDate) => !isSameCircleDate(other, circleDate);
  const duplicate = occurrence.circleDates.find(isOther);
  if (duplicate) {
    const text = t('participation.events.duplicate', { title: duplicate.title });
    return <Hint icon="content-duplicate" text={text} />;
  }
  if (circleDate.kind !== 'birthday') return null;
  const names = calendar.dates
    .filter((other) => isOther(other) && other.kind === 'birthday')
    .filter(({ date }) => omitYear(date) === omitYear(circleDate.date))
    .slice(0, MAX_NAME_COUNT)
    .map(({ title }) => title);
  if (names.length === 0) return null;
  const text = t('participation.events.sameDay', { names: names.join(', ') });
  return <Hint icon="cake-variant-outline" text={text} />;
}

/** Names the issue that prints the form's date. */
export function PrintNotice(props: PrintNoticeProps) {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth } = useFormatter();
  const isOnline = useIsOnline();
  const { occurrence, today } = props;

  function getMessage(): string {
    const number = occurrence.issueNumber;
    if (occurrence.status === 'printed')
      return t('participation.events.notices.printed', { number });
    const { status, issueDate } = occurrence;
    const date = (getYear(issueDate) === getYear(today) ? formatDayMonth : formatDate)(issueDate);
    const key = status === 'inTime' && !isOnline ? 'inTimeIfSent' : status;
    return t(`participation.events.notices.${key}`, { number, date });
  }

  const isLate = occurrence.status === 'late';
  return (
    <>
      <Banner
        icon={isLate ? 'clock-alert-outline' : 'newspaper'}
        tone={isLate ? 'warning' : 'neutral'}
        message={getMessage()}
      />
      {occurrence.circleDates[0].isFixture && (
        <Hint icon="table" text={t('fixtures.form.boxHint')} />
      )}
      <DuplicateHint {...props} />
    </>
  );
}
