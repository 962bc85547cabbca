import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useToastAction } from '@/hooks/data/useAction';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';
import { isTransientError } from '@/state/sync/SyncLoop';
import { deserializeWriteError } from '@/state/sync/WriteError';

import { Button } from '../ui/Button';
import { UnsentTextCard } from './UnsentTextCard';

interface RefusedEntryCardProps {
  entry: OutboxEntry;
  /** The rules deny every write to a former circle, so the usual causes of a denial do not apply. */
  isFormerCircle?: boolean;
}

/** An outbox entry that the server has refused. Renders nothing for any other. */
export function RefusedEntryCard({ entry, isFormerCircle = false }: RefusedEntryCardProps) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const getErrorMessage = useErrorMessage();
  const retry = useToastAction(() => outbox.retryEntry(entry.path));
  const dismiss = useToastAction(() => outbox.dismissEntry(entry.path));
  if (!entry.refusal) return null;

  const error = deserializeWriteError(entry.refusal);
  const denialReason = isFormerCircle
    ? t('errors.notMember')
    : t(`newsroom.refused.${entry.kind}.denied`);
  return (
    <UnsentTextCard
      title={t(`newsroom.refused.${entry.kind}.title`)}
      reason={error.code === 'permissionDenied' ? denialReason : getErrorMessage(error)}
      text={entry.text}
    >
      {(isTransientError(error) || error.code === 'postReported') && (
        <Button label={t('common.retry')} variant="plain" isCompact onPress={retry.run} />
      )}
      <Button label={t('newsroom.dismiss')} variant="plain" isCompact onPress={dismiss.run} />
    </UnsentTextCard>
  );
}
