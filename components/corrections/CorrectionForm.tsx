import {
  getCorrectionDeadline,
  getCorrectionError,
} from '@inkfold/core/corrections/correctionRules';
import { getStoryContent } from '@inkfold/core/corrections/getStoryContent';
import {
  addPostChange,
  applyPostChanges,
  type PostChange,
} from '@inkfold/core/corrections/PostChange';
import type { Issue } from '@inkfold/core/documents/issue';
import type { Story } from '@inkfold/core/issue/IssueContent';
import { LIMITS } from '@inkfold/core/limits';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Fragment, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useCorrection } from '@/hooks/corrections/useCorrection';
import { useAction } from '@/hooks/data/useAction';
import { useIsOnline } from '@/hooks/data/useIsOnline';
import { useNow } from '@/hooks/ui/useNow';
import type { CorrectionTarget } from '@/state/corrections/Correction';

import { AppBar } from '../ui/AppBar';
import { Banner, ErrorBanner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Screen } from '../ui/Screen';
import { CaptionCorrectionFields, TextCorrectionFields } from './CorrectionFields';
import { DiscardCorrectionButton } from './DiscardCorrectionButton';

interface CorrectionFormProps {
  target: CorrectionTarget;
  issue: Issue;
  /** The printed story, or the parts of a picture story. */
  stories: Story[];
}

export function CorrectionForm({ target, issue, stories }: CorrectionFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isClosed = useNow() >= getCorrectionDeadline(issue);
  const correction = useCorrection(target);
  const { status, changes } = correction;
  const printedPosts = stories.map(getStoryContent);
  const applyChanges = (postChanges: PostChange[]) =>
    printedPosts.map((post) => applyPostChanges(post, postChanges));
  const validationError = getCorrectionError(applyChanges(changes));

  function changePost(change: PostChange) {
    const nextChanges = addPostChange(changes, change);
    const isUndone = isEqual(applyChanges(nextChanges), applyChanges(correction.queuedChanges));
    if (isUndone) correction.clearChanges();
    else correction.setChanges(nextChanges);
  }

  const [hasSent, setHasSent] = useState(false);
  const send = useAction(async () => {
    Keyboard.dismiss();
    await correction.sendChanges();
    setHasSent(true);
  });
  const isConfirmed = hasSent && status === 'sent';
  useEffect(() => {
    if (isConfirmed) navigation.goBack();
  }, [isConfirmed, navigation]);

  function renderNotice() {
    if (isClosed) {
      const message = t('errors.correctionClosed', { limit: LIMITS.correctionDays });
      return <Banner tone="warning" icon="clock-outline" message={message} />;
    }
    if (validationError && status === 'editing') {
      const message = t(`composer.validationErrors.${validationError}`);
      return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
    }
    return <ErrorBanner error={send.error ?? correction.refusal} />;
  }

  const canSend = (status === 'editing' || status === 'refused') && !isClosed && !validationError;
  const footer =
    status === 'waiting' ? (
      <>
        <Banner
          tone={isOnline ? 'neutral' : 'warning'}
          icon={isOnline ? 'clock-outline' : 'cloud-off-outline'}
          message={t(isOnline ? 'corrections.sending' : 'corrections.waiting')}
        />
        <Button
          label={t('corrections.leave')}
          variant="outline"
          onPress={() => navigation.goBack()}
        />
      </>
    ) : (
      <>
        {renderNotice()}
        <Button
          label={t('corrections.send')}
          variant="accent"
          isDisabled={!canSend}
          onPress={send.run}
        />
      </>
    );

  return (
    <Screen header={<AppBar title={t('corrections.title')} leading="close" />} footer={footer}>
      {printedPosts.map((printedPost, index) => {
        const postProps = { post: applyPostChanges(printedPost, changes), onChange: changePost };
        const photoCount = sumBy(stories.slice(0, index), ({ photos }) => photos.length);
        return (
          <Fragment key={printedPost.id}>
            <TextCorrectionFields {...postProps} printedPost={printedPost} isFirst={index === 0} />
            <CaptionCorrectionFields
              {...postProps}
              circleId={target.circleId}
              firstNumber={photoCount + 1}
            />
          </Fragment>
        );
      })}
      <Hint icon="information-outline" text={t('corrections.explanation')} />
      <Hint icon="bell-off-outline" text={t('corrections.noNotification')} />
      {status === 'editing' && (
        <DiscardCorrectionButton
          label={t('corrections.discard')}
          onDiscard={correction.clearChanges}
        />
      )}
    </Screen>
  );
}
