import { useTranslation } from 'react-i18next';

import { KeptTextCard } from '@/components/newsroom/KeptTextCard';
import { Button } from '@/components/ui/Button';
import { useUnsentText } from '@/hooks/useUnsentText';
import { requestConfirmation } from '@/state/confirmationStore';

interface MissedTextCardProps {
  variant: 'weeklyAnswer' | 'question' | 'formerCircle';
  textKey: string;
}

/** An unsent text whose field no longer exists, to copy or discard. */
export function MissedTextCard({ variant, textKey }: MissedTextCardProps) {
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
    <KeptTextCard
      title={t(`participation.missedText.${variant}.title`)}
      reason={t(`participation.missedText.${variant}.reason`)}
      text={text}
    >
      <Button label={t('common.discard.confirm')} variant="plain" isCompact onPress={discardText} />
    </KeptTextCard>
  );
}
