import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { KeptTextCard } from '@/components/newsroom/KeptTextCard';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/context/SessionContext';
import { useUnsentText } from '@/hooks/useUnsentText';
import { requestConfirmation } from '@/state/confirmationStore';

type Form = 'weeklyAnswer' | 'question';

function MissedTextCard({ form, textKey }: { form: Form; textKey: string }) {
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
      title={t(`participation.missedText.${form}.title`)}
      reason={t(`participation.missedText.${form}.reason`)}
      text={text}
    >
      <Button label={t('common.discard.confirm')} variant="plain" isCompact onPress={discardText} />
    </KeptTextCard>
  );
}

interface MissedTextCardsProps {
  circleId: string;
  form: Form;
  /** The ids under `form` whose fields are still on the screen. */
  openIds: (string | null)[];
}

/** Shows what the user typed, but did not send, into a field that a publication or an editor has closed. */
export function MissedTextCards({ circleId, form, openIds }: MissedTextCardsProps) {
  const prefix = `${circleId}/${form}/`;
  const textKeys = useStore(
    useSession().unsentTexts,
    useShallow((texts) =>
      Object.keys(texts).filter(
        (key) =>
          key.startsWith(prefix) &&
          !openIds.includes(key.slice(prefix.length)) &&
          texts[key]?.trim(),
      ),
    ),
  );
  return textKeys.map((textKey) => <MissedTextCard key={textKey} form={form} textKey={textKey} />);
}
