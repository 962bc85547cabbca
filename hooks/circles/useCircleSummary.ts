import type { Circle } from '@inkfold/core/documents/circle';
import { useTranslation } from 'react-i18next';

/** Returns a function that yields, for example, `Club · 64 members`. */
export function useCircleSummary(): (
  circle: Pick<Circle, 'kind' | 'isSpecialEdition' | 'memberCount'>,
) => string {
  const { t } = useTranslation();
  return ({ kind, isSpecialEdition, memberCount: count }) => {
    if (!isSpecialEdition)
      return `${t(`common.kinds.${kind}`)} · ${t('circles.memberCount', { count })}`;
    if (count === 0) return t('circles.specialEdition');
    return `${t('circles.specialEdition')} · ${t('circles.guestCount', { count })}`;
  };
}
