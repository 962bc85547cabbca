import type { CircleDate } from '@inkfold/core/calendar/CircleDate';
import { DATE_QUOTA, WEEKLY_DATE_QUOTA } from '@inkfold/core/calendar/findSurplusDates';
import { getRepetitionEnd } from '@inkfold/core/calendar/listOccurrenceDates';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** Explains why no issue is named for a date that exceeds the member's or the circle's limit. */
export function SurplusDateBanner({ circleDate }: { circleDate: CircleDate }) {
  const { t } = useTranslation();
  const message = getRepetitionEnd(circleDate)
    ? t('participation.events.surplusWeekly', WEEKLY_DATE_QUOTA)
    : t('participation.events.surplus', DATE_QUOTA);
  return <Banner icon="clock-alert-outline" tone="warning" message={message} />;
}
