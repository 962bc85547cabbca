import type { Issue } from '@inkfold/core/documents/issue';
import { isEditorRole } from '@inkfold/core/documents/membership';
import { isBrowserGuestId } from '@inkfold/core/documents/user';
import type { Story } from '@inkfold/core/issue/IssueContent';
import type { PrintedItem } from '@inkfold/core/participation/findPrintedItem';
import { getItemText } from '@inkfold/core/participation/getItemText';
import { getRemovalTarget } from '@inkfold/core/removal/getRemovalTarget';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectionRow } from '@/components/corrections/CorrectionRow';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { useSession } from '@/context/SessionContext';
import { createThemedStyles } from '@/context/ThemeContext';
import type { OwnCircle } from '@/hooks/circles/useCircles';
import { useToastAction } from '@/hooks/data/useAction';
import { useUnprintedLetters } from '@/hooks/participation/useContributions';
import { useCopyText } from '@/hooks/ui/useCopyText';
import type { CorrectionTarget } from '@/state/corrections/Correction';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { AnswerEditor } from './AnswerEditor';
import { BlockRow } from './BlockRow';
import { LetterEditor } from './LetterEditor';
import { ReactionRows } from './ReactionRows';
import { ReportForm } from './ReportForm';

interface ItemActionsProps extends OwnCircle {
  item: PrintedItem;
  /** The issue that prints `item`. */
  issue: Issue;
  onClose(): void;
  onCorrect(target: CorrectionTarget): void;
  onShareClipping(story: Story): void;
}

/** The actions that the user's role allows on `item`, and the form that each opens. */
export function ItemActions({
  circle,
  membership,
  item,
  issue,
  onClose,
  onCorrect,
  onShareClipping,
}: ItemActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox, userId } = useSession();
  const [form, setForm] = useState<'letter' | 'answer' | 'report' | null>(null);
  const letter = useUnprintedLetters(circle.id).find(({ postId }) => postId === item.id);
  const isEditor = isEditorRole(membership.role);
  const isAuthor = item.authorId === userId;

  const remove = useToastAction(async () => {
    const isSeries = item.type === 'post' && item.seriesId !== '';
    const isConfirmed = await requestConfirmation({
      title: t(`participation.removal.titles.${isSeries ? 'series' : item.type}`),
      message: t('participation.removal.message'),
      confirmLabel: t('participation.removal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (item.type === 'event') await outbox.removeEvent(circle.id, item.id);
    else
      await outbox.callFunction('removeItem', { circleId: circle.id, ...getRemovalTarget(item) });
    onClose();
    showToast(t('participation.removal.done'));
  });

  const text = getItemText(item, circle.language);
  const copyText = useCopyText();
  const copy = useToastAction(async () => {
    onClose();
    await copyText(text);
  });

  function shareStory(story: Story) {
    onClose();
    onShareClipping(story);
  }

  function openCorrection(target: CorrectionTarget) {
    onClose();
    onCorrect(target);
  }

  if (form) {
    const forms: Record<typeof form, ReactNode> = {
      letter: <LetterEditor circle={circle} postId={item.id} letter={letter} />,
      answer: <AnswerEditor circle={circle} questionId={item.id} form="reply" />,
      report: <ReportForm circleId={circle.id} issueId={issue.id} item={item} onSent={onClose} />,
    };
    return (
      <Column gap="xs" style={styles.content}>
        <Row gap="xs" style={styles.formHeader}>
          <IconButton
            icon="chevron-left"
            label={t('participation.item.allActions')}
            onPress={() => setForm(null)}
          />
          <AppText variant="strong" role="heading">
            {t(`participation.item.forms.${form}`)}
          </AppText>
        </Row>
        {forms[form]}
      </Column>
    );
  }
  return (
    <View style={styles.content}>
      {item.type === 'post' && isAuthor && (
        <CorrectionRow
          issue={issue}
          postId={getRemovalTarget(item).targetId}
          onOpen={openCorrection}
        />
      )}
      {item.type === 'post' && !circle.isSpecialEdition && (
        <ReactionRows
          circle={circle}
          postId={item.id}
          letter={letter}
          onOpenLetter={() => setForm('letter')}
        />
      )}
      {item.type === 'post' && (
        <ListRow
          icon="content-cut"
          title={t('participation.item.shareClipping')}
          trailing={null}
          onPress={() => shareStory(item)}
        />
      )}
      {text !== '' && (
        <ListRow
          icon="content-copy"
          title={t('newsroom.copy')}
          trailing={null}
          onPress={() => void copy.run()}
        />
      )}
      {item.type === 'question' && isEditor && (
        <ListRow
          icon="reply-outline"
          title={t('participation.item.forms.answer')}
          trailing={null}
          onPress={() => setForm('answer')}
        />
      )}
      {!isAuthor && (
        <ListRow
          icon="flag-outline"
          title={t('participation.item.forms.report')}
          trailing={null}
          onPress={() => setForm('report')}
        />
      )}
      {!isAuthor && item.type !== 'event' && !isBrowserGuestId(item.authorId) && (
        <BlockRow
          circleId={circle.id}
          authorId={item.authorId}
          authorName={item.authorName}
          onBlocked={onClose}
        />
      )}
      {(isAuthor || isEditor) && (
        <ListRow
          icon="trash-can-outline"
          title={t('participation.removal.action')}
          isDestructive
          trailing={null}
          onPress={() => void remove.run()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    marginTop: SPACING.sm,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  formHeader: { marginLeft: -SPACING.md },
}));
