import type { Circle } from '@inkfold/core/documents/circle';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import { formatMatchTitle } from '@inkfold/core/paperText/matchFormats';
import { KIND_FIELD_NAMES, mapKindFields, type KindField } from '@inkfold/core/posts/kindFields';
import { findMatchResult, isMatchField } from '@inkfold/core/posts/matchResult';
import { listKindFields } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { Draft } from '@/state/drafts/Draft';

import { Banner } from '../ui/Banner';

/** Points to what the author entered for another kind of post, and offers to move it into the body. */
export function UnprintedFieldsNotice({ draftId, circle }: { draftId: string; circle: Circle }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const { formatDate } = useFormatter();
  const fieldName = useDraftValue(draftId, ({ fields }) =>
    KIND_FIELD_NAMES.find(
      (name) =>
        name !== 'venue' &&
        fields[name].trim() !== '' &&
        !listKindFields(fields.kind).includes(name),
    ),
  );
  if (!fieldName) return null;

  function formatEventTime(eventTime: string): string {
    const [date = '', ...time] = eventTime.split('T');
    return [formatDate(date), ...time].join(', ');
  }

  function formatField(name: KindField, fields: Draft['fields']): string {
    if (name === 'eventTime') return formatEventTime(fields.eventTime);
    if (!isMatchField(name)) return fields[name].trim();
    const result = findMatchResult({ ...fields, kind: 'match' });
    return result ? formatMatchTitle(result, getPaperText(circle.language)) : '';
  }

  /** The fields of a match move together, as one line. */
  function moveToBody(name: KindField) {
    const fields = drafts.store.findDraft(draftId)?.fields;
    if (!fields) return;
    const movedNames = isMatchField(name) ? listKindFields('match') : [name];
    const body = [formatField(name, fields), fields.body].filter(Boolean).join('\n\n');
    void drafts.editFields(draftId, {
      ...mapKindFields((other) => (movedNames.includes(other) ? '' : fields[other])),
      body,
    });
  }

  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t(`composer.unprinted.${isMatchField(fieldName) ? 'match' : fieldName}`)}
      action={{ label: t('composer.unprinted.move'), onPress: () => moveToBody(fieldName) }}
    />
  );
}
