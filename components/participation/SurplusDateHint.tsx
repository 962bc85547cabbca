import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';

import { Hint } from '@/components/ui/Hint';

/** Explains why no issue is named for a date that exceeds a limit. */
export function SurplusDateHint() {
  const { t } = useTranslation();
  const text = t('participation.events.surplus', {
    limit: LIMITS.datesPerMember,
    weeklyLimit: LIMITS.weeklyDatesPerMember,
  });
  return <Hint icon="clock-alert-outline" color="warning" text={text} />;
}
