import { useTranslation } from 'react-i18next';

import { useUnsentText } from '@/hooks/participation/useUnsentText';
import type { UnsentTextKey } from '@/state/participation/unsentTextStore';
import { requestConfirmation } from '@/state/ui/confirmationStore';

import { UnsentTextCard } from '../newsroom/UnsentTextCard';
import { Button } from '../ui/Button';

interface OrphanedTextCardProps {
  variant: 'weeklyAnswer' | 'question' | 'formerCircle';
  textKey: UnsentTextKey;
}

/** An unsent text whose field no longer exists, to copy or discard. */
export function OrphanedTextCard({ variant, textKey }: OrphanedTextCardProps) {
  const { t } = useTranslation();
  const { text = '', clearText } = useUnsentText(textKey);

  async function discardText() {
    const isConfirmed = await requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) clearText();
  }

  return (
    <UnsentTextCard
      title={t(`participation.missedText.${variant}.title`)}
      reason={t(`participation.missedText.${variant}.reason`)}
      text={text}
    >
      <Button label={t('common.discard.confirm')} variant="plain" isCompact onPress={discardText} />
    </UnsentTextCard>
  );
}
