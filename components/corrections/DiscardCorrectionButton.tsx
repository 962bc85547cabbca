import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/state/ui/confirmationStore';

import { Button } from '../ui/Button';

export function DiscardCorrectionButton({
  label,
  onDiscard,
}: {
  label: string;
  onDiscard(): void;
}) {
  const { t } = useTranslation();

  async function discardChanges() {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('corrections.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return <Button label={label} variant="plain" isCompact onPress={discardChanges} />;
}
