import type { Circle } from '@inkfold/core/documents/circle';
import { getPrintIssueNumber } from '@inkfold/core/participation/getPrintIssueNumber';
import { useTranslation } from 'react-i18next';

import { useNow } from '../ui/useNow';

/** Returns the sentence that names the issue in which a message sent now appears. */
export function usePrintHint(circle: Circle): string {
  const { t } = useTranslation();
  return t('participation.secretUntil', { number: getPrintIssueNumber(circle, useNow()) });
}
