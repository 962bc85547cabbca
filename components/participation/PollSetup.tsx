import { pollInputSchema, setPollContract } from '@inkfold/core/contracts/weekly';
import type { Circle } from '@inkfold/core/documents/circle';
import type { Poll } from '@inkfold/core/documents/poll';
import { getPrintIssueNumber } from '@inkfold/core/participation/getPrintIssueNumber';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Pill } from '@/components/ui/Pill';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/data/useAction';
import { useUnsentText, useUnsentTextField } from '@/hooks/participation/useUnsentText';
import { useNow } from '@/hooks/ui/useNow';
import { getUnsentTextKey, parsePollOptions } from '@/state/participation/unsentTextStore';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { PollOptionFields } from './PollOptionFields';
import { TopicCard } from './TopicCard';

/** Remount it when the poll changes. */
export function PollSetup({ circle, poll }: { circle: Circle; poll: Poll | null }) {
  const { t } = useTranslation();
  const { backend } = useServices();
  const now = useNow();
  const circleId = circle.id;
  const form = useUnsentText(getUnsentTextKey(circleId, 'setup', 'poll'));
  const question = useUnsentTextField(
    getUnsentTextKey(circleId, 'setup', 'poll', 'question'),
    pollInputSchema.shape.question,
    poll?.question,
  );
  const unsentOptions = useUnsentText(getUnsentTextKey(circleId, 'setup', 'poll', 'options'));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const options = parsePollOptions(unsentOptions.text) ?? poll?.options ?? ['', ''];
  const input = pollInputSchema.safeParse({ question: question.text, options }).data;
  const isUnchanged =
    poll !== null &&
    JSON.stringify([input?.question, input?.options]) ===
      JSON.stringify([poll.question, poll.options]);

  function confirmVoteLoss(action: 'changePoll' | 'removePoll'): Promise<boolean> {
    return requestConfirmation({
      title: t(`participation.setup.${action}Title`),
      message: t('participation.setup.votesLost'),
      confirmLabel: t(`participation.setup.${action}`),
      isDestructive: true,
    });
  }

  function changeOptions(nextOptions: string[]) {
    if (isEqual(nextOptions, poll?.options)) unsentOptions.clearText();
    else unsentOptions.setText(JSON.stringify(nextOptions));
  }

  function discardChanges(savedPoll: Poll) {
    question.setText(savedPoll.question);
    form.clearText();
  }

  const save = useAction(async () => {
    setHasSubmitted(true);
    question.validate();
    if (!input || (poll && !(await confirmVoteLoss('changePoll')))) return;
    await backend.call(setPollContract, { circleId, poll: input });
    setHasSubmitted(false);
    form.clearText();
    showToast(t('participation.setup.pollSaved'));
  });
  const remove = useAction(async () => {
    if (!(await confirmVoteLoss('removePoll'))) return;
    await backend.call(setPollContract, { circleId, poll: null });
    form.clearText();
    showToast(t('participation.setup.pollRemoved'));
  });

  return (
    <TopicCard kicker={t('participation.poll.title')}>
      {isUnchanged && (
        <Pill tone="success" icon="check" label={t('participation.setup.pollSaved')} />
      )}
      {poll && !isUnchanged && (
        <Pill tone="warning" icon="pencil-outline" label={t('participation.unsaved')} />
      )}
      <TextField
        {...question.inputProps}
        label={t('participation.setup.pollQuestionLabel')}
        placeholder={t('participation.setup.pollPlaceholder')}
      />
      <PollOptionFields options={options} hasSubmitted={hasSubmitted} onChange={changeOptions} />
      <Hint
        icon="information-outline"
        text={t('participation.setup.pollHint', { number: getPrintIssueNumber(circle, now) })}
      />
      <ErrorBanner error={save.error ?? remove.error} />
      {!isUnchanged && (
        <Button
          label={t(poll ? 'participation.setup.changePoll' : 'participation.setup.startPoll')}
          isLoading={save.isPending}
          onPress={save.run}
        />
      )}
      {poll && !isUnchanged && (
        <Button
          label={t('participation.discardChanges')}
          variant="plain"
          isCompact
          onPress={() => discardChanges(poll)}
        />
      )}
      {poll && (
        <Button
          label={t('participation.setup.removePoll')}
          variant="plainDanger"
          isCompact
          isLoading={remove.isPending}
          onPress={remove.run}
        />
      )}
    </TopicCard>
  );
}
