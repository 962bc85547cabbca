import { getErrorCode } from '@inkfold/core/errors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '@/hooks/data/Loadable';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { NotMemberState } from './NotMemberState';
import { CardListSkeleton } from './Skeleton';
import { UpdateRequiredState } from './UpdateRequiredState';

interface LoadingStateProps {
  state: Pick<Loadable<unknown>, 'error' | 'retry'>;
  skeleton?: ReactNode;
}

/** What a screen shows while it has no data: a skeleton, or the error with a retry. */
export function LoadingState({ state, skeleton = <CardListSkeleton /> }: LoadingStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!state.error) return skeleton;
  const errorCode = getErrorCode(state.error);
  if (errorCode === 'updateRequired') return <UpdateRequiredState />;
  if (errorCode === 'notMember') return <NotMemberState />;
  const isOffline = errorCode === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={getErrorMessage(state.error)}
    >
      <Button label={t('common.retry')} icon="refresh" variant="outline" onPress={state.retry} />
    </EmptyState>
  );
}
