import { AppError } from '@inkfold/core/errors';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/ui/useFormatter';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface EditionInviteStateProps {
  error: AppError;
  onRetry(): void;
  onReset(): void;
}

/** Returns whether a code was right, but came before or after its edition's publication. */
export function isEditionTimingError(error: unknown): error is AppError {
  return error instanceof AppError && ['editionNotPublished', 'editionClosed'].includes(error.code);
}

/** Returns whether a gift code was used before its edition's publication. */
export function isEarlyGiftError(error: unknown): boolean {
  return error instanceof AppError && error.code === 'editionNotPublished';
}

/** Explains an error for which `isEditionTimingError` holds. */
export function EditionInviteState({ error, onRetry, onReset }: EditionInviteStateProps) {
  const { t } = useTranslation();
  const { formatInstantDate, formatInstantTime } = useFormatter();
  const { publishAt } = error.params;
  const isEarly = isEarlyGiftError(error);
  const message = publishAt
    ? t('specialEdition.invite.earlyMessage', {
        date: formatInstantDate(publishAt),
        time: formatInstantTime(publishAt),
      })
    : t(`errors.${error.code}`);
  return (
    <EmptyState
      icon={isEarly ? 'gift-outline' : 'newspaper-variant-outline'}
      title={t(`specialEdition.invite.${isEarly ? 'earlyTitle' : 'lateTitle'}`)}
      message={message}
    >
      {isEarly && (
        <Button label={t('specialEdition.invite.checkAgain')} variant="outline" onPress={onRetry} />
      )}
      <Button label={t('circles.joining.otherCode')} variant="plain" onPress={onReset} />
    </EmptyState>
  );
}
