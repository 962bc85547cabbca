import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import { useUnsentText } from '@/hooks/participation/useUnsentText';
import {
  getTypedText,
  listOrphanedKeys,
  type UnsentTextKey,
} from '@/state/participation/unsentTextStore';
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
      text={getTypedText(textKey, text)}
    >
      <Button label={t('common.discard.confirm')} variant="plain" isCompact onPress={discardText} />
    </UnsentTextCard>
  );
}

interface OrphanedTextCardsProps {
  circleId: string;
  form: 'weeklyAnswer' | 'question';
  /** The ids under `form` whose fields are still on the screen. */
  openIds: (string | null)[];
}

/** Shows what the user typed, but did not send, into a field that a publication or an editor has closed. */
export function OrphanedTextCards({ circleId, form, openIds }: OrphanedTextCardsProps) {
  const textKeys = useStore(
    useSession().unsentTexts,
    useShallow((texts) => listOrphanedKeys(texts, circleId, form, openIds)),
  );
  return textKeys.map((textKey) => (
    <OrphanedTextCard key={textKey} variant={form} textKey={textKey} />
  ));
}
