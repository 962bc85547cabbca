import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** Explains why no issue is named for a date that exceeds a limit. */
export function SurplusDateBanner() {
  const { t } = useTranslation();
  const message = t('participation.events.surplus', {
    limit: LIMITS.datesPerMember,
    weeklyLimit: LIMITS.weeklyDatesPerMember,
  });
  return <Banner icon="clock-alert-outline" tone="warning" message={message} />;
}
