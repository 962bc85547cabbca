import { LIMITS } from '@inkfold/core/limits';
import type { Language } from '@inkfold/core/primitives';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useAsyncData } from '@/hooks/data/useAsyncData';
import { useDraftValue } from '@/hooks/drafts/useDrafts';

import { DraftWithAiButton } from '../drafting/DraftWithAiButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { appendDictation } from './appendDictation';
import type { TypedFieldName } from './composerFields';
import { DictationButton } from './DictationButton';

interface BodyToolbarProps {
  draftId: string;
  language: Language;
}

function BodyCounter({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const length = useDraftValue(draftId, ({ fields }) => fields.body.length);
  const limit = LIMITS.bodyLength;
  return (
    <AppText variant="small" color={length > limit ? 'danger' : 'muted'} style={styles.counter}>
      {t('common.characterCount', { length, limit })}
    </AppText>
  );
}

function DraftingButton({ draftId, language }: BodyToolbarProps) {
  const { drafts } = useSession();
  const headline = useDraftValue(draftId, ({ fields }) => fields.headline);
  const body = useDraftValue(draftId, ({ fields }) => fields.body);
  const undo = useDraftValue(draftId, ({ aiUndo }) => aiUndo);
  const photoIds = useDraftValue(draftId, ({ photos }) => photos)
    .slice(0, LIMITS.photosPerPost)
    .map(({ id }) => id);
  const photoUris = useAsyncData(['draftPhotoUris', photoIds], () =>
    Promise.all(photoIds.map((photoId) => drafts.loadPhoto(draftId, photoId))),
  );
  return (
    <DraftWithAiButton
      language={language}
      headline={headline}
      body={body}
      photoUris={photoUris.data ?? []}
      undo={undo}
      onUndoChange={(aiUndo) => void drafts.setAiUndo(draftId, aiUndo)}
      onApply={(text) => void drafts.editFields(draftId, text)}
    />
  );
}

export function BodyToolbar({
  draftId,
  language,
  dictatedField,
}: BodyToolbarProps & { dictatedField: TypedFieldName }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const circleId = useDraftValue(draftId, (draft) => draft.circleId);
  const kind = useDraftValue(draftId, ({ fields }) => fields.kind);

  function appendText(text: string) {
    // Closing the composer during the transcription discards a draft that is still blank.
    drafts.ensureDraft(draftId, circleId, { kind });
    const value = drafts.store.findDraft(draftId)?.fields[dictatedField] ?? '';
    // Each ingredient has its own line.
    const separator = dictatedField === 'ingredients' ? '\n' : ' ';
    void drafts.editFields(draftId, { [dictatedField]: appendDictation(value, text, separator) });
  }

  return (
    <Row gap="sm" isWrapping>
      <DictationButton
        fieldKey={draftId}
        language={language}
        title={t(`composer.dictation.titles.${dictatedField}`)}
        onText={appendText}
      />
      <DraftingButton draftId={draftId} language={language} />
      <BodyCounter draftId={draftId} />
    </Row>
  );
}

const styles = StyleSheet.create({ counter: { marginLeft: 'auto' } });
