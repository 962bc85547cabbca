import { getNotesValidationError } from '@inkfold/core/drafting/getNotesValidationError';
import type { ArticleText } from '@inkfold/core/drafting/parseAiDraft';
import { LIMITS } from '@inkfold/core/limits';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { draftArticle, type DraftRequest } from '@/state/drafts/draftArticle';
import { requestConfirmation } from '@/state/ui/confirmationStore';
import { showToast } from '@/state/ui/toastStore';

import { DraftProgress } from './DraftProgress';
import { DraftReview } from './DraftReview';

interface DraftWithAiButtonProps extends DraftRequest {
  /** Replaces the post's text: with the accepted draft, or on undo with the notes. */
  onApply(text: ArticleText): void;
}

/** The chip, its review sheet and the undo. Renders nothing where the phone has no model. */
export function DraftWithAiButton({ onApply, ...request }: DraftWithAiButtonProps) {
  const { t } = useTranslation();
  const { drafting } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [requestId, setRequestId] = useState<string | null>(null);
  const [undo, setUndo] = useState<{ notes: ArticleText; accepted: ArticleText } | null>(null);
  // Outlasts the sheet, so that closing it by accident loses nothing that was typed.
  const [editedAiDraft, setEditedAiDraft] = useState<ArticleText | null>(null);
  const aiDraft = useAsyncData(requestId ? ['aiDraft', requestId] : null, () =>
    draftArticle(drafting, request),
  );
  if (!drafting.isAvailable()) return null;

  const notes = { headline: request.headline, body: request.body };

  function startDraft() {
    const validationError = getNotesValidationError(notes);
    if (validationError)
      return showToast(t(`device.drafting.${validationError}`, { limit: LIMITS.bodyLength }));
    if (!editedAiDraft) setRequestId(randomUUID());
    setIsOpen(true);
  }

  function endReview() {
    setEditedAiDraft(null);
    setIsOpen(false);
  }

  function acceptDraft(accepted: ArticleText) {
    setUndo({ notes, accepted });
    onApply(accepted);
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
    setUndo(null);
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
            notes={undo?.notes ?? notes}
            aiDraft={editedAiDraft ?? aiDraft.data}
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
