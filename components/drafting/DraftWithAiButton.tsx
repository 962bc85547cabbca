import { getNotesValidationError } from '@inkfold/core/drafting/getNotesValidationError';
import type { ArticleText } from '@inkfold/core/drafting/parseAiDraft';
import { LIMITS } from '@inkfold/core/limits';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import type { Draft } from '@/state/drafts/Draft';
import { draftArticle, type DraftRequest } from '@/state/drafts/draftArticle';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { DraftProgress } from './DraftProgress';
import { DraftReview } from './DraftReview';

interface DraftWithAiButtonProps extends DraftRequest {
  /** Replaces the post's text: with the accepted draft, or on undo with the notes. */
  onApply(text: ArticleText): void;
  /** The caller stores it, so that the notes can be restored after a restart. */
  undo: Draft['aiUndo'];
  onUndoChange(undo: Draft['aiUndo']): void;
}

/** Outlasts the sheet, so that closing it by accident loses nothing that was typed. */
interface Review {
  id: string;
  notes: ArticleText;
  editedAiDraft: ArticleText | null;
}

/** The chip, its review sheet and the undo. Renders nothing where the phone has no model. */
export function DraftWithAiButton({
  onApply,
  undo,
  onUndoChange,
  ...request
}: DraftWithAiButtonProps) {
  const { t } = useTranslation();
  const { drafting } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const notes = { headline: request.headline, body: request.body };
  const [review, setReview] = useState<Review | null>(null);
  const aiDraft = useAsyncData(review ? ['aiDraft', review.id] : null, () =>
    draftArticle(drafting, request),
  );
  if (!drafting.isAvailable()) return null;

  // Accepting a draft of earlier notes would erase what has been added since.
  const isReviewStale = review !== null && !isEqual(review.notes, notes);

  function startDraft() {
    const validationError = getNotesValidationError(notes);
    if (validationError)
      return showToast(t(`device.drafting.${validationError}`, { limit: LIMITS.bodyLength }));
    if (review?.editedAiDraft && isReviewStale) showToast(t('device.drafting.notesChanged'));
    if (!review?.editedAiDraft || isReviewStale) {
      setReview({ id: randomUUID(), notes, editedAiDraft: null });
    }
    setIsOpen(true);
  }

  function setEditedAiDraft(editedAiDraft: ArticleText | null) {
    if (review) setReview({ ...review, editedAiDraft });
  }

  function endReview() {
    setEditedAiDraft(null);
    setIsOpen(false);
  }

  function acceptDraft(accepted: ArticleText) {
    // A dictation can finish while the sheet is open.
    if (isReviewStale) return startDraft();
    onApply(accepted);
    onUndoChange({ notes, accepted });
    endReview();
  }

  async function restoreNotes() {
    if (!undo) return;
    const isEdited = notes.headline !== undo.accepted.headline || notes.body !== undo.accepted.body;
    const canRestore =
      !isEdited ||
      (await requestConfirmation({
        title: t('device.drafting.undoTitle'),
        message: t('device.drafting.undoMessage'),
        confirmLabel: t('device.drafting.undoConfirm'),
        isDestructive: true,
      }));
    if (!canRestore) return;
    onApply(undo.notes);
    onUndoChange(null);
  }

  return (
    <>
      {undo ? (
        <Chip icon="undo" label={t('device.drafting.undo')} onPress={restoreNotes} />
      ) : (
        <Chip icon="creation-outline" label={t('device.drafting.start')} onPress={startDraft} />
      )}
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('device.drafting.start')}>
        {aiDraft.data ? (
          <DraftReview
            key={review?.id}
            notes={review?.notes ?? notes}
            aiDraft={review?.editedAiDraft ?? aiDraft.data}
            onEdit={setEditedAiDraft}
            onAccept={acceptDraft}
            onDiscard={endReview}
          />
        ) : (
          <DraftProgress
            hasFailed={Boolean(aiDraft.error)}
            onRetry={aiDraft.retry}
            onCancel={() => setIsOpen(false)}
          />
        )}
      </Sheet>
    </>
  );
}
