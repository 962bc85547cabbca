import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import type { IndexState } from '@/state/search/ArchiveSearch';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';

interface IndexStatusProps {
  state: IndexState | null;
  totalCount: number;
  onRetry(): void;
}

/** Says how many issues the results cover. Renders nothing once they cover all. */
export function IndexStatus({ state, totalCount, onRetry }: IndexStatusProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const issueCount = state?.issueCount ?? 0;
  if (issueCount >= totalCount) return null;

  const coverage = t('search.coverage', { issueCount, count: totalCount });
  if (!state || state.isUpdating) {
    const label = t('search.progress', { issueCount, totalCount });
    return (
      <Column gap="xs">
        <AppText variant="small" color="muted">
          {label}
        </AppText>
        <ProgressBar progress={issueCount / totalCount} label={label} />
      </Column>
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={`${coverage} ${t('search.offline')}`}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={state.error ? `${coverage} ${getErrorMessage(state.error)}` : coverage}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
