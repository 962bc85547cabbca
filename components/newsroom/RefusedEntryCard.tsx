import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useToastAction } from '@/hooks/data/useAction';
import { useErrorMessage } from '@/hooks/ui/useErrorMessage';
import type { OutboxEntry } from '@/state/outbox/OutboxEntry';
import { isTransientError } from '@/state/sync/SyncLoop';
import { deserializeWriteError } from '@/state/sync/WriteError';

import { Button } from '../ui/Button';
import { UnsentTextCard } from './UnsentTextCard';

/** An outbox entry that the server has refused. Renders nothing for any other. */
export function RefusedEntryCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const getErrorMessage = useErrorMessage();
  const retry = useToastAction(() => outbox.retryEntry(entry.path));
  const dismiss = useToastAction(() => outbox.dismissEntry(entry.path));
  if (!entry.refusal) return null;

  const error = deserializeWriteError(entry.refusal);
  return (
    <UnsentTextCard
      title={t(`newsroom.refused.${entry.kind}.title`)}
      reason={
        error.code === 'permissionDenied'
          ? t(`newsroom.refused.${entry.kind}.denied`)
          : getErrorMessage(error)
      }
      text={entry.text}
    >
      {(isTransientError(error) || error.code === 'postReported') && (
        <Button label={t('common.retry')} variant="plain" isCompact onPress={retry.run} />
      )}
      <Button label={t('newsroom.dismiss')} variant="plain" isCompact onPress={dismiss.run} />
    </UnsentTextCard>
  );
}
