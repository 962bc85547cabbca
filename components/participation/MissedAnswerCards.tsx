import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useSession } from '@/context/SessionContext';
import { useToastAction } from '@/hooks/useToastAction';
import { useUnsentText } from '@/hooks/useUnsentText';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

import { TopicCard } from './TopicCard';

function MissedAnswerCard({ textKey }: { textKey: string }) {
  const { t } = useTranslation();
  const { text = '', clearText } = useUnsentText(textKey);
  const copy = useToastAction(async () => {
    await Clipboard.setStringAsync(text);
    showToast(t('participation.missedAnswer.copied'));
  });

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
    <TopicCard kicker={t('participation.missedAnswer.title')}>
      <Banner
        tone="warning"
        icon="clock-outline"
        message={t('participation.missedAnswer.reason')}
      />
      <AppText variant="prose" selectable>
        {text}
      </AppText>
      <Row gap="sm" isWrapping>
        <Button
          label={t('participation.missedAnswer.copy')}
          icon="content-copy"
          variant="outline"
          isCompact
          onPress={copy.run}
        />
        <Button
          label={t('common.discard.confirm')}
          variant="plainDanger"
          isCompact
          onPress={discardText}
        />
      </Row>
    </TopicCard>
  );
}

interface MissedAnswerCardsProps {
  circleId: string;
  /** The question that still accepts answers. */
  openQuestionId: string | null;
}

/** Shows what the user typed, but did not send, for a question that has closed or been replaced. */
export function MissedAnswerCards({ circleId, openQuestionId }: MissedAnswerCardsProps) {
  const prefix = `${circleId}/weeklyAnswer/`;
  const textKeys = useStore(
    useSession().unsentTexts,
    useShallow((texts) =>
      Object.keys(texts).filter(
        (key) => key.startsWith(prefix) && key !== prefix + openQuestionId && texts[key]?.trim(),
      ),
    ),
  );
  return textKeys.map((textKey) => <MissedAnswerCard key={textKey} textKey={textKey} />);
}
