import { KIND_FIELD_NAMES, type KindField } from '@inkfold/core/posts/kindFields';
import { listKindFields } from '@inkfold/core/posts/postKinds';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useDraftValue } from '@/hooks/drafts/useDrafts';
import { useFormatter } from '@/hooks/ui/useFormatter';

import { Banner } from '../ui/Banner';

/** Points to what the author entered for another kind of post, and offers to move it into the body. */
export function UnprintedFieldsNotice({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const { formatDate } = useFormatter();
  const fieldName = useDraftValue(draftId, ({ fields }) =>
    KIND_FIELD_NAMES.find(
      (name) => fields[name].trim() !== '' && !listKindFields(fields.kind).includes(name),
    ),
  );
  if (!fieldName) return null;

  function formatEventTime(eventTime: string): string {
    const [date = '', ...time] = eventTime.split('T');
    return [formatDate(date), ...time].join(', ');
  }

  function moveToBody(name: KindField) {
    const fields = drafts.store.findDraft(draftId)?.fields;
    if (!fields) return;
    const text = name === 'eventTime' ? formatEventTime(fields[name]) : fields[name].trim();
    const body = [text, fields.body].filter(Boolean).join('\n\n');
    void drafts.editFields(draftId, { [name]: '', body });
  }

  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message={t(`composer.unprinted.${fieldName}`)}
      action={{ label: t('composer.unprinted.move'), onPress: () => moveToBody(fieldName) }}
    />
  );
}
