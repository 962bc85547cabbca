import type { Circle } from '@inkfold/core/documents/circle';
import { getQueuedQuestionId, setWeeklyQuestionContract } from '@inkfold/core/contracts/weekly';
import type { Question } from '@inkfold/core/documents/question';
import { LIMITS } from '@inkfold/core/limits';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';
import { useLiveData } from '@/hooks/data/useLiveData';
import { useUnsentText, useUnsentTextField } from '@/hooks/participation/useUnsentText';
import { getQuestionSource } from '@/services/queries/participationSources';
import { getUnsentTextKey } from '@/state/participation/unsentTextStore';
import { showToast } from '@/state/ui/toastStore';
import { getIntervalContext } from '@/locales/getIntervalContext';

import { TopicCard } from './TopicCard';

const textSchema = setWeeklyQuestionContract.request.shape.text.unwrap();

interface QuestionSetupProps {
  circle: Circle;
  question: Question | null;
}

export function QuestionSetup({ circle, question }: QuestionSetupProps) {
  const circleId = circle.id;
  const { t } = useTranslation();
  const { backend } = useServices();
  const queued = useLiveData(getQuestionSource(circleId, getQueuedQuestionId(circleId))).data;
  const textKey = getUnsentTextKey(circleId, 'setup', 'question');
  const field = useUnsentTextField(textKey, textSchema);
  const { clearText } = useUnsentText(textKey);

  const save = useAction(async () => {
    const text = field.validate();
    if (text === null) return;
    const { appliesTo } = await backend.call(setWeeklyQuestionContract, { circleId, text });
    Keyboard.dismiss();
    field.setText('');
    clearText();
    showToast(t(`participation.setup.questionSaved.${appliesTo}`));
  });
  const reset = useAction(async () => {
    const { appliesTo } = await backend.call(setWeeklyQuestionContract, { circleId, text: null });
    if (!queued && appliesTo === 'nextIssue') showToast(t('participation.setup.questionKept'));
  });

  return (
    <TopicCard
      kicker={t('participation.weeklyQuestion.title', { context: getIntervalContext(circle) })}
      title={question?.text}
    >
      {question?.text ? (
        <Pill
          icon={question.authorId ? 'fountain-pen-tip' : 'lightbulb-on-outline'}
          label={t(
            `participation.setup.${question.authorId ? 'ownQuestion' : 'suggestedQuestion'}`,
          )}
        />
      ) : null}
      {queued && (
        <Column gap="xs">
          <AppText variant="overline" color="muted">
            {t('participation.setup.queuedQuestion')}
          </AppText>
          <AppText variant="subheading">{queued.text}</AppText>
        </Column>
      )}
      <TextField
        {...field.inputProps}
        label={t('participation.setup.questionLabel')}
        placeholder={t('participation.setup.questionPlaceholder')}
        multiline
        characterLimit={LIMITS.questionLength}
      />
      <Hint icon="information-outline" text={t('participation.setup.questionHint')} />
      <ErrorBanner error={save.error ?? reset.error} />
      <Button
        label={t('participation.setup.saveQuestion')}
        isLoading={save.isPending}
        onPress={save.run}
      />
      {Boolean(queued ?? question?.authorId) && (
        <Button
          label={t(`participation.setup.${queued ? 'discardQueued' : 'restoreQuestion'}`)}
          variant="plain"
          isCompact
          isLoading={reset.isPending}
          onPress={reset.run}
        />
      )}
    </TopicCard>
  );
}
